import { isolateCallback } from './health';

export interface ElementObserverOptions {
    /** A valid selector. It is matched on every mutation, so keep it free of `:has()`. */
    selector: string;
    /** Attributes whose change counts as a change, such as `href` on a reused node. */
    attributeFilter?: string[];
    /** Whether an edited text node counts as a change. */
    characterData?: boolean;
    /** Called before the next frame, once per batch, for each match that was inserted or whose content changed. */
    onElement: (element: Element) => void;
}

function collectChangedElements(records: MutationRecord[], selector: string): Set<Element> {
    const elements = new Set<Element>();
    const scannedNodes = new Set<Node>();
    for (const { target, addedNodes } of records) {
        // The HTML parser reports every node; the scan of an inserted ancestor has covered it.
        const isScanned = scannedNodes.has(target);
        const ancestor = isScanned
            ? null
            : (target instanceof Element ? target : target.parentElement)?.closest(selector);
        if (ancestor) {
            elements.add(ancestor);
        }
        addedNodes.forEach(node => {
            scannedNodes.add(node);
            if (!isScanned && node instanceof Element) {
                if (node.matches(selector)) {
                    elements.add(node);
                }
                node.querySelectorAll(selector).forEach(element => elements.add(element));
            }
        });
    }
    return elements;
}

/** Returns a function that turns the observer on or off. Turning it on also reports the matches already in the page. */
export function createElementObserver(options: ElementObserverOptions): (isEnabled: boolean) => void {
    const { selector, attributeFilter, characterData } = options;
    const handleElement = isolateCallback(options.onElement);
    const observer = new MutationObserver(records =>
        collectChangedElements(records, selector).forEach(element => handleElement(element)),
    );
    return isEnabled => {
        if (isEnabled) {
            observer.observe(document, { subtree: true, childList: true, attributeFilter, characterData });
            document.querySelectorAll(selector).forEach(element => handleElement(element));
        } else {
            observer.disconnect();
        }
    };
}
