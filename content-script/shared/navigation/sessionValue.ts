/** The space that a value reserves in the storage quota. */
const RESERVED_LENGTH = 512;

export interface SessionValue<Value> {
    current: Value;
    /** True if the storage had no room for the value, so the previous document may have lost its own. */
    readonly isStorageFull: boolean;
}

function readStoredValue<Value>(storageKey: string): Value | null {
    try {
        return JSON.parse(sessionStorage.getItem(storageKey) ?? 'null');
    } catch {
        return null;
    }
}

/** Returns false if the quota is used up. The next document then starts from its initial value. */
function writeStoredValue(storageKey: string, value: unknown): boolean {
    try {
        sessionStorage.setItem(storageKey, JSON.stringify(value).padEnd(RESERVED_LENGTH));
        return true;
    } catch {
        return false;
    }
}

/**
 * Returns a value that passes to the WebView's next document through `sessionStorage`. It is written now, so the site
 * can fill the storage afterwards, and again on `pagehide`, so the site can clear it.
 */
export function createSessionValue<Value>(name: string, initialValue: Value): SessionValue<Value> {
    const storageKey = `plainfeed:${name}`;
    const current = readStoredValue<Value>(storageKey) ?? initialValue;
    const value = { current, isStorageFull: !writeStoredValue(storageKey, current) };
    addEventListener('pagehide', () => writeStoredValue(storageKey, value.current));
    return value;
}
