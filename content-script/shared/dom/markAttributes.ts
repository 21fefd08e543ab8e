/** The attributes that the content script puts on filtered elements. The value is the id of the rule. */
export const MARK_ATTRIBUTES = {
    /** The element takes no space. */
    hidden: 'data-plainfeed-hidden',
    /** The element keeps its size, which a virtualised list needs, and says that it is hidden. */
    masked: 'data-plainfeed-masked',
} as const;

export type MarkKind = keyof typeof MARK_ATTRIBUTES;
