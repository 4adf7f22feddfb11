export interface Haptics {
  /** Plays a light impact, for a tick or a finished step. */
  playTick(): void;
  playSuccess(): void;
}
