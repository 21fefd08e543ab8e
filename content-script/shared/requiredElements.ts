import { selectRouteRules } from '../../src/filters/activeRules';
import type { RequiredElement } from '../../src/filters/ruleFields';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { setFailing } from './health';
import { addRouteListener } from './routeEvents';
import { joinSelectors, prepareRules, prepareSelector } from './selectors';

const CHECK_DELAY_MS = 3000;

/**
 * Reports a loaded route that lacks a required element at two consecutive checks. A check follows a route change or,
 * while an element is missing, a DOM change, so a healthy or idle page runs no code.
 */
export function startRequiredElements({ rules, switches }: ScriptConfig): void {
    const requirements = prepareRules(rules.requiredElements, switches);
    const loadingSelector = prepareSelector(rules.loadingSelectors);
    const observer = new MutationObserver(scheduleCheck);
    let missingRequirements: RequiredElement[] = [];
    let wasLoaded = false;
    let timerId: number | undefined;

    /** An app shell that has rendered nothing yet has no link. */
    function isPageLoaded(): boolean {
        return (
            document.readyState === 'complete' && document.links.length > 0 && !document.querySelector(loadingSelector)
        );
    }

    function checkRequirements(): void {
        const isLoaded = isPageLoaded();
        missingRequirements = missingRequirements.filter(
            ({ selectors }) => !document.querySelector(joinSelectors(selectors)),
        );
        for (const requirement of requirements) {
            setFailing(requirement, isLoaded && wasLoaded && missingRequirements.includes(requirement));
        }
        if (isLoaded && !wasLoaded) {
            scheduleCheck();
        } else if (missingRequirements.length > 0) {
            observer.observe(document, { childList: true, subtree: true });
        }
        wasLoaded = isLoaded;
    }

    function scheduleCheck(): void {
        observer.disconnect();
        clearTimeout(timerId);
        if (missingRequirements.length > 0) {
            timerId = setTimeout(checkRequirements, CHECK_DELAY_MS);
        }
    }

    addEventListener('load', scheduleCheck);
    addRouteListener(({ route, decision }) => {
        requirements.forEach(requirement => setFailing(requirement, false));
        missingRequirements = decision.action === 'allow' ? selectRouteRules(requirements, route.name) : [];
        wasLoaded = false;
        scheduleCheck();
    });
}
