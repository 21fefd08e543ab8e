export interface StyleSheets {
    /** Adds an empty sheet to the document. It needs no `documentElement`, which is null at document start. */
    createSheet(): CSSStyleSheet;
    /** Returns a function that enables or disables `css`, which must not contain rule data. */
    createToggle(css: string): (isEnabled: boolean) => void;
    /** Adds back each sheet that the site removed from `document.adoptedStyleSheets`. */
    restoreSheets(): void;
}

export function createStyleSheets(): StyleSheets {
    const sheets: CSSStyleSheet[] = [];

    function restoreSheets(): void {
        const { adoptedStyleSheets } = document;
        adoptedStyleSheets.push(...sheets.filter(sheet => !adoptedStyleSheets.includes(sheet)));
    }

    function createSheet(): CSSStyleSheet {
        const sheet = new CSSStyleSheet();
        sheets.push(sheet);
        restoreSheets();
        return sheet;
    }

    function createToggle(css: string): (isEnabled: boolean) => void {
        let sheet: CSSStyleSheet | undefined;
        return isEnabled => {
            if (sheet) {
                sheet.disabled = !isEnabled;
            } else if (isEnabled) {
                sheet = createSheet();
                sheet.replaceSync(css);
            }
        };
    }

    return { createSheet, createToggle, restoreSheets };
}
