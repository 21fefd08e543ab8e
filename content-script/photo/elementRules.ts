import type { ElementRule } from '../../src/filters/photoRuleSchema';
import { createElementObserver } from '../shared/dom/elementObserver';
import { MARK_ATTRIBUTES } from '../shared/dom/markAttributes';
import { setMark } from '../shared/dom/marks';
import { findAll, findOutermostWrapper } from '../shared/dom/tree';
import { selectRouteRules } from '../shared/rules/activeRules';
import { joinSelectors, prepareHidingRules } from '../shared/rules/selectors';
import type { PhotoContext } from './context';

function startElementRule(context: PhotoContext, rule: ElementRule): void {
    const selector = joinSelectors(rule.selectors);
    const markSelector = `[${MARK_ATTRIBUTES[rule.mark]}=${rule.id}]`;

    /** `element` is a match, or a marked wrapper, which the site can reuse or give other content. */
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

    const setObserving = createElementObserver(context, {
        id: 'element-rules',
        selector: `${selector},${markSelector}`,
        attributeFilter: ['href'],
        leafSelector: rule.routes ? undefined : 'article',
        onElement: element => context.failures.runIsolated(rule, () => updateMark(element)),
    });
    context.route.subscribe('element-rule-routes', route => {
        const isOnRoute = selectRouteRules([rule], route.name).length > 0;
        setObserving(isOnRoute);
        if (!isOnRoute) {
            findAll(markSelector).forEach(element => setMark(element, rule.mark, null));
        }
    });
}

export function startElementRules(context: PhotoContext): void {
    prepareHidingRules(context, context.config.rules.elementRules).forEach(rule => startElementRule(context, rule));
}
