import { selectRouteRules } from '../../src/filters/activeRules';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { findMedia, preventPlayback } from './media';
import { addRouteListener } from './routeEvents';
import { prepareRules } from './selectors';

/** Constructed sheets need no `documentElement`, which is null at document start, and no CSP exception. */
function adoptSheet(sheet: CSSStyleSheet): void {
    if (!document.adoptedStyleSheets.includes(sheet)) {
        document.adoptedStyleSheets.push(sheet);
    }
}

/** Returns a function that applies or lifts `css`. Never pass rule data: this is for the script's own CSS. */
export function createStyleToggle(css: string): (isEnabled: boolean) => void {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    return isEnabled => {
        sheet.disabled = !isEnabled;
        if (isEnabled) {
            adoptSheet(sheet);
        }
    };
}

/** `selectorText` accepts nothing but a selector, so rule data cannot add a declaration or an at-rule. */
function insertHidingRule(sheet: CSSStyleSheet, selector: string): void {
    const index = sheet.insertRule(':not(*){display:none!important}');
    (sheet.cssRules[index] as CSSStyleRule).selectorText = selector;
}

/** The sheet holds only the current route's selectors, so the others cost no style time. */
export function startStyleRules({ rules, switches }: ScriptConfig): void {
    const styleRules = prepareRules(rules.styleRules, switches);
    const sheet = new CSSStyleSheet();
    let appliedSelectors: string[] = [];

    function isHidden(media: HTMLMediaElement): boolean {
        return appliedSelectors.some(selector => media.closest(selector));
    }

    preventPlayback(isHidden);
    addRouteListener(({ route }) => {
        const selectors = selectRouteRules(styleRules, route.name).flatMap(rule => rule.selectors);
        if (selectors.join() !== appliedSelectors.join()) {
            appliedSelectors = selectors;
            sheet.replaceSync('');
            selectors.forEach(selector => insertHidingRule(sheet, selector));
            findMedia()
                .filter(isHidden)
                .forEach(media => media.pause());
        }
        adoptSheet(sheet);
    });
}
