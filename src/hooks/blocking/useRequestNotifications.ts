import { useDependencies } from '../../context/DependenciesContext';
import { useRefreshPermissions } from '../useRefreshPermissions';

/**
 * Returns a function that requests POST_NOTIFICATIONS. It opens the notification settings where Android shows no
 * dialog: before API 33, after two refusals, and when only the channel is off.
 */
export function useRequestNotifications(): () => Promise<void> {
    const { permissions, runtimePermissions } = useDependencies();
    const refreshPermissions = useRefreshPermissions();

    return async () => {
        const result = await runtimePermissions.request('android.permission.POST_NOTIFICATIONS');
        const status = await refreshPermissions();
        if (result !== 'denied' && !status?.notificationsEnabled) {
            permissions.openNotificationSettings(null);
        }
    };
}
