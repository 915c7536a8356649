/** Android reports a permission that was never requested as `denied`. */
export type PermissionStatus = 'granted' | 'denied';
