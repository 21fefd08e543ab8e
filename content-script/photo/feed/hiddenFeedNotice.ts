import { isFilterActive } from '../../../src/filters/settings';
import { createElementObserver } from '../../shared/dom/elementObserver';
import { createNotice } from '../../shared/dom/notice';
import { joinSelectors, prepareRules } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import { FEED_ROUTES } from '../routes';

/** Explains the empty Home of `hideHomeFeed` once a rule matches, because the signed-out page has the same URL. */
export function startHiddenFeedNotice(context: PhotoContext): void {
    const { rules, switches, text } = context.config;
    if (!isFilterActive(switches, 'hideHomeFeed')) {
        return;
    }
    const feedRules = rules.styleRules.filter(rule => rule.settingKey === 'hideHomeFeed');
    const notice = createNotice();
    const setObserving = createElementObserver(context, {
        id: 'hidden-feed-notice',
        selector: joinSelectors(prepareRules(context, feedRules).flatMap(rule => rule.selectors)),
        onElement(): void {
            setObserving(false);
            notice.show({ text: text.photo.homeHidden });
        },
    });
    context.route.subscribe('hidden-feed-notice-route', route => {
        notice.hide();
        setObserving(FEED_ROUTES.includes(route.name));
    });
}
