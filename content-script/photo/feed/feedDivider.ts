import { setMark } from '../../shared/marks';
import { findAll } from '../../shared/selectors';
import { readLabels } from '../labels';
import { findOutermostWrapper, isBefore } from '../tree';
import { getPostCode } from './postCode';

const laterCodes = new Set<string | null>();
let divider: Node | undefined;

/**
 * Remembers the "You're all caught up" divider by `part`, and hides the "Suggested Posts" heading in `block`.
 * In an otherwise empty feed, `block` is the whole list, which outlives the divider.
 */
export function registerDivider(part: Node, block: Element): void {
    divider = part;
    const title = readLabels(block)[0]?.node ?? part;
    for (const heading of findAll('h3', block)) {
        if (!heading.contains(title)) {
            setMark(findOutermostWrapper(heading), 'hidden', 'divider');
        }
    }
}

/**
 * The posts after the divider are suggestions, though many carry no sign of it. The list unmounts the divider off
 * screen; a post is then known by its own code or by that of an earlier post.
 */
export function isAfterDivider(post: Element, postSelector: string): boolean {
    if (!divider) {
        return false;
    }
    const isLater = divider.isConnected
        ? isBefore(divider, post)
        : findAll(postSelector).some(other => !isBefore(post, other) && laterCodes.has(getPostCode(other)));
    if (isLater && getPostCode(post)) {
        laterCodes.add(getPostCode(post));
    }
    return isLater;
}
