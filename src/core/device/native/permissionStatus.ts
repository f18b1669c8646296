import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

/** Ignores `status`: Android 13 reports notifications as denied before its first prompt. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
