import type { PageContext } from '../context/pageContext';
import { findAll } from './tree';

export interface ElementObserverOptions {
    /** The check that records an error in `onElement`. */
    id: string;
    /** A valid selector. It is matched on every mutation, so narrow any `:has()` by a tag or attribute. */
    selector: string;
    /** Attributes whose change counts as a change, such as `href` on a reused node. */
    attributeFilter?: string[];
    /** Whether an edited text node counts as a change. */
    characterData?: boolean;
    /** An inserted element that matches this is not searched for matches, which saves a scan of each feed post. */
    leafSelector?: string;
    /** Called before the next frame, once per batch, for each match that was inserted or whose content changed. */
    onElement: (element: Element) => void;
}

function collectChangedElements(records: MutationRecord[], selector: string, leafSelector?: string): Set<Element> {
    const elements = new Set<Element>();
    const scannedNodes = new Set<Node>();
    let previousTarget: Node | undefined;
    for (const { target, addedNodes } of records) {
        // The HTML parser reports every node; the scan of an inserted ancestor has covered it.
        const isScanned = scannedNodes.has(target);
        if (!isScanned && target !== previousTarget) {
            const ancestor = (target instanceof Element ? target : target.parentElement)?.closest(selector);
            if (ancestor) {
                elements.add(ancestor);
            }
        }
        previousTarget = target;
        addedNodes.forEach(node => {
            scannedNodes.add(node);
            if (!isScanned && node instanceof Element) {
                if (node.matches(selector)) {
                    elements.add(node);
                }
                if (!leafSelector || !node.matches(leafSelector)) {
                    findAll(selector, node).forEach(element => elements.add(element));
                }
            }
        });
    }
    return elements;
}

/** Returns a function that turns the observer on or off. Turning it on also reports the matches already in the page. */
export function createElementObserver(
    { failures }: PageContext,
    { id, selector, leafSelector, attributeFilter, characterData, onElement }: ElementObserverOptions,
): (isEnabled: boolean) => void {
    const handleElement = failures.isolateCallback(id, onElement);
    const observer = new MutationObserver(records =>
        collectChangedElements(records, selector, leafSelector).forEach(element => handleElement(element)),
    );
    return isEnabled => {
        if (isEnabled) {
            observer.observe(document, { subtree: true, childList: true, attributeFilter, characterData });
            findAll(selector).forEach(element => handleElement(element));
        } else {
            observer.disconnect();
        }
    };
}
