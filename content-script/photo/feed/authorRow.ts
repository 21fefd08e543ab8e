import { type LabelSet, normalizeLabel, readLabels, type TextLabel } from '../labels';
import { climbWhile, isBefore } from '../tree';

/** The media and the action bar. An avatar is an image too, but the direct child of a link. */
const ROW_END_SELECTOR = 'video,section,img:not([role=link]>*)';
/** Profile, location and audio names are chosen by users, so one of them can read like a label. */
const NAME_LINK_PATTERN = /^\/(explore|reels)\//;
/** "Follow" is a short word in every language; "and 2 others" is not. */
const FOLLOW_LABEL_PATTERN = /^[\p{L}\p{M}]{2,12}$/u;

/** Returns the first element after the author row, whose first text is `first`. */
function findRowEnd(post: Element, first: TextLabel): Element | null {
    for (const element of post.querySelectorAll(ROW_END_SELECTOR)) {
        if (isBefore(first.node, element)) {
            return element;
        }
    }
    return climbWhile(first.parent, parent => parent.textContent.length < post.textContent.length).nextElementSibling;
}

function isUserChosenName({ label, parent }: TextLabel): boolean {
    const path = parent.closest('a')?.pathname ?? '';
    return NAME_LINK_PATTERN.test(path) || normalizeLabel(path) === `/${label}/`;
}

/** Returns the texts above a post's media. The caption and the comments come later, so they are never read. */
export function readAuthorRow(post: Element): TextLabel[] {
    const row: TextLabel[] = [];
    let rowEnd: Element | null = null;
    for (const text of readLabels(post)) {
        if (row.length === 0) {
            rowEnd = findRowEnd(post, text);
        } else if (rowEnd && isBefore(rowEnd, text.node)) {
            break;
        }
        row.push(text);
    }
    return row;
}

export function hasLabel(row: TextLabel[], labels: LabelSet): boolean {
    return row.some(text => labels.has(text.label) && !isUserChosenName(text));
}

/** Recognises the Follow button in any language: it is the row's only `div` button that holds bare text. */
export function hasFollowButton(row: TextLabel[], neutralLabels: LabelSet): boolean {
    return row.some(
        ({ label, parent }) =>
            parent.matches('div[role=button]') &&
            parent.childElementCount === 0 &&
            FOLLOW_LABEL_PATTERN.test(label) &&
            !neutralLabels.has(label),
    );
}
