export type PermissionName =
  | 'callLog'
  | 'notifications'
  | 'contacts'
  | 'calendar'
  | 'microphone'
  | 'camera'
  | 'location'
  | 'backgroundLocation';

/** The app can ask for a "denied" permission; only system settings can grant a "blocked" one. */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
}
