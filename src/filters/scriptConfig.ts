import type pageText from '../locales/en/page.json';
import type { CommonRules } from './ruleFields';
import type { FilterSwitches } from './settings';

/** Everything that the app passes to the content script. */
export interface ScriptConfig<Rules extends CommonRules = CommonRules> {
    /** The script does nothing on a page of another origin. */
    origin: string;
    /** The stored values: read them with `isFilterActive`. */
    switches: FilterSwitches;
    rules: Rules;
    text: typeof pageText;
    /** The one short video that this WebView was opened to play, or null in a tab. */
    allowedVideoId: string | null;
}
