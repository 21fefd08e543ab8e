import { setMark } from '../../shared/dom/marks';
import { findAll, findOutermostWrapper, isBefore } from '../../shared/dom/tree';
import { readLabels } from '../labels';
import { getPostCode } from './postCode';

export const DIVIDER_RULE_ID = 'divider';

/** The "You're all caught up" divider. The posts after it are suggestions, though many have no label. */
export interface FeedDivider {
    /** Locates the divider by `part`, because `block` is the whole list in an otherwise empty feed. */
    register(part: Node, block: Element): void;
    isBeforePost(post: Element, code: string | null): boolean;
}

/** Hides each heading of `block` but its first text, such as "Suggested Posts". */
function hideSuggestionsHeading(part: Node, block: Element): void {
    const title = readLabels(block)[0]?.node ?? part;
    for (const heading of findAll('h3', block)) {
        if (!heading.contains(title)) {
            setMark(findOutermostWrapper(heading), 'hidden', DIVIDER_RULE_ID);
        }
    }
}

export function createFeedDivider(postSelector: string): FeedDivider {
    const laterCodes = new Set<string>();
    let divider: Node | undefined;
    /** Replaces `divider` once the virtualised list has unmounted it. */
    let firstLaterPost: Element | undefined;

    function isKnownLaterPost(post: Element): boolean {
        const code = getPostCode(post);
        return post.isConnected && code !== null && laterCodes.has(code);
    }

    /** Searches the posts only when `firstLaterPost` has been unmounted or reused. */
    function findBoundary(): Node | undefined {
        if (divider?.isConnected) {
            return divider;
        }
        if (firstLaterPost && !isKnownLaterPost(firstLaterPost)) {
            firstLaterPost = findAll(postSelector).find(isKnownLaterPost);
        }
        return firstLaterPost;
    }

    function isLaterPost(post: Element, code: string | null): boolean {
        if (!divider?.isConnected && code !== null && laterCodes.has(code)) {
            return true;
        }
        const boundary = findBoundary();
        return boundary !== undefined && isBefore(boundary, post);
    }

    return {
        register(part, block): void {
            divider = part;
            hideSuggestionsHeading(part, block);
        },
        isBeforePost(post, code): boolean {
            const isLater = isLaterPost(post, code);
            if (isLater && code !== null) {
                laterCodes.add(code);
                firstLaterPost ??= post;
            }
            return isLater;
        },
    };
}
