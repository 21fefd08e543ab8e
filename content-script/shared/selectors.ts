import { type RuleIdentity, selectActiveRules } from '../../src/filters/activeRules';
import type { FilterSwitches } from '../../src/filters/settings';
import { setFailing } from './health';

/** `querySelector` alone accepts an unclosed bracket, quote or comment, which swallows the next selector of a list. */
function isValidSelector(selector: string): boolean {
    try {
        new DocumentFragment().querySelector(selector);
        new CSSStyleSheet().insertRule(`${selector}{}`);
        return true;
    } catch {
        return false;
    }
}

/** Returns the selectors that are safe to query and to join with commas, and reports `rule` if any is not. */
function keepValidSelectors(rule: RuleIdentity, selectors: string[]): string[] {
    const validSelectors = selectors.filter(isValidSelector);
    if (validSelectors.length < selectors.length) {
        setFailing(rule, true, 'selector');
    }
    return validSelectors;
}

/** Returns the rules whose switch is on, without their invalid selectors. */
export function prepareRules<Rule extends RuleIdentity & { selectors: string[] }>(
    rules: Rule[],
    switches: FilterSwitches,
): Rule[] {
    return selectActiveRules(rules, switches).map(rule => ({
        ...rule,
        selectors: keepValidSelectors(rule, rule.selectors),
    }));
}

/** Returns a selector list, or a selector that matches nothing if `selectors` is empty. */
export function joinSelectors(selectors: string[]): string {
    return selectors.join() || ':not(*)';
}

/** Joins the valid `selectors` of a rule file's field that describes the site and belongs to no switch. */
export function prepareSelector(selectors: string[]): string {
    return joinSelectors(keepValidSelectors({ id: 'site', settingKey: null }, selectors));
}

export function findAll<Match extends Element = Element>(selector: string, root: ParentNode = document): Match[] {
    return [...root.querySelectorAll<Match>(selector)];
}
