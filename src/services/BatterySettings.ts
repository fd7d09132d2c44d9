export interface BatterySettings {
  /** True when Android may delay the app's background work to save battery. Always false on iOS. */
  isRestricted(): Promise<boolean>;
  openSettings(): Promise<void>;
}
