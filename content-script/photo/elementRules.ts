import type { ElementRule } from '../../src/filters/photoRuleSchema';
import { createElementObserver } from '../shared/dom/elementObserver';
import { MARK_ATTRIBUTES } from '../shared/dom/markAttributes';
import { setMark } from '../shared/dom/marks';
import { findAll, findOutermostWrapper } from '../shared/dom/tree';
import { getLinkUrl } from '../shared/navigation/links';
import { selectRouteRules } from '../shared/rules/activeRules';
import { joinSelectors, prepareHidingRules, prepareSelector } from '../shared/rules/selectors';
import type { PhotoContext } from './context';
import { MOUNTED_FEED_ROUTES } from './routes';

function getMarkSelector(rule: ElementRule): string {
    return `[${MARK_ATTRIBUTES[rule.mark]}=${rule.id}]`;
}

/** Applies `elementRules`, and shows the app's notice for a tap on an element that they mask. */
export function startElementRules(context: PhotoContext): void {
    const { config, route, pageBlock } = context;
    const rules = prepareHidingRules(context, config.rules.elementRules);
    const postSelector = prepareSelector(context, 'post-selectors', config.rules.feed.postSelectors);
    let routeRules: ElementRule[] = [];
    let setObserving: ((isEnabled: boolean) => void) | undefined;

    /** `postRules` classify a feed post as a whole, and the navigation guard has allowed the page's own item. */
    function isExempt(match: Element): boolean {
        const { name, id } = route.current;
        if (MOUNTED_FEED_ROUTES.includes(name) && match.closest(postSelector)) {
            return true;
        }
        const linkUrl = id === null ? null : getLinkUrl(match);
        return linkUrl !== null && route.matchUrl(linkUrl).id === id;
    }

    /** `element` is a match, or a marked wrapper, which the site can reuse or give other content. */
    function updateMark(rule: ElementRule, element: Element): void {
        const selector = joinSelectors(rule.selectors);
        const match = element.matches(selector) ? element : element.querySelector(selector);
        const wrapper = match && !isExempt(match) ? findOutermostWrapper(match) : null;
        const markedElement = element.closest(getMarkSelector(rule));
        if (markedElement && markedElement !== wrapper) {
            setMark(markedElement, rule.mark, null);
        }
        if (wrapper) {
            setMark(wrapper, rule.mark, rule.id);
        }
    }

    function removeMarks(rule: ElementRule): void {
        findAll(getMarkSelector(rule)).forEach(element => setMark(element, rule.mark, null));
    }

    function blockMaskedClick(click: MouseEvent): void {
        const { target } = click;
        const rule = target instanceof Element && rules.find(candidate => target.closest(getMarkSelector(candidate)));
        if (rule && rule.mark === 'masked') {
            pageBlock.blockClick(click, rule.settingKey);
        }
    }

    addEventListener('click', blockMaskedClick, true);
    route.subscribe('element-rules-route', ({ name }) => {
        const previousRules = routeRules;
        routeRules = selectRouteRules(rules, name);
        previousRules.filter(rule => !routeRules.includes(rule)).forEach(removeMarks);

        setObserving?.(false);
        setObserving = createElementObserver(context, {
            id: 'element-rules',
            selector: joinSelectors(routeRules.flatMap(rule => [...rule.selectors, getMarkSelector(rule)])),
            attributeFilter: ['href'],
            leafSelector: MOUNTED_FEED_ROUTES.includes(name) ? postSelector : undefined,
            onElement: element => routeRules.forEach(rule => updateMark(rule, element)),
        });
        setObserving(routeRules.length > 0);
    });
}
