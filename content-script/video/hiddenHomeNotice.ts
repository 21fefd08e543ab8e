import { isFilterActive } from '../../src/filters/settings';
import { createNotice } from '../shared/dom/notice';
import type { VideoContext } from './context';
import { SEARCH_HASH } from './routes';

/** Explains the empty Home of `hideHomeFeed`, except while the notice would cover the search suggestions. */
export function startHiddenHomeNotice({ config, route }: VideoContext): void {
    if (!isFilterActive(config.switches, 'hideHomeFeed')) {
        return;
    }
    const notice = createNotice();

    function updateNotice(): void {
        if (route.current.name === 'home' && route.current.url.hash !== SEARCH_HASH && document.body) {
            notice.show({ text: config.text.video.homeHidden });
        } else {
            notice.hide();
        }
    }

    document.addEventListener('DOMContentLoaded', updateNotice);
    route.subscribe('hidden-home-notice', updateNotice);
}
