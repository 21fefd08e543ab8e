import { type FilterSwitches, isFilterActive, type SettingKey } from '../../../src/filters/settings';
import { setFailing } from '../../shared/health';

const FEED_SETTING_KEYS: SettingKey[] = ['hideShortVideo', 'hideAds', 'hideSuggested'];

/** Records or clears a failure for each active switch that filters single feed items. */
export function setFeedFailing(id: string, switches: FilterSwitches, isFailing: boolean): void {
    for (const settingKey of FEED_SETTING_KEYS) {
        setFailing({ id, settingKey }, isFailing && isFilterActive(switches, settingKey));
    }
}
