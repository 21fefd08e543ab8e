import { findAll, findHighestAncestor } from '../../shared/dom/tree';
import { normalizeLabel, readLabels, type TextLabel } from '../labels';

/** The media and the action bar. An avatar is an image too, but the direct child of a link. */
const ROW_END_SELECTOR = 'video,section,img:not([role=link]>*)';
/** Profile, location and audio names are chosen by users, so one of them can read like a label. */
const NAME_LINK_PATTERN = /^\/(explore|reels)\//;
/** "Follow" is a short word in every language; "and 2 others" is not. */
const FOLLOW_LABEL_PATTERN = /^[\p{L}\p{M}]{2,12}$/u;

export function isUserChosenName({ label, node }: TextLabel): boolean {
    const path = node.parentElement?.closest('a')?.pathname ?? '';
    return NAME_LINK_PATTERN.test(path) || normalizeLabel(path) === `/${label}/`;
}

/** Yields each match of `ROW_END_SELECTOR`. The first usually suffices, and costs no search of the whole post. */
function* findRowEnds(post: Element): Generator<Element> {
    const firstMatch = post.querySelector(ROW_END_SELECTOR);
    if (firstMatch) {
        yield firstMatch;
        yield* findAll(ROW_END_SELECTOR, post).slice(1);
    }
}

/** Returns the texts above a post's media. The caption and the comments come later, so they are never matched. */
export function readAuthorRow(post: Element): TextLabel[] {
    for (const rowEnd of findRowEnds(post)) {
        const row = readLabels(post, rowEnd);
        if (row.length > 0) {
            return row;
        }
    }
    // Without media or an action bar, the row is the largest element around the first text that lacks the last text.
    const labels = readLabels(post);
    const lastNode = labels.at(-1)?.node ?? null;
    const authorName = labels[0]?.node.parentElement;
    return authorName ? readLabels(findHighestAncestor(authorName, parent => !parent.contains(lastNode))) : [];
}

export function isButtonLabel({ node }: TextLabel): boolean {
    return Boolean(node.parentElement?.closest('button,[role=button]'));
}

export function hasLabel(row: TextLabel[], labels: Set<string>): boolean {
    return row.some(text => labels.has(text.label) && !isUserChosenName(text));
}

/** Recognises the Follow button in any language: a `div` button with bare text, after the author's name. */
export function hasFollowButton(post: Element, row: TextLabel[], neutralLabels: Set<string>): boolean {
    const hasTextButton = row
        .slice(1)
        .some(
            ({ label, node }) =>
                FOLLOW_LABEL_PATTERN.test(label) &&
                !neutralLabels.has(label) &&
                node.parentElement?.matches('div[role=button]:not(:has(*))'),
        );
    // The logged-out landing page is an article with a "Log in" button, but with no timestamp or action bar.
    return hasTextButton && post.matches(':has(time,section)');
}
