import { isFilterActive } from '../../src/filters/settings';
import { addMediaListener } from '../shared/dom/media';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';
import type { VideoRouteName } from './routes';

/** A new path is `other`, or `channel` if it has one segment. */
const ROUTES_OF_NEW_PATHS: VideoRouteName[] = ['other', 'channel'];

/** Blocks the Shorts player by its markup when it plays at a path that the rules do not list. */
export function startShortsPlayerGuard(context: VideoContext): void {
    const { config, route, pageBlock } = context;
    if (!isFilterActive(config.switches, 'hideShortVideo')) {
        return;
    }
    const playerSelector = prepareSelector(context, 'shorts-player-selectors', config.rules.elements.shortsPlayer);

    function blockShortsPlayer(media: HTMLMediaElement): void {
        const isUnknownRoute = ROUTES_OF_NEW_PATHS.includes(route.current.name);
        if (isUnknownRoute && media.closest(playerSelector)?.checkVisibility()) {
            pageBlock.blockPage('hideShortVideo');
        }
    }

    addMediaListener('play', blockShortsPlayer);
}
