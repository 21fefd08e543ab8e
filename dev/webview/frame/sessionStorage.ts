/** Each WebView has its own `sessionStorage`, but iframes of one origin share theirs. */
export function isolateSessionStorage(frameId: string): void {
    const sharedStorage = window.sessionStorage;
    const frameStorage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> = {
        getItem: key => sharedStorage.getItem(`${frameId}:${key}`),
        setItem: (key, value) => sharedStorage.setItem(`${frameId}:${key}`, value),
        removeItem: key => sharedStorage.removeItem(`${frameId}:${key}`),
    };
    Object.defineProperty(window, 'sessionStorage', { value: frameStorage });
}
