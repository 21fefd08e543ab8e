import { useTranslation } from 'react-i18next';
import type { GroupRule, LimitCondition } from '../../native/NativeBlocking';
import { useAppSelector } from '../../storage/hooks';
import { selectIsServiceRunning } from '../../storage/selectors';
import { formatDuration, formatMinutes } from '../../utils/usageTime';
import { useBlockingStatus } from '../useBlockingStatus';
import { useInstalledApps } from './useInstalledApps';
import type { RuleState } from './useRuleState';
import { useScheduleFormat } from './useScheduleFormat';

interface GroupRuleSummary {
    /** Two lines: the condition, and the targets. */
    description: string;
    /** Null unless the rule is paused. */
    ruleState: RuleState | null;
}

/** More apps are shown as a count. */
const MAX_NAMED_APP_COUNT = 3;

export function useGroupRuleSummary({ id, isEnabled, packageNames, services, condition }: GroupRule): GroupRuleSummary {
    const { t } = useTranslation();
    const { formatSchedule } = useScheduleFormat();
    const statusQuery = useBlockingStatus({ isPolling: true });
    const apps = useInstalledApps().data?.filter(app => packageNames.includes(app.packageName));
    const appCount = (apps ?? packageNames).length;
    const isServiceRunning = useAppSelector(selectIsServiceRunning);
    const hasUsageAccess = useAppSelector(state => state.permissionState.usageAccess);

    function describeLimit({ limitMinutes }: LimitCondition): string {
        const limit = formatMinutes(limitMinutes, t);
        const isMeasured = appCount === 0 || isServiceRunning || hasUsageAccess;
        const status = statusQuery.isSuccess && statusQuery.data.sharedLimits.find(entry => entry.groupRuleId === id);
        if (!status || !isMeasured || !isEnabled) {
            return t('blocking.summary.limit', { limit });
        }
        return status.remainingMs > 0
            ? t('blocking.sharedLimit.remaining', { duration: formatDuration(status.remainingMs, t), limit })
            : t('blocking.sharedLimit.usedUp', { limit });
    }

    function describeTargets(): string {
        const appNames =
            !apps || appCount > MAX_NAMED_APP_COUNT
                ? [t('blocking.group.appCount', { count: appCount })]
                : apps.map(app => app.label);
        const tabNames = services.map(service => t(`blocking.group.tabNames.${service}`));
        return [...appNames, ...tabNames].join(t('common.listSeparator')) || t('blocking.group.noTargets');
    }

    const conditionText = condition.type === 'schedule' ? formatSchedule(condition) : describeLimit(condition);
    const isPaused = isEnabled && appCount > 0 && !isServiceRunning;
    const pausedState = services.length > 0 ? 'appsPaused' : 'paused';
    return { description: `${conditionText}\n${describeTargets()}`, ruleState: isPaused ? pausedState : null };
}
