import type { ScriptConfig } from '../../src/filters/scriptConfig';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { joinSelectors, keepValidSelectors } from '../shared/selectors';

export type VideoConfig = ScriptConfig<VideoRuleFile>;

/** Joins the valid selectors of one entry in the rule file's `elements`. */
export function getElementSelector({ rules }: VideoConfig, name: keyof VideoRuleFile['elements']): string {
    return joinSelectors(keepValidSelectors({ id: name, settingKey: null }, rules.elements[name]));
}
