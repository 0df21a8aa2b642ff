export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode';

export interface DeviceLock {
  /** Resolves null when the device has no screen lock. */
  getUnlockMethod(): Promise<UnlockMethod | null>;
  /** Resolves false when authentication fails or is cancelled. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides the app's content from the system's app switcher snapshot. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
