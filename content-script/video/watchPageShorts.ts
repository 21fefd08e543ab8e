import { postPageMessage } from '../shared/context/bridge';
import type { VideoContext } from './context';
import { decideVideoRoute } from './routes';
import type { VideoCatalog } from './videoCatalog';

/** Posts `shortVideoDetected` once per visit to a Short's `/watch` page, and blocks the page as the Short's own URL. */
export function startWatchPageShortGuard({ config, route, pageBlock }: VideoContext, catalog: VideoCatalog): void {
    if (config.isSingleVideoViewer) {
        return;
    }
    let reportedVideoId: string | null = null;

    function checkCurrentVideo(): void {
        const { name, id, url } = route.current;
        const shortId = name === 'watch' && catalog.isShort(id) ? id : null;
        if (shortId !== null && shortId !== reportedVideoId) {
            postPageMessage({ type: 'shortVideoDetected', videoId: shortId });
            const decision = decideVideoRoute(url, config, catalog.isShort);
            if (decision.action === 'block') {
                pageBlock.blockPage(decision.settingKey);
            }
        }
        reportedVideoId = shortId;
    }

    route.subscribe('watch-page-short-route', checkCurrentVideo);
    catalog.addListener('watch-page-short-response', checkCurrentVideo);
}
