/** Also true when `first` contains `second`. */
export function isBefore(first: Node, second: Node): boolean {
    return (first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** Returns the ancestors of `element` below `body`, nearest first. */
export function getAncestors(element: Element): HTMLElement[] {
    const parent = element.parentElement;
    return parent && parent !== document.body ? [parent, ...getAncestors(parent)] : [];
}

/** Climbs from `element` for as long as `canClimb` accepts the parent, and returns the last element reached. */
export function climbWhile(element: Element, canClimb: (parent: Element, child: Element) => boolean): Element {
    const parent = element.parentElement;
    return parent && parent !== document.body && canClimb(parent, element) ? climbWhile(parent, canClimb) : element;
}

/** Returns the outermost wrapper that holds nothing but `element`, such as a tab's slot in a tab bar. */
export function findOutermostWrapper(element: Element): Element {
    return climbWhile(
        element,
        (parent, child) =>
            parent.childElementCount === 1 &&
            parent.matches('div,span,li') &&
            parent.textContent.trim() === child.textContent.trim(),
    );
}
