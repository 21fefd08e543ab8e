import { selectRouteRules } from '../../src/filters/activeRules';
import { MARK_ATTRIBUTES } from '../../src/filters/markAttributes';
import type { ElementRule } from '../../src/filters/photoRuleSchema';
import { createElementObserver } from '../shared/elementObserver';
import { runIsolated } from '../shared/health';
import { setMark } from '../shared/marks';
import { addRouteListener } from '../shared/routeEvents';
import { joinSelectors, prepareRules } from '../shared/selectors';
import type { PhotoConfig } from './config';
import { findOutermostWrapper } from './tree';

function startElementRule(rule: ElementRule): void {
    const selector = joinSelectors(rule.selectors);
    const markSelector = `[${MARK_ATTRIBUTES[rule.mark]}=${rule.id}]`;

    /** A marked wrapper is reported too, because it can be reused or gain other content. */
    function updateMark(element: Element): void {
        const match = element.matches(selector) ? element : element.querySelector(selector);
        const wrapper = match && findOutermostWrapper(match);
        const markedElement = element.closest(markSelector);
        if (markedElement && markedElement !== wrapper) {
            setMark(markedElement, rule.mark, null);
        }
        if (wrapper) {
            setMark(wrapper, rule.mark, rule.id);
        }
    }

    const setObserving = createElementObserver({
        selector: `${selector},${markSelector}`,
        attributeFilter: ['href'],
        // A rule for every route is about the site's navigation, which is never inside a post.
        leafSelector: rule.routes ? undefined : 'article',
        onElement: element => runIsolated(rule, () => updateMark(element)),
    });
    addRouteListener(({ route }) => setObserving(selectRouteRules([rule], route.name).length > 0));
}

export function startElementRules({ rules, switches }: PhotoConfig): void {
    prepareRules(rules.elementRules, switches).forEach(startElementRule);
}
