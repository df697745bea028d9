export interface Haptics {
  /** For a vote. */
  tick(): void;
  /** For a new title. */
  celebrate(): void;
}
