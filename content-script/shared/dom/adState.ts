const PLAYER_SHOWING_AD_SELECTOR = '.ad-showing,.ad-interrupting';

/** YouTube plays an ad in the video's own element, so only the player's class tells them apart. */
export function isShowingAd(media: HTMLMediaElement): boolean {
    return media.closest(PLAYER_SHOWING_AD_SELECTOR) !== null;
}
