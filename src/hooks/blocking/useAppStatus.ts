import type { AppStatus } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { selectIsServiceRunning } from '../../storage/selectors';
import { useBlockingStatus } from '../useBlockingStatus';

/** Returns null while the status is unknown. Without a running service, no restriction or timed unlock is in force. */
export function useAppStatus(packageName: string): AppStatus | null {
    const isServiceRunning = useAppSelector(selectIsServiceRunning);
    const { data, isSuccess } = useBlockingStatus({ isPolling: true });
    const status = isSuccess && data.apps.find(app => app.packageName === packageName);
    if (!status) {
        return null;
    }
    return isServiceRunning ? status : { ...status, restriction: null, exemptionEndsAt: null };
}
