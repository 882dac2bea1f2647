export interface WakeLock {
  /** Keeps the screen on until every acquired lock has been released. */
  acquireLock: () => () => void;
}
