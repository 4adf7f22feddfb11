/** Hands an address to the system. Each method rejects when nothing can open it. */
export interface Links {
  openWebPage(url: string): Promise<void>;
  dialNumber(digits: string): Promise<void>;
}
