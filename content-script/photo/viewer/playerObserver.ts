import { createElementObserver } from '../../shared/dom/elementObserver';
import type { PhotoContext } from '../context';
import { fillsViewport, isPagePlayer } from './reelDetection';

/**
 * Returns a function that turns the observer on or off. It calls `onChange` with the displayed videos that can be a
 * reel, before the frame in which one appears, resizes or goes. A video message is examined once and not passed on.
 */
export function createPlayerObserver(
    context: PhotoContext,
    reelItemSelector: string,
    onChange: (videos: HTMLVideoElement[]) => void,
): (isEnabled: boolean) => void {
    const players = new Set<HTMLVideoElement>();

    const reportPlayers = context.failures.isolateCallback('message-viewer', () => {
        const videos = [...players].filter(video => video.checkVisibility());
        // A player mounts its scroller and its links in stages. Without one, typing and new messages cost nothing.
        if (videos.some(fillsViewport)) {
            nodeObserver.observe(document, { childList: true, subtree: true });
        } else {
            nodeObserver.disconnect();
        }
        onChange(videos);
    });
    const nodeObserver = new MutationObserver(reportPlayers);

    // Runs after layout, so measuring forces none. A video that is hidden or removed is resized to zero.
    const sizeObserver = new ResizeObserver(entries => {
        for (const video of entries.map(entry => entry.target as HTMLVideoElement)) {
            if (video.isConnected && (video.closest(reelItemSelector) || isPagePlayer(video))) {
                players.add(video);
            } else {
                players.delete(video);
            }
        }
        reportPlayers();
    });

    const setObservingVideos = createElementObserver(context, {
        id: 'message-videos',
        selector: 'video',
        onElement(video): void {
            // Observing anew also reports a video that has moved into a player without a change of size.
            sizeObserver.unobserve(video);
            sizeObserver.observe(video);
        },
    });

    return isEnabled => {
        if (!isEnabled) {
            sizeObserver.disconnect();
            players.clear();
        }
        setObservingVideos(isEnabled);
        reportPlayers();
    };
}
