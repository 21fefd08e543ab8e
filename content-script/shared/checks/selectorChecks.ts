import type { FailureCause } from '../../../src/filters/ruleChecks';
import type { ElementRequirement, SelectorRule } from '../../../src/filters/ruleFields';
import type { PageContext } from '../context/pageContext';
import { findAll, isVisible } from '../dom/tree';
import { joinSelectors, prepareRules, selectValidSelectors } from '../rules/selectors';
import { type CheckOutcome, type PageCheck, startPageChecks } from './pageChecks';

function createRequirementCheck(context: PageContext, rule: ElementRequirement, cause: FailureCause): PageCheck {
    const contextSelectors = rule.contextSelectors && selectValidSelectors(context, rule, rule.contextSelectors);

    function evaluate(): CheckOutcome {
        if (document.querySelector(joinSelectors(rule.selectors))) {
            return 'passed';
        }
        return !contextSelectors || document.querySelector(joinSelectors(contextSelectors)) ? 'failed' : 'inconclusive';
    }
    return { ...rule, cause, evaluate };
}

function createLeakCheck(rule: SelectorRule): PageCheck {
    const selector = joinSelectors(rule.selectors);
    return { ...rule, cause: 'leak', evaluate: () => (findAll(selector).some(isVisible) ? 'failed' : 'passed') };
}

/** Runs the rule file's `requiredElements`, `expectedMatches` and `leakChecks`. */
export function startSelectorChecks(context: PageContext): void {
    const { requiredElements, expectedMatches = [], leakChecks = [] } = context.config.rules;
    startPageChecks(context, [
        ...prepareRules(context, requiredElements).map(rule => createRequirementCheck(context, rule, 'missingElement')),
        ...prepareRules(context, expectedMatches).map(rule => createRequirementCheck(context, rule, 'missingMatch')),
        ...prepareRules(context, leakChecks).map(createLeakCheck),
    ]);
}
