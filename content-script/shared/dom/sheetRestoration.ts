import type { PageContext } from '../context/pageContext';

/** Restores the script's sheets after the site assigns `document.adoptedStyleSheets`, and on each change of route. */
export function startSheetRestoration({ route, styleSheets }: PageContext): void {
    const setAdoptedSheets = Object.getOwnPropertyDescriptor(Document.prototype, 'adoptedStyleSheets')?.set;
    Object.defineProperty(Document.prototype, 'adoptedStyleSheets', {
        set(this: Document, sheets: CSSStyleSheet[]): void {
            setAdoptedSheets?.call(this, sheets);
            styleSheets.restoreSheets();
        },
    });
    route.subscribe('sheet-restoration', styleSheets.restoreSheets);
}
