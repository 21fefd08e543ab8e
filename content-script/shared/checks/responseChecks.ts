import type { SettingKey } from '../../../src/filters/settings';
import type { PageContext } from '../context/pageContext';
import { selectActiveRules } from '../rules/activeRules';

interface ResponseCheckOptions {
    /** The switches that depend on pruning. Each gets its own checks; null stands for all of them. */
    settingKeys: (SettingKey | null)[];
    /** More than one page of the feed, because a late injection misses the first response. */
    maxUninterceptedCount: number;
}

export interface ResponseChecks {
    /** Records that the JSON hook received a page of a feed. */
    recordResponse(hasKnownSchema: boolean): void;
    /** Records how many rendered items were in no intercepted response. */
    recordUninterceptedCount(itemCount: number): void;
}

/** Detects that pruning has stopped: a response has an unknown schema, or responses no longer pass the JSON hook. */
export function createResponseChecks(
    { config, failures }: PageContext,
    { settingKeys, maxUninterceptedCount }: ResponseCheckOptions,
): ResponseChecks {
    function setCheckFailure(name: string, isFailing: boolean): void {
        const rules = settingKeys.map(settingKey => ({ id: settingKey ? `${name}-${settingKey}` : name, settingKey }));
        for (const rule of selectActiveRules(rules, config.switches)) {
            failures.setRuleFailure(rule, 'unknownResponse', isFailing);
        }
    }

    return {
        recordResponse(hasKnownSchema): void {
            setCheckFailure('response-schema', !hasKnownSchema);
            setCheckFailure('response-interception', false);
        },
        recordUninterceptedCount(itemCount): void {
            if (itemCount > maxUninterceptedCount) {
                setCheckFailure('response-interception', true);
            }
        },
    };
}
