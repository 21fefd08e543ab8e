import { FEED_ROUTES } from '../../../src/filters/photoRoutes';
import { isFilterActive } from '../../../src/filters/settings';
import { createElementObserver } from '../../shared/elementObserver';
import { showNotice } from '../../shared/notice';
import { addRouteListener } from '../../shared/routeEvents';
import { prepareSelector } from '../../shared/selectors';
import type { PhotoConfig } from '../config';

/**
 * Says why Home is empty, once there is a feed to hide: the logged-out landing page has the same URL.
 * The feed loader removes any notice on a change of route.
 */
export function startHiddenFeedNotice({ rules, switches, text }: PhotoConfig): void {
    if (!isFilterActive(switches, 'hideHomeFeed')) {
        return;
    }
    const feedRules = rules.styleRules.filter(rule => rule.settingKey === 'hideHomeFeed');
    const setObserving = createElementObserver({
        selector: prepareSelector(feedRules.flatMap(rule => rule.selectors)),
        onElement(): void {
            setObserving(false);
            showNotice({ text: text.photo.homeHidden });
        },
    });
    addRouteListener(({ route }) => setObserving(FEED_ROUTES.includes(route.name)));
}
