import { addCommandListener, postPageMessage } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import { findMedia } from '../shared/dom/media';
import { isShowingAd } from './adState';
import { addMediaListener } from './mediaEvents';
import { addPageChangeListener } from './pageChanges';

const WATCH_PATH = '/watch';

/** Returns a function that reads the playback time of a `/watch` page's video in seconds, and 0 on other pages. */
function createPlaybackTimeReader({ route }: PageContext): () => number {
    let timeBeforeAd = 0;
    addMediaListener('timeupdate', media => {
        if (location.pathname === WATCH_PATH && media.currentTime > 0 && !isShowingAd(media)) {
            timeBeforeAd = media.currentTime;
        }
    });
    addPageChangeListener(route, 'playback-time', () => {
        timeBeforeAd = 0;
    });
    return () => {
        const pageMedia = location.pathname === WATCH_PATH ? findMedia() : [];
        return pageMedia.some(isShowingAd) ? timeBeforeAd : Math.max(0, ...pageMedia.map(media => media.currentTime));
    };
}

/** Executes `reloadPage` and `sharePage`. */
export function startPageUrlCommands(context: PageContext): void {
    const readPlaybackTime = createPlaybackTimeReader(context);

    function getUrlWithPlaybackTime(): string {
        const url = new URL(location.href);
        const seconds = Math.floor(readPlaybackTime());
        if (seconds > 0) {
            url.searchParams.set('t', String(seconds));
        }
        return url.href;
    }

    addCommandListener('sharePage', () => postPageMessage({ type: 'share', url: getUrlWithPlaybackTime() }));
    addCommandListener('reloadPage', () => {
        // `location.replace` would load nothing for an unchanged URL with a hash.
        history.replaceState(history.state, '', getUrlWithPlaybackTime());
        location.reload();
    });
}
