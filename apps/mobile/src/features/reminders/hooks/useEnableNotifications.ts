import { useDependencies } from '../../../hooks/useDependencies';
import { useNotificationPermissionQuery } from './useNotificationPermissionQuery';
import { useRequestNotificationPermission } from './useRequestNotificationPermission';

/** Returns a function that prompts for permission if it can, and otherwise opens the system settings. */
export function useEnableNotifications(): () => void {
  const { systemSettings } = useDependencies();
  const permission = useNotificationPermissionQuery();
  const requestPermission = useRequestNotificationPermission();
  return permission === 'requestable'
    ? () => void requestPermission()
    : systemSettings.openAppSettings;
}
