import { addCommandListener } from '../../shared/context/bridge';

/**
 * Returns a function that tells whether the user can see the page, and calls `onChange` when that may have changed.
 * The app sends `suspendMedia` when it covers a tab, which does not always change `visibilityState`.
 */
export function observeTabVisibility(onChange: () => void): () => boolean {
    let isSuspended = false;

    function setSuspended(shouldSuspend: boolean): void {
        isSuspended = shouldSuspend;
        onChange();
    }

    addCommandListener('suspendMedia', () => setSuspended(true));
    addCommandListener('resumeMedia', () => setSuspended(false));
    addCommandListener('resumePlayback', () => setSuspended(false));
    document.addEventListener('visibilitychange', onChange);
    return () => !isSuspended && document.visibilityState === 'visible';
}
