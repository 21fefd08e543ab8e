import type { InstalledApp } from '../native/NativeBlocking';
import {
    getAccessibilityServiceState,
    isAppCovered,
    isRuleActive,
    type AccessibilityServiceState,
} from '../utils/blockRule';
import type { RootState } from './rootReducer';

/** `partial` means that the service runs without usage access. */
export type ProtectionState = AccessibilityServiceState | 'partial' | 'unused';

export function selectIsServiceRunning(state: RootState): boolean {
    return getAccessibilityServiceState(state.permissionState) === 'running';
}

/** True when the app's own rule, a schedule or a shared limit is on for `packageName`. */
export function selectHasActiveRule({ blockRules, groupRules }: RootState, packageName: string): boolean {
    const rule = blockRules.byPackageName[packageName];
    return (
        (rule !== undefined && isRuleActive(rule)) ||
        Object.values(groupRules.byId).some(groupRule => isAppCovered(groupRule, packageName))
    );
}

/** The permissions matter only while a rule covers one of `installedApps`. A rule on tabs needs none. */
export function selectProtectionState(state: RootState, installedApps: InstalledApp[]): ProtectionState {
    if (installedApps.some(app => selectHasActiveRule(state, app.packageName))) {
        const serviceState = getAccessibilityServiceState(state.permissionState);
        return serviceState === 'running' && !state.permissionState.usageAccess ? 'partial' : serviceState;
    }
    const hasTabRule = Object.values(state.groupRules.byId).some(rule => rule.isEnabled && rule.services.length > 0);
    return hasTabRule ? 'running' : 'unused';
}
