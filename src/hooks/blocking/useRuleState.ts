import type { BlockRule } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { selectHasActiveRule, selectIsServiceRunning } from '../../storage/selectors';
import { useAppStatus } from './useAppStatus';

export type RuleState = 'active' | 'partial' | 'blocked' | 'handoff' | 'unlocked' | 'paused' | 'appsPaused';

/** Returns the state for the app's badge, or null when nothing applies to the app now. */
export function useRuleState(rule: BlockRule): RuleState | null {
    const status = useAppStatus(rule.packageName);
    const hasActiveRule = useAppSelector(state => selectHasActiveRule(state, rule.packageName));
    const isServiceRunning = useAppSelector(selectIsServiceRunning);
    const hasUsageAccess = useAppSelector(state => state.permissionState.usageAccess);

    if (!isServiceRunning) {
        return hasActiveRule ? 'paused' : null;
    }
    if (status?.exemptionEndsAt) {
        return 'unlocked';
    }
    if (status?.restriction && status.restriction.reason !== 'handoff') {
        return 'blocked';
    }
    if (rule.mode !== 'off') {
        return hasUsageAccess ? 'active' : 'partial';
    }
    return rule.handoff ? 'handoff' : null;
}
