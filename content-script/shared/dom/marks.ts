import type { PageContext } from '../context/pageContext';
import { MARK_ATTRIBUTES, type MarkKind } from './markAttributes';
import { pauseMedia, preventPlayback } from './media';

const HIDDEN_SELECTOR = `[${MARK_ATTRIBUTES.hidden}]`;
const MASKED_SELECTOR = `[${MARK_ATTRIBUTES.masked}]`;

/** Marks `element` with `ruleId` and pauses its media; a null `ruleId` removes the mark. It detaches nothing. */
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
    return element.closest(`${HIDDEN_SELECTOR},${MASKED_SELECTOR}`) !== null;
}

/** Adds the CSS of both marks, and keeps the media of marked elements paused. */
export function startMarks({ config, styleSheets }: PageContext): void {
    styleSheets.createSheet().replaceSync(`
        ${HIDDEN_SELECTOR} { display: none !important }
        ${MASKED_SELECTOR}, ${MASKED_SELECTOR} * { visibility: hidden !important }
        :where(${MASKED_SELECTOR}) { position: relative }
        ${MASKED_SELECTOR}::after {
            content: "${CSS.escape(config.text.hiddenByFilters)}";
            visibility: visible;
            position: absolute;
            inset: 0;
            display: grid;
            place-items: center;
            overflow: hidden;
            padding: 8px;
            text-align: center;
            font-size: 14px;
            background: #8882;
        }
        ${MASKED_SELECTOR} ${MASKED_SELECTOR}::after { content: none }`);
    preventPlayback(isMarked);
}
