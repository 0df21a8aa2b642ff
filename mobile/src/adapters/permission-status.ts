import { PermissionStatus as NativeStatus, type PermissionResponse } from 'expo';
import type { PermissionStatus } from '../ports/permission';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === NativeStatus.GRANTED) return 'granted';
  // Android can report the status `denied` before its first prompt, or with `granted` set when
  // the feature is switched off in system settings.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}
