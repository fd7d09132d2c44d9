export interface BackgroundTime {
  /** Delays iOS's suspension of the app until `work` has ended, by about 30 seconds at most. */
  runBeforeSuspension(work: () => Promise<void>): Promise<void>;
}
