import { TurboModuleRegistry, type TurboModule } from 'react-native';

type AppUsage = {
    packageName: string;
    label: string;
    /** A `data:` URI of the launcher icon. */
    iconUri: string;
    /** One total per entry of `UsageReport.dates`: the larger of the system's and the service's. */
    foregroundMs: number[];
};

export type UsageReport = {
    /** Consecutive local dates as YYYY-MM-DD, oldest first. The last one is today. */
    dates: string[];
    /** The installed supported apps, then Plainfeed itself. */
    apps: AppUsage[];
};

export interface Spec extends TurboModule {
    /** Imports system usage first when usage access is granted. */
    getUsageReport(dayCount: number): Promise<UsageReport>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Usage');
