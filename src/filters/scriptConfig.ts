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
    /** True in the single-video viewer, which shows one item and never the next, whatever the switches are. */
    isSingleVideoViewer: boolean;
    /** The id of that item. Null in a tab, and for a `/share/` link, whose item is the first one that loads. */
    allowedVideoId: string | null;
}
