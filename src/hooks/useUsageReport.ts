import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '../constants/time';
import { useDependencies } from '../context/DependenciesContext';
import type { UsageReport } from '../native/NativeUsage';
import { getMsUntilHour } from '../utils/dates';
import { DAYS_PER_WEEK } from '../utils/usageStatistics';

/** Returns the last two weeks. It refetches each time the screen gains focus, and 1 s after local midnight. */
export function useUsageReport(): UseQueryResult<UsageReport> {
    const { usage } = useDependencies();
    const isFocused = useIsFocused();
    return useQuery({
        queryKey: ['usage'],
        queryFn: () => usage.getUsageReport(2 * DAYS_PER_WEEK),
        enabled: isFocused,
        refetchInterval: () => getMsUntilHour(0, Date.now() - SECOND_MS),
    });
}
