export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` when the connection changes. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
