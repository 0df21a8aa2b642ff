/** `undetermined`: a request shows the system prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';
