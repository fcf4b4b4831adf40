export type PermissionName = 'camera' | 'photos' | 'location';

/** `denied` can be changed only in the system settings. Only `photos` can be `limited`. */
export type PermissionStatus =
  | 'undetermined'
  | 'granted'
  | 'limited'
  | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
