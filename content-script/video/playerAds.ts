import { isFilterActive } from '../../src/filters/settings';
import { isShowingAd } from '../shared/dom/adState';
import { addMediaListener } from '../shared/dom/media';
import { addPageChangeListener } from '../shared/navigation/pageChanges';
import type { RuleIdentity } from '../shared/rules/activeRules';
import type { VideoContext } from './context';
import type { VideoCatalog } from './videoCatalog';

const AD_PLAYBACK_CHECK: RuleIdentity = { id: 'ad-playback', settingKey: 'hideAds' };

/** `lengthSeconds` is rounded, so the video's own stream can be shorter than it by this much. */
const LENGTH_TOLERANCE_SECONDS = 1;
const MAX_SKIPPED_SECONDS_WITHOUT_LENGTH = 30;
const MIN_AD_DURATION_SECONDS = 5;
const MAX_AD_DURATION_SECONDS = 180;
/** About 2.5 seconds of playback: `timeupdate` fires every 250 ms, and at most twice in an ad that is skipped. */
const CONCLUSIVE_TIME_UPDATE_COUNT = 10;
/** Plays a card's video inline, so its duration says nothing about the page's video. */
const PREVIEW_SELECTOR = 'ytm-video-preview';

/** False for a stream that may hold the video, with or without an ad stitched in. */
function isSeparateStream({ duration }: HTMLMediaElement, lengthSeconds: number | null): boolean {
    return lengthSeconds === null
        ? duration <= MAX_SKIPPED_SECONDS_WITHOUT_LENGTH
        : duration < lengthSeconds - LENGTH_TOLERANCE_SECONDS;
}

/** Identifies an ad without the player's class. It is reported, but never skipped on this evidence alone. */
function hasAdDuration(media: HTMLMediaElement, lengthSeconds: number | null): boolean {
    const isInAdRange = media.duration >= MIN_AD_DURATION_SECONDS && media.duration <= MAX_AD_DURATION_SECONDS;
    return isInAdRange && lengthSeconds !== null && isSeparateStream(media, lengthSeconds);
}

/** Returns a function that records one `timeupdate`. A failure lasts until another page's video plays without an ad. */
function createAdPlaybackCheck({ route, failures }: VideoContext): (isAd: boolean) => void {
    let adUpdateCount = 0;
    let videoUpdateCount = 0;
    let hasFailed = false;

    addPageChangeListener(route, 'ad-playback-route', () => {
        adUpdateCount = 0;
        videoUpdateCount = 0;
        hasFailed = false;
    });
    return isAd => {
        adUpdateCount = isAd ? adUpdateCount + 1 : 0;
        videoUpdateCount = isAd ? 0 : videoUpdateCount + 1;
        hasFailed ||= adUpdateCount >= CONCLUSIVE_TIME_UPDATE_COUNT;
        if (hasFailed || (videoUpdateCount === CONCLUSIVE_TIME_UPDATE_COUNT && route.current.name === 'watch')) {
            failures.setRuleFailure(AD_PLAYBACK_CHECK, 'leak', hasFailed);
        }
    };
}

/** Seeks past an ad that pruning missed, and reports one that keeps playing. */
export function startAdSkipping(context: VideoContext, catalog: VideoCatalog): void {
    if (!isFilterActive(context.config.switches, 'hideAds')) {
        return;
    }
    const recordTimeUpdate = createAdPlaybackCheck(context);
    /** The latest stream that was not an ad. It can play on while the route already has the next video's length. */
    let videoStreamUrl: string | null = null;

    addMediaListener('timeupdate', media => {
        if (media.paused || media.currentTime >= media.duration || media.closest(PREVIEW_SELECTOR)) {
            return;
        }
        const lengthSeconds = catalog.getLengthSeconds(context.route.current.id);
        const hasAdClass = isShowingAd(media);
        const isAd = hasAdClass || (media.currentSrc !== videoStreamUrl && hasAdDuration(media, lengthSeconds));
        recordTimeUpdate(isAd);
        if (!isAd) {
            videoStreamUrl = media.currentSrc;
        } else if (hasAdClass && isSeparateStream(media, lengthSeconds)) {
            media.currentTime = media.duration;
        }
    });
}
