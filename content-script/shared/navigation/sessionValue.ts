export interface SessionValue<Value> {
    current: Value;
}

function readStoredValue<Value>(storageKey: string): Value | null {
    try {
        return JSON.parse(sessionStorage.getItem(storageKey) ?? 'null');
    } catch {
        return null;
    }
}

/**
 * Returns a value that passes to the WebView's next document. It is read from `sessionStorage` now and written on
 * `pagehide`, so the site can clear the storage in between.
 */
export function createSessionValue<Value>(name: string, initialValue: Value): SessionValue<Value> {
    const storageKey = `plainfeed:${name}`;
    const value = { current: readStoredValue<Value>(storageKey) ?? initialValue };
    addEventListener('pagehide', () => {
        try {
            sessionStorage.setItem(storageKey, JSON.stringify(value.current));
        } catch {
            // The site has filled the storage quota, so the next document starts from `initialValue`.
        }
    });
    return value;
}
