import { isFilterActive } from '../../src/filters/settings';
import { blockPage } from '../shared/pageBlock';
import { addRouteListener } from '../shared/routeEvents';
import { prepareSelector } from '../shared/selectors';
import type { VideoConfig } from './config';

/** Blocks the Shorts player by its markup when it plays at a URL that no route names. */
export function startShortsPlayerGuard({ rules, switches }: VideoConfig): void {
    if (!isFilterActive(switches, 'hideShortVideo')) {
        return;
    }
    const playerSelector = prepareSelector(rules.elements.shortsPlayer);
    let isUnknownRoute = false;

    function blockShortsPlayer({ target }: Event): void {
        if (isUnknownRoute && target instanceof Element && target.closest(playerSelector)?.checkVisibility()) {
            blockPage('hideShortVideo');
        }
    }

    addRouteListener(({ route }) => {
        isUnknownRoute = route.name === 'other';
    });
    window.addEventListener('play', blockShortsPlayer, true);
}
