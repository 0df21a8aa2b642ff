/** Runs a storage write that the app can work without, so that a full disk does not crash it. */
export function runOptionalWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    console.warn('optional storage write failed', error);
  }
}
