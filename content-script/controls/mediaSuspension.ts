import { addCommandListener } from '../shared/context/bridge';
import { pauseMedia, preventPlayback } from '../shared/dom/media';

/** Keeps all media paused between the `suspendMedia` and `resumeMedia` commands. */
export function startMediaSuspension(): void {
    let isSuspended = false;
    addCommandListener('suspendMedia', () => {
        isSuspended = true;
        pauseMedia();
    });
    addCommandListener('resumeMedia', () => {
        isSuspended = false;
    });
    preventPlayback(() => isSuspended);
}
