import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MINUTE_MS } from '../constants/time';
import type { StoredSlice } from './storedSlice';

const codeRequestSchema = v.object({ email: v.string(), requestedAt: v.number() });

/** The requests whose outcome the user may come back to. Times are epoch milliseconds. */
const schema = v.object({
    codeRequest: v.nullable(codeRequestSchema),
    /** When a deletion of the account last failed with an unknown outcome. */
    unconfirmedDeletionAt: v.nullable(v.number()),
});

type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

type AccountRequests = v.InferOutput<typeof schema>;

/** How long the server accepts a sign-in code. */
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** How long the server may still process a request after the app's timeout. */
const MAX_PROCESSING_MS = MINUTE_MS;

const initialState: AccountRequests = { codeRequest: null, unconfirmedDeletionAt: null };

function prepareCurrentTime(): { payload: number } {
    return { payload: Date.now() };
}

const slice = createSlice({
    name: 'accountRequests',
    initialState,
    reducers: {
        saveCodeRequest(state, action: PayloadAction<CodeRequest | null>): void {
            state.codeRequest = action.payload;
        },
        /** Restores `previousRequest`, unless another request has replaced `request` meanwhile. */
        revertCodeRequest(
            state,
            { payload }: PayloadAction<{ request: CodeRequest; previousRequest: CodeRequest | null }>,
        ): void {
            if (state.codeRequest?.requestedAt === payload.request.requestedAt) {
                state.codeRequest = payload.previousRequest;
            }
        },
        recordUnconfirmedDeletion: {
            prepare: prepareCurrentTime,
            reducer(state, { payload: now }: PayloadAction<number>): void {
                state.unconfirmedDeletionAt = now;
            },
        },
        /** A request has succeeded, so a deletion that is older than `MAX_PROCESSING_MS` did not take effect. */
        confirmAccountExists: {
            prepare: prepareCurrentTime,
            reducer(state, { payload: now }: PayloadAction<number>): void {
                if (state.unconfirmedDeletionAt !== null && now - state.unconfirmedDeletionAt > MAX_PROCESSING_MS) {
                    state.unconfirmedDeletionAt = null;
                }
            },
        },
        resetAccountRequests: (): AccountRequests => initialState,
    },
});

export const {
    saveCodeRequest,
    revertCodeRequest,
    recordUnconfirmedDeletion,
    confirmAccountExists,
    resetAccountRequests,
} = slice.actions;

export function isCodeExpected(codeRequest: CodeRequest | null, now: number): boolean {
    return codeRequest !== null && now - codeRequest.requestedAt < CODE_LIFETIME_MS;
}

export const accountRequestsSlice: StoredSlice<AccountRequests> = { ...slice, schema, migrations: [] };
