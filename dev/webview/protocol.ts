export interface HistoryEntry {
    url: string;
    state: unknown;
}

/** Kept as JSON in the iframe's `window.name`, which a page can read before its first script runs. */
export interface FrameState {
    frameId: string;
    documentStartScript: string;
    /** The history entries before the current one, oldest first. */
    backEntries: HistoryEntry[];
}

export type FrameCommand =
    { type: 'goBack' } | { type: 'runScript'; script: string } | { type: 'setDocumentStartScript'; script: string };

export type FrameEvent =
    | { type: 'historyChange'; url: string; backEntries: HistoryEntry[] }
    | { type: 'loadEnd' }
    | { type: 'message'; data: string }
    | { type: 'navigationRequest'; url: string }
    | { type: 'openWindow'; url: string };
