import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredSlice } from './persistSlice';

const schema = v.object({
    memberId: v.nullable(v.string()),
    /** The field values of each unsent form. */
    byDraftId: v.record(v.string(), v.record(v.string(), v.string())),
});

type SupportDrafts = v.InferOutput<typeof schema>;

const initialState: SupportDrafts = { memberId: null, byDraftId: {} };

const slice = createSlice({
    name: 'supportDrafts',
    initialState,
    reducers: {
        saveDraft(state, action: PayloadAction<{ draftId: string; values: Record<string, string> }>): void {
            state.byDraftId[action.payload.draftId] = action.payload.values;
        },
        /** Drafts outlive an expired session, and end when their member signs out or another one signs in. */
        setDraftOwner: (state, { payload: memberId }: PayloadAction<string>): SupportDrafts =>
            memberId === state.memberId ? state : { memberId, byDraftId: {} },
        deleteDrafts: (): SupportDrafts => initialState,
    },
});

export const { saveDraft, setDraftOwner, deleteDrafts } = slice.actions;

export const supportDraftsSlice: StoredSlice<SupportDrafts> = { ...slice, schema, formatVersion: 1 };
