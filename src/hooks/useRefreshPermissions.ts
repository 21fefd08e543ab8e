import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import type { PermissionStatus } from '../native/NativePermissions';
import { setPermissionStatus } from '../storage/permissionState';

export function useRefreshPermissions(): () => Promise<PermissionStatus> {
    const { permissions } = useDependencies();
    const dispatch = useDispatch();

    return useCallback(async () => {
        const status = await permissions.getStatus();
        dispatch(setPermissionStatus(status));
        return status;
    }, [permissions, dispatch]);
}
