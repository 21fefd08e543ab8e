import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import type { PermissionStatus } from '../native/NativePermissions';
import { markServiceUnconfirmed, setPermissionStatus } from '../storage/permissionState';
import { logError } from '../utils/logger';

/** Returns a function that stores the current status. After a failed read it resolves to null. */
export function useRefreshPermissions(): () => Promise<PermissionStatus | null> {
    const { permissions } = useDependencies();
    const dispatch = useDispatch();

    return useCallback(async () => {
        try {
            const status = await permissions.getStatus();
            dispatch(setPermissionStatus(status));
            return status;
        } catch (error) {
            logError('Permissions.getStatus failed.', error);
            dispatch(markServiceUnconfirmed());
            return null;
        }
    }, [permissions, dispatch]);
}
