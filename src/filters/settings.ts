export const SERVICES = ['photo', 'video'] as const;

export type Service = (typeof SERVICES)[number];

/** In display order. */
export const SETTING_KEYS = [
    'hideShortVideo',
    'hideExplore',
    'hideAds',
    'hideSuggested',
    'hideStories',
    'hideHomeFeed',
    'messagesOnly',
] as const;

export type SettingKey = (typeof SETTING_KEYS)[number];

export type FilterSwitches = Record<SettingKey, boolean>;

export const DEFAULT_SWITCHES: FilterSwitches = {
    hideShortVideo: true,
    hideExplore: true,
    hideAds: true,
    hideSuggested: true,
    hideStories: false,
    hideHomeFeed: false,
    messagesOnly: false,
};

/** `messagesOnly` forces every other switch on without changing its stored value. */
export function isFilterActive(switches: FilterSwitches, settingKey: SettingKey): boolean {
    return switches.messagesOnly || switches[settingKey];
}

export function areDefaultFiltersActive(switches: FilterSwitches): boolean {
    return SETTING_KEYS.every(settingKey => !DEFAULT_SWITCHES[settingKey] || isFilterActive(switches, settingKey));
}

export function listActiveSettingKeys(switches: FilterSwitches): SettingKey[] {
    return SETTING_KEYS.filter(settingKey => isFilterActive(switches, settingKey));
}
