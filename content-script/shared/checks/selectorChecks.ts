import type { FailureCause } from '../../../src/filters/ruleChecks';
import type { SelectorCheck } from '../../../src/filters/ruleFields';
import type { PageContext } from '../context/pageContext';
import { findAll, isVisible } from '../dom/tree';
import { joinSelectors, prepareRules, selectValidSelectors } from '../rules/selectors';
import { type CheckOutcome, type PageCheck, startPageChecks } from './pageChecks';

/** Returns a function that tells whether the page matches one of the `contextSelectors` of `rule`, if it has any. */
function createContextTest(context: PageContext, rule: SelectorCheck): () => boolean {
    const selectors = rule.contextSelectors && selectValidSelectors(context, rule, rule.contextSelectors);
    return () => !selectors || document.querySelector(joinSelectors(selectors)) !== null;
}

/** Returns a function that is false while a slow navigation still shows the previous route, which adds no link. */
function createNewContentTest({ route }: PageContext): () => boolean {
    let previousRouteName = route.current.name;
    let previousLinks = new WeakSet<Element>();
    route.subscribe('previous-links', ({ name }) => {
        if (name !== previousRouteName) {
            previousRouteName = name;
            previousLinks = new WeakSet(document.links);
        }
    });
    return () => [...document.links].some(link => !previousLinks.has(link));
}

function createRequirementCheck(
    context: PageContext,
    rule: SelectorCheck,
    cause: FailureCause,
    canFail = (): boolean => true,
): PageCheck {
    const hasContext = createContextTest(context, rule);

    function evaluate(): CheckOutcome {
        if (document.querySelector(joinSelectors(rule.selectors))) {
            return 'passed';
        }
        return hasContext() && canFail() ? 'failed' : 'inconclusive';
    }
    return { ...rule, cause, evaluate };
}

function createLeakCheck(context: PageContext, rule: SelectorCheck): PageCheck {
    const hasContext = createContextTest(context, rule);

    function evaluate(): CheckOutcome {
        if (findAll(joinSelectors(rule.selectors)).some(isVisible)) {
            return 'failed';
        }
        return hasContext() ? 'passed' : 'inconclusive';
    }
    return { ...rule, cause: 'leak', evaluate };
}

/** Runs the rule file's `requiredElements`, `expectedMatches` and `leakChecks`. */
export function startSelectorChecks(context: PageContext): void {
    const { requiredElements, expectedMatches = [], leakChecks = [] } = context.config.rules;
    const hasNewContent = createNewContentTest(context);
    startPageChecks(context, [
        ...prepareRules(context, requiredElements).map(rule =>
            createRequirementCheck(context, rule, 'missingElement', hasNewContent),
        ),
        ...prepareRules(context, expectedMatches).map(rule => createRequirementCheck(context, rule, 'missingMatch')),
        ...prepareRules(context, leakChecks).map(rule => createLeakCheck(context, rule)),
    ]);
}
