import { getFrameState, postToParent, updateFrameState } from './parent';

interface NavigateEvent extends Event {
    navigationType: 'push' | 'replace' | 'reload' | 'traverse';
    destination: { url: string };
}

/** The part of the Navigation API used here, which TypeScript's DOM library lacks. */
declare const navigation: {
    addEventListener(type: 'navigate', listener: (event: NavigateEvent) => void): void;
    addEventListener(type: 'currententrychange', listener: () => void): void;
};

function reportHistory(): void {
    postToParent({ type: 'historyChange', url: location.href, backEntries: getFrameState().backEntries });
}

function saveCurrentEntry(): void {
    updateFrameState({ backEntries: [...getFrameState().backEntries, { url: location.href, state: history.state }] });
}

/**
 * All iframes of a tab share one session history, so Back in one would move another.
 * The frame therefore only replaces its native entry, and keeps its own list of earlier ones.
 */
export function isolateHistory(): void {
    const replaceState = history.replaceState.bind(history);

    function goBack(stepCount: number): void {
        const { backEntries } = getFrameState();
        const [entry] = stepCount <= backEntries.length ? backEntries.splice(backEntries.length - stepCount) : [];
        if (entry) {
            updateFrameState({ backEntries });
            replaceState(entry.state, '', entry.url);
            window.dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
        }
    }

    History.prototype.pushState = (state, title, url) => {
        saveCurrentEntry();
        replaceState(state, title, url);
    };
    History.prototype.go = (delta = 0) => setTimeout(() => goBack(-delta));
    History.prototype.back = () => history.go(-1);
    Object.defineProperty(History.prototype, 'length', { get: () => getFrameState().backEntries.length + 1 });
    navigation.addEventListener('currententrychange', reportHistory);
    reportHistory();
}

function handleNavigate(event: NavigateEvent): void {
    const { url } = event.destination;
    if (new URL(url).origin !== location.origin) {
        event.preventDefault();
        postToParent({ type: 'navigationRequest', url });
    } else if (event.navigationType === 'push') {
        event.preventDefault();
        saveCurrentEntry();
        setTimeout(() => location.replace(url));
    }
}

/** New windows and app schemes cause no `navigate` event. */
function handleClick(event: MouseEvent): void {
    const link = event.target instanceof Element ? event.target.closest<HTMLAnchorElement>('a[href]') : null;
    if (link && !event.defaultPrevented && (link.target === '_blank' || link.origin !== location.origin)) {
        event.preventDefault();
        postToParent({ type: link.target === '_blank' ? 'openWindow' : 'navigationRequest', url: link.href });
    }
}

/** Cancels every navigation that leaves the origin, and lets the app decide on it. */
export function interceptNavigation(): void {
    navigation.addEventListener('navigate', handleNavigate);
    window.addEventListener('click', handleClick);
}
