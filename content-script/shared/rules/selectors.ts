import type { SelectorRule } from '../../../src/filters/ruleFields';
import type { PageContext } from '../context/pageContext';
import { type RuleIdentity, selectActiveRules, selectRouteRules } from './activeRules';
import { createSignInModel } from './signInModel';

/** Matches nothing. */
export const EMPTY_SELECTOR = ':not(*)';

/** `querySelector` alone accepts an unclosed bracket, quote or comment, which consumes the next selector of a list. */
function isValidSelector(selector: string, protectedTree: ParentNode): boolean {
    try {
        new CSSStyleSheet().insertRule(`${selector}{}`);
        return protectedTree.querySelector(selector) === null;
    } catch {
        return false;
    }
}

/**
 * Returns the `selectors` that are safe to query and to join with commas, and that match nothing in `protectedTree`.
 * Records an `invalidSelector` failure of `rule` if it drops any.
 */
export function selectValidSelectors(
    { failures }: PageContext,
    rule: RuleIdentity,
    selectors: string[],
    protectedTree: ParentNode = new DocumentFragment(),
): string[] {
    const validSelectors = selectors.filter(selector => isValidSelector(selector, protectedTree));
    failures.setRuleFailure(rule, 'invalidSelector', validSelectors.length < selectors.length);
    return validSelectors;
}

/** Returns the `rules` whose switch is on, without their invalid selectors. */
export function prepareRules<Rule extends SelectorRule>(context: PageContext, rules: Rule[]): Rule[] {
    return selectActiveRules(rules, context.config.switches).map(rule => ({
        ...rule,
        selectors: selectValidSelectors(context, rule, rule.selectors),
    }));
}

/** Like `prepareRules`, and also drops a selector that would hide the sign-in form of the signed-out `home` route. */
export function prepareHidingRules<Rule extends SelectorRule>(context: PageContext, rules: Rule[]): Rule[] {
    const signInModel = createSignInModel();
    const homeRules = selectRouteRules(rules, 'home');
    return selectActiveRules(rules, context.config.switches).map(rule => {
        const protectedTree = homeRules.includes(rule) ? signInModel : undefined;
        return { ...rule, selectors: selectValidSelectors(context, rule, rule.selectors, protectedTree) };
    });
}

export function joinSelectors(selectors: string[]): string {
    return selectors.join() || EMPTY_SELECTOR;
}

/** Joins the valid `selectors` of a rule file's field that belongs to no switch. `id` names the field's check. */
export function prepareSelector(context: PageContext, id: string, selectors: string[]): string {
    return joinSelectors(selectValidSelectors(context, { id, settingKey: null }, selectors));
}
