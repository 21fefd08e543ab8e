import { SERVICES, SETTING_KEYS } from '../../filters/settings';
import { selectFilterRules } from '../filterSelectors';
import { SLICE_NAMES, type RootState, type SliceName } from '../rootReducer';
import type { GuardedSetting } from './guardedSetting';

/** The key is unique within its slice. */
type SettingEntry = [key: string, setting: GuardedSetting];

function listFilters({ filterSettings }: RootState): SettingEntry[] {
    return SERVICES.flatMap(service =>
        SETTING_KEYS.flatMap((settingKey): SettingEntry[] => {
            const restoresAt = filterSettings.restoreTimes[service][settingKey] ?? null;
            const isOffPermanently = !filterSettings[service][settingKey] && restoresAt === null;
            return isOffPermanently ? [] : [[`${service}/${settingKey}`, { type: 'filter', restoresAt }]];
        }),
    );
}

/** Every slice has an entry, so a new slice does not compile until it is declared guarded or unguarded. */
const SETTING_LISTERS: Record<SliceName, ((state: RootState) => SettingEntry[]) | 'unguarded'> = {
    accountRequests: 'unguarded',
    appearance: 'unguarded',
    blockRules: ({ blockRules }) =>
        Object.values(blockRules.byPackageName).map(rule => [rule.packageName, { type: 'blockRule', rule }]),
    filterHealth: 'unguarded',
    filterSettings: listFilters,
    groupRules: ({ groupRules }) =>
        Object.values(groupRules.byId)
            .filter(rule => rule.isEnabled)
            .map(rule => [rule.id, { type: 'groupRule', rule }]),
    importedRules: state =>
        SERVICES.map(service => [service, { type: 'ruleFile', version: selectFilterRules(state, service).version }]),
    onboarding: 'unguarded',
    permissionState: 'unguarded',
    settingsLock: ({ settingsLock: { isEnabled, confirmationDelayMs } }) =>
        isEnabled ? [['lock', { type: 'lock', confirmationDelayMs }]] : [],
    startPages: 'unguarded',
    supportDrafts: 'unguarded',
};

/** Returns the settings by id. A setting that is off permanently is absent. */
export function collectGuardedSettings(state: RootState): Map<string, GuardedSetting> {
    return new Map(
        SLICE_NAMES.flatMap(sliceName => {
            const listSettings = SETTING_LISTERS[sliceName];
            const entries = listSettings === 'unguarded' ? [] : listSettings(state);
            return entries.map(([key, setting]): SettingEntry => [`${sliceName}/${key}`, setting]);
        }),
    );
}
