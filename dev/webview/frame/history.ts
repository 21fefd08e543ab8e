import { navigation } from './navigationApi';
import { getFrameState, postToParent, updateFrameState } from './parent';

const replaceNativeEntry = history.replaceState.bind(history);

function reportHistory(): void {
    postToParent({ type: 'historyChange', url: location.href, backEntries: getFrameState().backEntries });
}

export function saveCurrentEntry(): void {
    updateFrameState({ backEntries: [...getFrameState().backEntries, { url: location.href, state: history.state }] });
}

function listEntries(): { key: string; index: number; url: string }[] {
    const urls = [...getFrameState().backEntries.map(entry => entry.url), location.href];
    return urls.map((url, index) => ({ key: String(index), index, url }));
}

/** Never loads a document: the fixture sites render any of their URLs on `popstate`. There is no way forward. */
async function goToEntry(index: number): Promise<void> {
    await new Promise(resolve => setTimeout(resolve));
    const { backEntries } = getFrameState();
    const entry = backEntries[index];
    if (entry) {
        updateFrameState({ backEntries: backEntries.slice(0, index) });
        replaceNativeEntry(entry.state, '', entry.url);
        window.dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
    }
}

/**
 * All iframes of a tab share one session history, so Back in one would move another.
 * The frame therefore only replaces its native entry, and keeps its own list of earlier ones.
 */
export function isolateHistory(): void {
    History.prototype.pushState = (state, title, url) => {
        const { backEntries } = getFrameState();
        const targetUrl = new URL(url ?? location.href, location.href).href;
        saveCurrentEntry();
        replaceNativeEntry(state, title, url);
        // A `navigate` listener has cancelled the change.
        if (location.href !== targetUrl) {
            updateFrameState({ backEntries });
        }
    };
    History.prototype.go = (delta = 0) => void goToEntry(history.length - 1 + delta);
    History.prototype.back = () => history.go(-1);
    Object.defineProperty(History.prototype, 'length', { get: () => listEntries().length });
    Object.defineProperties(navigation, {
        entries: { value: listEntries },
        currentEntry: { get: () => listEntries().at(-1) },
        traverseTo: { value: (key: string) => ({ committed: goToEntry(Number(key)) }) },
    });
    navigation.addEventListener('currententrychange', reportHistory);
    reportHistory();
}
