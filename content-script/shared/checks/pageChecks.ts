import type { FailureCause } from '../../../src/filters/ruleChecks';
import type { CommonRules } from '../../../src/filters/ruleFields';
import type { PageContext } from '../context/pageContext';
import { type RouteScope, type RuleIdentity, selectActiveRules, selectRouteRules } from '../rules/activeRules';
import { prepareSelector } from '../rules/selectors';

const CHECK_DELAY_MS = 3000;
/** About 100 cards of a feed. */
const LARGE_PAGE_LINK_COUNT = 300;

/** `inconclusive` records nothing: the page does not show what the check is about. */
export type CheckOutcome = 'passed' | 'failed' | 'inconclusive';

export interface PageCheck<RouteName extends string = string> extends RuleIdentity, RouteScope<RouteName> {
    cause: FailureCause;
    evaluate: () => CheckOutcome;
}

/** A check searches the whole document, so on a large page the delay grows in proportion to keep its CPU share. */
function getRecheckDelayMs(): number {
    return CHECK_DELAY_MS * Math.max(1, document.links.length / LARGE_PAGE_LINK_COUNT);
}

/**
 * Evaluates the active `checks` of a rendered route, `CHECK_DELAY_MS` after a change of the route or the DOM, so an
 * idle page runs no code. A failure is recorded when it occurs twice in a row, because a page renders in stages.
 * A check that has passed ends until the next route, except for a `leak`, which later content can cause.
 */
export function startPageChecks<RouteName extends string>(
    context: PageContext<CommonRules, RouteName>,
    checks: PageCheck<NoInfer<RouteName>>[],
): void {
    const { config, failures, pageBlock, styleSheets } = context;
    const activeChecks = selectActiveRules(checks, config.switches);
    const loadingSelector = prepareSelector(context, 'loading-selectors', config.rules.loadingSelectors);
    const observer = new MutationObserver(() => scheduleChecks(getRecheckDelayMs()));
    const previousOutcomes = new Map<PageCheck, CheckOutcome>();
    let pendingChecks: PageCheck[] = [];
    let timerId: number | undefined;

    /** An app shell that has rendered nothing yet has no link. */
    function isPageRendered(): boolean {
        const isLoaded = document.readyState === 'complete' && document.links.length > 0;
        return isLoaded && !pageBlock.isPageHidden && !document.querySelector(loadingSelector);
    }

    /** Returns true for a first failure, which the next evaluation has to confirm. */
    function evaluateCheck(check: PageCheck, isRendered: boolean): boolean {
        const outcome = isRendered ? check.evaluate() : 'inconclusive';
        const isFirstFailure = outcome === 'failed' && previousOutcomes.get(check) !== 'failed';
        previousOutcomes.set(check, outcome);
        if (outcome !== 'inconclusive' && !isFirstFailure) {
            failures.setRuleFailure(check, check.cause, outcome === 'failed');
        }
        return isFirstFailure;
    }

    function evaluatePendingChecks(): void {
        styleSheets.restoreSheets();
        const isRendered = isPageRendered();
        const unconfirmedChecks = pendingChecks.filter(check => evaluateCheck(check, isRendered));
        pendingChecks = pendingChecks.filter(
            check => check.cause === 'leak' || previousOutcomes.get(check) !== 'passed',
        );
        if (unconfirmedChecks.length > 0) {
            scheduleChecks(CHECK_DELAY_MS);
        } else if (pendingChecks.length > 0) {
            observer.observe(document, { childList: true, subtree: true });
        }
    }

    function scheduleChecks(delayMs: number): void {
        observer.disconnect();
        clearTimeout(timerId);
        if (pendingChecks.length > 0) {
            timerId = setTimeout(failures.isolateCallback('page-checks', evaluatePendingChecks), delayMs);
        }
    }

    addEventListener('load', () => scheduleChecks(CHECK_DELAY_MS));
    context.route.subscribe('page-check-routes', route => {
        pendingChecks = selectRouteRules(activeChecks, route.name);
        previousOutcomes.clear();
        scheduleChecks(CHECK_DELAY_MS);
    });
}
