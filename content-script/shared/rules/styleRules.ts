import type { PageContext } from '../context/pageContext';
import { findMedia, preventPlayback } from '../dom/media';
import { selectRouteRules } from './activeRules';
import { EMPTY_SELECTOR, prepareHidingRules } from './selectors';

/** Assigns `selector` through `selectorText`, so that rule data cannot add a declaration or an at-rule. */
function insertHidingRule(sheet: CSSStyleSheet, selector: string): void {
    const index = sheet.insertRule(`${EMPTY_SELECTOR} { display: none !important }`);
    (sheet.cssRules[index] as CSSStyleRule).selectorText = selector;
}

/** Applies `styleRules`. The sheet holds only the current route's selectors, so the others cost no style time. */
export function startStyleRules(context: PageContext): void {
    const styleRules = prepareHidingRules(context, context.config.rules.styleRules);
    const sheet = context.styleSheets.createSheet();
    let appliedSelectors: string[] = [];

    function isHidden(media: HTMLMediaElement): boolean {
        return appliedSelectors.some(selector => media.closest(selector));
    }

    preventPlayback(isHidden);
    context.route.subscribe('style-rules', route => {
        const selectors = selectRouteRules(styleRules, route.name).flatMap(rule => rule.selectors);
        if (selectors.join() === appliedSelectors.join()) {
            return;
        }
        appliedSelectors = selectors;
        sheet.replaceSync('');
        selectors.forEach(selector => insertHidingRule(sheet, selector));
        findMedia()
            .filter(isHidden)
            .forEach(media => media.pause());
    });
}
