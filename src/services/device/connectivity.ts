export interface Connectivity {
  isOnline: () => boolean;
  /** True on mobile data. Absent on a platform that does not report it. */
  isMetered?: () => boolean;
  /** Calls `listener` when the connection changes. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
