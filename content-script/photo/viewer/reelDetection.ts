import { findAll, getAncestors } from '../../shared/dom/tree';

/** A text field or `contenteditable` content. */
export const COMPOSER_SELECTOR = ':read-write';

/** A reel links to its author or its audio. An enlarged video message links to nothing outside messages. */
const REEL_LINK_SELECTOR = 'a[href^="/"]:not([href^="/direct/"])';

interface SizeRatio {
    width: number;
    height: number;
}

// Minimum sizes, as shares of the viewport.
const PORTRAIT_PLAYER_SIZE: SizeRatio = { width: 0.85, height: 0.5 };
const LANDSCAPE_PLAYER_SIZE: SizeRatio = { width: 0, height: 0.85 };
const FULL_SCREEN_LAYER_SIZE: SizeRatio = { width: 0.9, height: 0.9 };

export function findSnapScroller(video: Element): HTMLElement | undefined {
    return getAncestors(video).find(ancestor => /^(y|block|both)/.test(getComputedStyle(ancestor).scrollSnapType));
}

/** Uses the layout size, which an opening animation does not change. */
function coversViewport(element: HTMLElement, { width, height }: SizeRatio): boolean {
    return element.offsetWidth >= innerWidth * width && element.offsetHeight >= innerHeight * height;
}

/** A vertical video spans the width in portrait, and the height in landscape. */
export function fillsViewport(element: HTMLElement): boolean {
    return coversViewport(element, PORTRAIT_PLAYER_SIZE) || coversViewport(element, LANDSCAPE_PLAYER_SIZE);
}

function isFullScreenLayer(element: HTMLElement): boolean {
    return coversViewport(element, FULL_SCREEN_LAYER_SIZE) && /fixed|absolute/.test(getComputedStyle(element).position);
}

function isMessageList(element: Element): boolean {
    const { flexDirection, overflowY } = getComputedStyle(element);
    return flexDirection === 'column-reverse' && /auto|scroll/.test(overflowY);
}

/**
 * Returns the ancestors of `video` that do not hold the chat. The chat is known by the message list below the overlay,
 * or else by the page's fields taken together, because the overlay can have a reply field of its own.
 */
function getOverlayCandidates(video: Element): HTMLElement[] {
    const messageList = document
        .elementsFromPoint(innerWidth / 2, innerHeight / 2)
        .findLast(element => isMessageList(element) && !element.contains(video));
    const chatParts = messageList ? [messageList] : findAll(COMPOSER_SELECTOR);
    return getAncestors(video).filter(
        ancestor => chatParts.length === 0 || chatParts.some(part => !ancestor.contains(part)),
    );
}

/** Returns the overlay in which a chat plays `video` as a reel, or undefined for an ordinary video message. */
export function findReelOverlay(video: HTMLElement, reelItemSelector: string): HTMLElement | undefined {
    const reelItem = video.closest<HTMLElement>(reelItemSelector);
    const reelContainer = reelItem ?? findSnapScroller(video);
    const isLarge = fillsViewport(reelItem ?? video);
    const candidates = reelContainer || isLarge ? getOverlayCandidates(video) : [];
    const layer = candidates.findLast(isFullScreenLayer);
    if (reelContainer) {
        return layer ?? (isLarge ? candidates.at(-1) : undefined);
    }
    return layer?.querySelector(`${REEL_LINK_SELECTOR},${reelItemSelector}`) ? layer : undefined;
}

/** Tells the player of a reel's or a post's page from the video messages of a chat that is still mounted. */
export function isPagePlayer(video: HTMLElement): boolean {
    return fillsViewport(video) || Boolean(video.closest('article') ?? findSnapScroller(video));
}

/** Measures against the scroller if there is one, because it moves with an overlay that slides in. */
export function getVisibleHeight(video: Element): number {
    const { top, bottom } = video.getBoundingClientRect();
    const bounds = findSnapScroller(video)?.getBoundingClientRect() ?? { top: 0, bottom: innerHeight };
    return Math.min(bottom, bounds.bottom) - Math.max(top, bounds.top);
}
