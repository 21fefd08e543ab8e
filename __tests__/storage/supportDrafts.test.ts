import {
    appendToNewThreadDraft,
    removeSentText,
    saveDraftField,
    setDraftOwner,
    supportDraftsSlice,
} from '../../src/storage/supportDrafts';

const REPORT = { subject: 'A filter fails', text: 'Failing: feed-ads' };
const SENT_VALUES = { subject: 'Ads', message: 'I still see ads.' };
const removeSentValues = removeSentText({ draftId: 'newThread', sentValues: SENT_VALUES });

function enterField(fieldName, text) {
    return saveDraftField({ draftId: 'newThread', fieldName, text });
}

function getDraftAfter(...actions) {
    return actions.reduce(supportDraftsSlice.reducer, undefined).byDraftId.newThread;
}

test('a report that is appended during a send stays', () => {
    const draft = getDraftAfter(
        enterField('message', SENT_VALUES.message),
        appendToNewThreadDraft(REPORT),
        removeSentValues,
    );

    expect(draft.message).toBe(REPORT.text);
});

test('the whitespace around sent text goes with it', () => {
    expect(getDraftAfter(enterField('subject', ' Ads '), removeSentValues)).toEqual({});
});

test('a new subject that contains the sent one stays whole', () => {
    expect(getDraftAfter(enterField('subject', 'Ads in Stories'), removeSentValues).subject).toBe('Ads in Stories');
});

test("another member gets an appended report without the first member's text", () => {
    const draft = getDraftAfter(
        setDraftOwner('member-1'),
        enterField('message', 'A private draft'),
        appendToNewThreadDraft(REPORT),
        setDraftOwner('member-2'),
    );

    expect(draft).toEqual({ subject: REPORT.subject, message: REPORT.text });
});
