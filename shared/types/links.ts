/** Hands an address to the system. Each method rejects when nothing can open it. */
export interface Links {
  openWebPage(url: string): Promise<void>;
  /** On iOS it also rejects when the user cancels the system's call prompt. */
  dialNumber(digits: string): Promise<void>;
}
