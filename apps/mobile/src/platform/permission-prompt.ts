import { PermissionStatus, type PermissionResponse } from 'expo';
import { Platform } from 'react-native';

/** Whether requesting the permission would show a system prompt that states no purpose. */
export function promptsWithoutPurpose({ status, canAskAgain }: PermissionResponse): boolean {
  // The iOS prompt states the purpose itself, and Apple rejects a dismissible message before it.
  if (Platform.OS === 'ios') return false;

  // Only Android prompts again: after a first refusal, and when a one-time grant has expired.
  if (status === PermissionStatus.DENIED) return Platform.OS === 'android' && canAskAgain;
  return status === PermissionStatus.UNDETERMINED;
}
