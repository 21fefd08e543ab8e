/** The space that a value reserves in the storage quota. */
const RESERVED_LENGTH = 512;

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

function writeStoredValue(storageKey: string, value: unknown): void {
    try {
        sessionStorage.setItem(storageKey, JSON.stringify(value).padEnd(RESERVED_LENGTH));
    } catch {
        // The quota is used up, so the next document starts from its initial value.
    }
}

/**
 * Returns a value that passes to the WebView's next document through `sessionStorage`. It is written now, so the site
 * can fill the storage afterwards, and again on `pagehide`, so the site can clear it.
 */
export function createSessionValue<Value>(name: string, initialValue: Value): SessionValue<Value> {
    const storageKey = `plainfeed:${name}`;
    const value = { current: readStoredValue<Value>(storageKey) ?? initialValue };
    writeStoredValue(storageKey, value.current);
    addEventListener('pagehide', () => writeStoredValue(storageKey, value.current));
    return value;
}
