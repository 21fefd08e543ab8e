import { setMark } from '../../shared/marks';
import { findAll } from '../../shared/selectors';
import { readLabels } from '../labels';
import { findOutermostWrapper, isBefore } from '../tree';
import { getPostCode } from './postCode';

const laterCodes = new Set<string | null>();
let divider: Element | undefined;

/** Remembers `block` as the "You're all caught up" divider, and hides the "Suggested Posts" heading below its title. */
export function registerDivider(block: Element): void {
    // In an otherwise empty feed `block` is the list itself, which outlives the divider.
    divider = readLabels(block)[0]?.node.parentElement ?? block;
    for (const heading of findAll('h3', block)) {
        if (!heading.contains(divider)) {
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
