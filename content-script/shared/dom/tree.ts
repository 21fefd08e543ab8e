export function findAll<Match extends Element = Element>(selector: string, root: ParentNode = document): Match[] {
    return [...root.querySelectorAll<Match>(selector)];
}

/** False for an element that `display` or `visibility` hides, which includes a masked one. */
export function isVisible(element: Element): boolean {
    return element.checkVisibility({ checkVisibilityCSS: true });
}

/** Also true when `first` contains `second`. */
export function isBefore(first: Node, second: Node): boolean {
    return (first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** Returns the ancestors of `element` below `body`, nearest first. */
export function getAncestors(element: Element): HTMLElement[] {
    const ancestors: HTMLElement[] = [];
    for (let parent = element.parentElement; parent && parent !== document.body; parent = parent.parentElement) {
        ancestors.push(parent);
    }
    return ancestors;
}

/** Returns the last ancestor below `body` before `isAccepted` rejects one, or `element` if it rejects the parent. */
export function findHighestAncestor(
    element: Element,
    isAccepted: (parent: Element, child: Element) => boolean,
): Element {
    const parent = element.parentElement;
    return parent && parent !== document.body && isAccepted(parent, element)
        ? findHighestAncestor(parent, isAccepted)
        : element;
}

/** Returns the outermost wrapper whose only content is `element`, such as a tab's slot in a tab bar. */
export function findOutermostWrapper(element: Element): Element {
    return findHighestAncestor(
        element,
        (parent, child) =>
            parent.childElementCount === 1 &&
            parent.matches('div,span,li') &&
            parent.textContent.trim() === child.textContent.trim(),
    );
}
