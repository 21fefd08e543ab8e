import type { KeyValueStorage } from './storedSlice';

export interface WriteListeners {
    onWriteFailure: () => void;
    /** Called after each write that leaves no value unsaved. */
    onAllSaved: () => void;
}

interface RetryingWriter {
    /** Reports a failure through `onWriteFailure` and keeps the value for `retryFailedWrites`. */
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
    retryFailedWrites: () => Promise<void>;
}

export function createRetryingWriter(
    storage: KeyValueStorage,
    { onWriteFailure, onAllSaved }: WriteListeners,
): RetryingWriter {
    const unsavedValues = new Map<string, string>();

    async function setItem(key: string, value: string): Promise<void> {
        unsavedValues.set(key, value);
        try {
            await storage.setItem(key, value);
        } catch {
            onWriteFailure();
            return;
        }
        if (unsavedValues.get(key) === value) {
            unsavedValues.delete(key);
        }
        if (unsavedValues.size === 0) {
            onAllSaved();
        }
    }

    return {
        setItem,
        removeItem: key => {
            unsavedValues.delete(key);
            return storage.removeItem(key);
        },
        retryFailedWrites: async () => {
            await Promise.all([...unsavedValues].map(([key, value]) => setItem(key, value)));
        },
    };
}
