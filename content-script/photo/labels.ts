/** Returns `text` in lower case and NFC, without spaces, separators, apostrophes and zero-width characters. */
export function normalizeLabel(text: string): string {
    return text
        .replace(/[\s\p{Cf}\u034f•·'‘’ʼ]/gu, '')
        .toLowerCase()
        .normalize();
}

export function createLabelSet(labels: string[]): Set<string> {
    return new Set(labels.map(normalizeLabel));
}

export interface TextLabel {
    /** Normalized, and never empty. */
    label: string;
    node: Node;
}

/** Returns the texts of `root` in document order, up to its descendant `end`. */
export function readLabels(root: Element, end?: Element | null): TextLabel[] {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    walker.currentNode = end ?? root;
    const firstExcludedNode = end && walker.nextNode();
    walker.currentNode = root;

    const labels: TextLabel[] = [];
    for (let node = walker.nextNode(); node && node !== firstExcludedNode; node = walker.nextNode()) {
        const label = normalizeLabel(node.nodeValue ?? '');
        if (label !== '') {
            labels.push({ label, node });
        }
    }
    return labels;
}
