import { useAppSelector } from '../../storage/hooks';
import { selectProtectionState, type ProtectionState } from '../../storage/selectors';
import { useInstalledApps } from './useInstalledApps';

export function useProtectionState(): ProtectionState {
    const installedApps = useInstalledApps().data;
    return useAppSelector(state => selectProtectionState(state, installedApps ?? []));
}

/** True while a rule on an installed app is on and the accessibility service is not running. */
export function useIsBlockingPaused(): boolean {
    const protectionState = useProtectionState();
    return protectionState === 'disabled' || protectionState === 'stopped';
}
