import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { UsageReport } from '../native/NativeUsage';

/** Reads the usage again each time the screen gains focus. */
export function useUsageReport(dayCount: number): UseQueryResult<UsageReport> {
    const { usage } = useDependencies();
    const isFocused = useIsFocused();
    return useQuery({
        queryKey: ['usage', dayCount],
        queryFn: () => usage.getUsageReport(dayCount),
        enabled: isFocused,
    });
}
