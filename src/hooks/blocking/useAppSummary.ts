import { useTranslation } from 'react-i18next';
import type { BlockRule, Restriction } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { selectHasActiveRule, selectIsServiceRunning } from '../../storage/selectors';
import { isAppCovered } from '../../utils/blockRule';
import { formatDuration, formatMinutes } from '../../utils/usageTime';
import { useDateFormat } from '../useDateFormat';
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

/** Returns up to two lines: today's time, and what restricts the app or may do so later. */
export function useAppSummary(rule: BlockRule): string | undefined {
    const { t } = useTranslation();
    const { formatUpcomingTime } = useDateFormat();
    const status = useAppStatus(rule.packageName);
    const groupRules = useAppSelector(state => state.groupRules.byId);

    function describeUsage(): string | null {
        const limit = rule.mode === 'limit' && rule.limitMinutes !== null ? formatMinutes(rule.limitMinutes, t) : null;
        if (!status || status.usedMs === null) {
            return limit && t('blocking.summary.limit', { limit });
        }
        const duration = formatDuration(status.usedMs, t);
        return limit
            ? t('blocking.summary.usedOfLimit', { duration, limit })
            : t('blocking.summary.usedToday', { duration });
    }

    function describeRestriction({ reason, groupLabel: name, endsAt }: Restriction): string | null {
        const time = endsAt && formatUpcomingTime(endsAt);
        switch (reason) {
            case 'always':
                return t('blocking.summary.always');
            case 'limit':
                return time ? t('blocking.summary.limitReachedUntil', { time }) : t('blocking.summary.limitReached');
            case 'schedule':
            case 'sharedLimit':
                return time
                    ? t('blocking.summary.blockedByGroupUntil', { name, time })
                    : t('blocking.summary.blockedByGroup', { name });
            case 'handoff':
                return describeGroups();
        }
    }

    function describeGroups(): string | null {
        const names = Object.values(groupRules)
            .filter(groupRule => isAppCovered(groupRule, rule.packageName))
            .map(groupRule => groupRule.label)
            .join(t('blocking.listSeparator'));
        return names === '' ? null : t('blocking.summary.groups', { names });
    }

    function describeState(): string | null {
        if (status?.exemptionEndsAt) {
            return t('blocking.summary.unlockedUntil', { time: formatUpcomingTime(status.exemptionEndsAt) });
        }
        return status?.restriction ? describeRestriction(status.restriction) : describeGroups();
    }

    return [describeUsage(), describeState()].filter(Boolean).join('\n') || undefined;
}
