import { isFilterActive } from '../../src/filters/settings';
import type { VideoContext } from './context';

const PLAYER_SHOWING_AD = '.ad-showing';

/** A longer stream can be the video itself with the ad stitched in, and seeking to its end would skip both. */
const MAX_AD_DURATION_SECONDS = 180;

function skipAd({ target }: Event): void {
    if (
        target instanceof HTMLVideoElement &&
        target.duration <= MAX_AD_DURATION_SECONDS &&
        target.currentTime < target.duration &&
        !target.paused &&
        target.closest(PLAYER_SHOWING_AD)
    ) {
        target.currentTime = target.duration;
    }
}

/** Seeks past an ad that pruning missed, as when the player read its response before a late injection. */
export function startAdSkipping({ config }: VideoContext): void {
    if (isFilterActive(config.switches, 'hideAds')) {
        window.addEventListener('timeupdate', skipAd, true);
    }
}
