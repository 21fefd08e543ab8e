/** Drops what the site varies or inserts to defeat matching: case, spacing, separators and zero-width characters. */
export function normalizeLabel(text: string): string {
    return text.replace(/[\s\p{Cf}\u034f•·'’]/gu, '').toLowerCase();
}

/** Can be asked about a missing label. */
export type LabelSet = Set<string | undefined>;

export function createLabelSet(labels: string[]): LabelSet {
    return new Set(labels.map(normalizeLabel));
}

export interface TextLabel {
    /** Normalized, and never empty. */
    label: string;
    node: Node;
    parent: Element;
}

/** Yields the texts of `root` in document order, without the titles of icons. */
export function* readLabels(root: Element): Generator<TextLabel, undefined> {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        const label = normalizeLabel(node.nodeValue ?? '');
        const parent = node.parentElement;
        if (label !== '' && parent instanceof HTMLElement) {
            yield { label, node, parent };
        }
    }
}

export function readFirstLabel(root: Element): TextLabel | undefined {
    return readLabels(root).next().value;
}
