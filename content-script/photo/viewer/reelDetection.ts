import { findAll } from '../../shared/selectors';
import { getAncestors } from '../tree';

export const COMPOSER_SELECTOR = ':is(input,textarea):read-write,[contenteditable]';

/** A reel links to its author or its audio. An enlarged video message links to nothing outside messages. */
const REEL_LINK_SELECTOR = 'a[href^="/"]:not([href^="/direct/"])';

export function findSnapScroller(video: Element): HTMLElement | undefined {
    return getAncestors(video).find(ancestor => /^(y|block|both)/.test(getComputedStyle(ancestor).scrollSnapType));
}

/** Uses the layout size, which an opening animation does not change. */
function coversViewport(element: HTMLElement, widthRatio: number, heightRatio: number): boolean {
    return element.offsetWidth >= innerWidth * widthRatio && element.offsetHeight >= innerHeight * heightRatio;
}

/** A vertical video spans the width in portrait, and the height in landscape. */
export function fillsViewport(element: HTMLElement): boolean {
    return coversViewport(element, 0.85, 0.5) || coversViewport(element, 0, 0.85);
}

function isFullScreenLayer(element: HTMLElement): boolean {
    return coversViewport(element, 0.9, 0.9) && /fixed|absolute/.test(getComputedStyle(element).position);
}

/** Returns the overlay in which a chat plays `video` as a reel, or undefined for an ordinary video message. */
export function findReelOverlay(video: HTMLElement, reelItemSelector: string): HTMLElement | undefined {
    // The overlay can have a reply field of its own; an ancestor with every field also holds the chat.
    const composers = findAll(COMPOSER_SELECTOR);
    const ancestors = getAncestors(video).filter(
        ancestor => composers.length === 0 || composers.some(composer => !ancestor.contains(composer)),
    );
    const layer = ancestors.findLast(isFullScreenLayer);
    const reelContainer = video.closest<HTMLElement>(reelItemSelector) ?? findSnapScroller(video);
    if (reelContainer) {
        return layer ?? (fillsViewport(reelContainer) ? ancestors.at(-1) : undefined);
    }
    return fillsViewport(video) && layer?.querySelector(`${REEL_LINK_SELECTOR},${reelItemSelector}`)
        ? layer
        : undefined;
}

/** Tells the player of a reel's or a post's page from the video messages of a chat that is still mounted. */
export function isPagePlayer(video: HTMLElement): boolean {
    return fillsViewport(video) || Boolean(video.closest('article') ?? findSnapScroller(video));
}

export function getVisibleHeight(element: Element): number {
    const { top, bottom } = element.getBoundingClientRect();
    return Math.min(bottom, innerHeight) - Math.max(top, 0);
}
