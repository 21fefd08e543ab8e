import { createElementObserver } from '../shared/dom/elementObserver';
import type { PhotoContext } from './context';

/** A link to the messages, or the inbox's list of chats. */
const SIGNED_IN_SELECTOR = 'a[href^="/direct/"],[data-pagelet^=IGD]';
const SIGNED_OUT_SELECTOR = 'a[href*="/accounts/login"],input[type=password]';

/** Sets `isSignedIn` once the page shows messages navigation and no way to sign in. */
export function startSignInStatus(context: PhotoContext): void {
    const { route, state } = context;
    const setObserving = createElementObserver(context, {
        id: 'sign-in-status',
        selector: SIGNED_IN_SELECTOR,
        onElement(): void {
            if (route.current.name !== 'signIn' && !document.querySelector(SIGNED_OUT_SELECTOR)) {
                state.update({ isSignedIn: true });
                setObserving(false);
            }
        },
    });

    // While the document is being parsed, its sign-in link can still follow.
    if (document.readyState === 'loading') {
        document.addEventListener('DOMContentLoaded', () => setObserving(true));
    } else {
        setObserving(true);
    }
}
