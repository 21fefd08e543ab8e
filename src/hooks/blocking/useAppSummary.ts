import { useTranslation } from 'react-i18next';
import type { BlockRule, Restriction } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { isAppCovered } from '../../utils/blockRule';
import { formatDuration, formatMinutes } from '../../utils/usageTime';
import { useDateFormat } from '../useDateFormat';
import { useAppStatus } from './useAppStatus';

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
            .join(t('common.listSeparator'));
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
