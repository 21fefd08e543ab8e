import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredSlice } from './storedSlice';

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
        /** Appends `text` to the message unless it is there already. `subject` fills only an empty subject. */
        appendToNewThreadDraft(state, { payload }: PayloadAction<{ subject: string; text: string }>): void {
            const { subject, message = '' } = state.byDraftId.newThread ?? {};
            state.byDraftId.newThread = {
                subject: subject || payload.subject,
                message: message.includes(payload.text) ? message : `${message}\n\n${payload.text}`.trimStart(),
            };
        },
        /** Drafts outlive an expired session, and end when their member signs out or another one signs in. */
        setDraftOwner: (state, { payload: memberId }: PayloadAction<string>): SupportDrafts => ({
            memberId,
            byDraftId: state.memberId === null || state.memberId === memberId ? state.byDraftId : {},
        }),
        deleteDrafts: (): SupportDrafts => initialState,
    },
});

export const { saveDraft, appendToNewThreadDraft, setDraftOwner, deleteDrafts } = slice.actions;

export const supportDraftsSlice: StoredSlice<SupportDrafts> = { ...slice, schema, migrations: [] };
