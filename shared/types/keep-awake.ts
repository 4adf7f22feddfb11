/** Keeps the display on while at least one `tag` is active. */
export interface KeepAwakeGateway {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}
