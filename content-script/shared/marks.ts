import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { MARK_ATTRIBUTES, type MarkKind } from '../../src/filters/markAttributes';
import { pauseMedia, preventPlayback } from './media';
import { addRouteListener } from './routeEvents';
import { createStyleToggle } from './stylesheet';

const HIDDEN = `[${MARK_ATTRIBUTES.hidden}]`;
const MASKED = `[${MARK_ATTRIBUTES.masked}]`;

/** Marks `element` with the id of the rule that filters it; a null `ruleId` shows it again. Detaches nothing. */
export function setMark(element: Element, kind: MarkKind, ruleId: string | null): void {
    const attribute = MARK_ATTRIBUTES[kind];
    if (ruleId === null) {
        element.removeAttribute(attribute);
    } else if (element.getAttribute(attribute) !== ruleId) {
        element.setAttribute(attribute, ruleId);
        pauseMedia(element);
    }
}

/** Also true within a marked element. */
export function isMarked(element: Element): boolean {
    return element.closest(`${HIDDEN},${MASKED}`) !== null;
}

export function startMarks({ text }: ScriptConfig): void {
    const setStylesEnabled = createStyleToggle(
        `${HIDDEN}{display:none!important}` +
            `${MASKED},${MASKED} *{visibility:hidden!important}` +
            `:where(${MASKED}){position:relative}` +
            `${MASKED}::after{content:"${CSS.escape(text.hiddenByFilters)}";visibility:visible;position:absolute;` +
            'inset:0;display:grid;place-items:center;padding:8px;text-align:center;font-size:14px;background:#8882}',
    );
    addRouteListener(() => setStylesEnabled(true));
    preventPlayback(isMarked);
}
