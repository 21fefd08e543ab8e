import { isFilterActive } from '../../src/filters/settings';
import { prepareSelector } from '../shared/rules/selectors';
import type { VideoContext } from './context';

/** Blocks the Shorts player by its markup when it plays on the route `other`. */
export function startShortsPlayerGuard(context: VideoContext): void {
    const { config, route, pageBlock } = context;
    if (!isFilterActive(config.switches, 'hideShortVideo')) {
        return;
    }
    const playerSelector = prepareSelector(context, 'shorts-player-selectors', config.rules.elements.shortsPlayer);

    function blockShortsPlayer({ target }: Event): void {
        const isUnknownRoute = route.current.name === 'other';
        if (isUnknownRoute && target instanceof Element && target.closest(playerSelector)?.checkVisibility()) {
            pageBlock.blockPage('hideShortVideo');
        }
    }

    window.addEventListener('play', blockShortsPlayer, true);
}
