import type { ResponseEvents } from './responses';

const PRUNED_RULES_ATTRIBUTE = 'data-plainfeed-pruned';

/**
 * Lists the id of each item rule that has matched in this document in an attribute of `html`. An `expectedMatches`
 * selector reads it to tell a pruned target from a renamed one.
 */
export function startPrunedRuleList(responses: ResponseEvents): void {
    const ruleIds = new Set<string>();
    responses.addListener('pruned-rules', ({ matchedRuleIds }) => {
        const previousCount = ruleIds.size;
        matchedRuleIds.forEach(id => ruleIds.add(id));
        if (ruleIds.size > previousCount) {
            document.documentElement.setAttribute(PRUNED_RULES_ATTRIBUTE, [...ruleIds].join(' '));
        }
    });
}
