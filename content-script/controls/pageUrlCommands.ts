import { addCommandListener, postPageMessage } from '../shared/context/bridge';
import type { PageContext } from '../shared/context/pageContext';
import { isShowingAd } from '../shared/dom/adState';
import { addMediaListener, findMedia } from '../shared/dom/media';
import { addPageChangeListener } from '../shared/navigation/pageChanges';

/**
 * Returns a function that reads the second at which a `watch` route's video continues, which is 0 after its end. It
 * returns null before the video has started, and on other routes.
 */
function createResumeTimeReader({ route }: PageContext): () => number | null {
    let timeBeforeAd: number | null = null;

    function isWatchPage(): boolean {
        return route.current.name === 'watch' && route.current.id !== null;
    }

    addMediaListener('timeupdate', media => {
        if (isWatchPage() && media.currentTime > 0 && !isShowingAd(media)) {
            timeBeforeAd = media.currentTime;
        }
    });
    addPageChangeListener(route, 'playback-time', () => {
        timeBeforeAd = null;
    });
    return () => {
        const pageMedia = isWatchPage() ? findMedia() : [];
        if (pageMedia.some(isShowingAd)) {
            return timeBeforeAd;
        }
        const video = pageMedia.find(media => media.currentTime > 0);
        return video?.ended ? 0 : (video?.currentTime ?? null);
    };
}

/** Executes `reloadPage` and `sharePage`. */
export function startPageUrlCommands(context: PageContext): void {
    const readResumeTime = createResumeTimeReader(context);

    function getUrlWithPlaybackTime(): string {
        const url = new URL(location.href);
        const seconds = readResumeTime();
        if (seconds !== null && seconds >= 1) {
            url.searchParams.set('t', String(Math.floor(seconds)));
        } else if (seconds !== null) {
            url.searchParams.delete('t');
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
