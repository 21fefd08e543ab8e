import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredSlice } from './storedSlice';

const draftSchema = v.record(v.string(), v.string());

const sendAttemptSchema = v.object({ bodyJson: v.string(), idempotencyKey: v.string() });

const reportSchema = v.object({ subject: v.string(), text: v.string() });

const schema = v.object({
    memberId: v.nullable(v.string()),
    /** The field values of each unsent form. A reply's draft has the id of its thread. */
    byDraftId: v.record(v.string(), draftSchema),
    lastAttemptByDraftId: v.record(v.string(), sendAttemptSchema),
    /** The last filter report that was appended. It describes the phone and belongs to no member. */
    lastReport: v.nullable(reportSchema),
});

type Draft = v.InferOutput<typeof draftSchema>;

type SendAttempt = v.InferOutput<typeof sendAttemptSchema>;

type Report = v.InferOutput<typeof reportSchema>;

type SupportDrafts = v.InferOutput<typeof schema>;

export const NEW_THREAD_DRAFT_ID = 'newThread';

export const PROFILE_DRAFT_ID = 'profile';

/** Text that is added to these fields is a further message. In other fields, it changes the value. */
const MESSAGE_FIELD_NAMES = ['message', 'body'];

const initialState: SupportDrafts = { memberId: null, byDraftId: {}, lastAttemptByDraftId: {}, lastReport: null };

const slice = createSlice({
    name: 'supportDrafts',
    initialState,
    reducers: {
        saveDraftField(state, { payload }: PayloadAction<{ draftId: string; fieldName: string; text: string }>): void {
            const { draftId, fieldName, text } = payload;
            state.byDraftId[draftId] = { ...state.byDraftId[draftId], [fieldName]: text };
        },
        deleteDraft(state, { payload: draftId }: PayloadAction<string>): void {
            delete state.byDraftId[draftId];
            delete state.lastAttemptByDraftId[draftId];
        },
        saveSendAttempt(state, { payload }: PayloadAction<{ draftId: string; attempt: SendAttempt }>): void {
            state.lastAttemptByDraftId[payload.draftId] = payload.attempt;
        },
        /** Keeps what the user has typed since `sentValues` were submitted. */
        removeSentText(state, { payload }: PayloadAction<{ draftId: string; sentValues: Draft }>): void {
            const draft = state.byDraftId[payload.draftId] ?? {};
            for (const [fieldName, sentText] of Object.entries(payload.sentValues)) {
                const unsentText = draft[fieldName]?.replace(sentText, '').trimStart();
                if (!unsentText) {
                    delete draft[fieldName];
                } else if (MESSAGE_FIELD_NAMES.includes(fieldName)) {
                    draft[fieldName] = unsentText;
                }
            }
            delete state.lastAttemptByDraftId[payload.draftId];
        },
        /** Appends `text` to the message unless it is there already. `subject` fills only an empty subject. */
        appendToNewThreadDraft(state, { payload }: PayloadAction<Report>): void {
            const { subject, message = '' } = state.byDraftId[NEW_THREAD_DRAFT_ID] ?? {};
            state.byDraftId[NEW_THREAD_DRAFT_ID] = {
                subject: subject || payload.subject,
                message: message.includes(payload.text) ? message : `${message}\n\n${payload.text}`.trimStart(),
            };
            state.lastReport = payload;
        },
        /** Drafts outlive an expired session. When another member signs in, only an unsent filter report stays. */
        setDraftOwner(state, { payload: memberId }: PayloadAction<string>): void {
            if (state.memberId !== null && state.memberId !== memberId) {
                const report = state.lastReport;
                const isReportUnsent = report && state.byDraftId[NEW_THREAD_DRAFT_ID]?.message?.includes(report.text);
                state.byDraftId = isReportUnsent
                    ? { [NEW_THREAD_DRAFT_ID]: { subject: report.subject, message: report.text } }
                    : {};
                state.lastAttemptByDraftId = {};
            }
            state.memberId = memberId;
        },
        deleteDrafts: (): SupportDrafts => initialState,
    },
});

export const {
    saveDraftField,
    deleteDraft,
    saveSendAttempt,
    removeSentText,
    appendToNewThreadDraft,
    setDraftOwner,
    deleteDrafts,
} = slice.actions;

export const supportDraftsSlice: StoredSlice<SupportDrafts> = {
    ...slice,
    schema,
    migrations: [fields => ({ ...fields, lastAttemptByDraftId: {}, lastReport: null })],
};
