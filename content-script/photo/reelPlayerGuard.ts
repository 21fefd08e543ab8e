import { isFilterActive } from '../../src/filters/settings';
import { prepareSelector } from '../shared/rules/selectors';
import type { PhotoContext } from './context';
import { UNLISTED_URL_ROUTES } from './routes';
import { fillsViewport, findSnapScroller } from './viewer/reelDetection';

/** Blocks the Reels player by its layout when it plays at a URL that the rule file does not list as a reel. */
export function startReelPlayerGuard(context: PhotoContext): void {
    const { config, route, pageBlock, failures } = context;
    if (!isFilterActive(config.switches, 'hideShortVideo')) {
        return;
    }
    const reelItemSelector = prepareSelector(context, 'reel-item-selectors', config.rules.reelItemSelectors);

    function isReelPlayer(video: HTMLVideoElement): boolean {
        return fillsViewport(video) && Boolean(video.closest(reelItemSelector) ?? findSnapScroller(video));
    }

    function blockReelPlayer({ target }: Event): void {
        if (
            UNLISTED_URL_ROUTES.includes(route.current.name) &&
            target instanceof HTMLVideoElement &&
            isReelPlayer(target)
        ) {
            pageBlock.blockPage('hideShortVideo');
        }
    }

    addEventListener('play', failures.isolateCallback('reel-player-guard', blockReelPlayer), true);
}
