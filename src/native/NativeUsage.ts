import { TurboModuleRegistry, type TurboModule } from 'react-native';

type AppUsage = {
    packageName: string;
    label: string;
    foregroundMs: number[];
    /** The entries of `UsageReport.measuredDates` on which this app was already being measured. */
    measuredDates: string[];
};

/** Plainfeed's own time. Its other screens are not counted. `unclassified` is the one total of format version 1. */
type SectionUsage = { messages: number[]; photo: number[]; video: number[]; unclassified: number[] };

/** Every list of numbers holds one total in milliseconds for each entry of `dates`. */
export type UsageReport = {
    /** Consecutive local dates as YYYY-MM-DD, oldest first. The last one is today. */
    dates: string[];
    /** The entries of `dates` on which other apps' time was measured. On those, a total of 0 means no use. */
    measuredDates: string[];
    /** The installed apps among the supported ones and those that a rule names. */
    apps: AppUsage[];
    sections: SectionUsage;
};

export interface Spec extends TurboModule {
    /** Imports system usage first when usage access is granted. */
    getUsageReport(dayCount: number): Promise<UsageReport>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Usage');
