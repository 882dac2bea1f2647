/** Without `mediaLocation`, Android redacts the GPS tags of each photo that the app reads. */
export type Permission = "location" | "camera" | "photos" | "mediaLocation";

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface Permissions {
  getStatus: (permission: Permission) => Promise<PermissionStatus>;
  requestPermission: (permission: Permission) => Promise<"granted" | "denied">;
  openSettings: () => Promise<void>;
}
