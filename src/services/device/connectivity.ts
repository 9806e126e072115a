export interface Connectivity {
  isOnline: () => boolean;
  /** True on mobile data. */
  isMetered: () => boolean;
  /** Calls `listener` when the connection changes. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
