/** A hint about the network. It may start work or explain a failure; it never blocks a read. */
export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when the value changes. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
