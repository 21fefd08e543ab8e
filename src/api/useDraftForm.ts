import { useMutationState } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { Control, DefaultValues, Path } from 'react-hook-form';
import { shallowEqual, useDispatch } from 'react-redux';
import type * as v from 'valibot';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useAppSelector } from '../storage/hooks';
import { deleteDraft, removeSentText, saveDraftField } from '../storage/supportDrafts';
import { SessionEndedError } from './errors';
import { useApiForm, type TextValues } from './useApiForm';
import { MUTATION_RESULT_TOPIC, useApiMutation } from './useApiMutation';

interface DraftFormOptions<Values extends TextValues> {
    draftId: string;
    schema: v.GenericSchema<Values>;
    /** The values of the form without a draft. Must keep its identity between renders. */
    initialValues: Values;
    sendValues: (values: Values) => Promise<void>;
    connectionErrorMessage: string;
    /** Shown in a snackbar when the request fails after the form has closed. */
    closedFormErrorMessage: string;
}

interface DraftFieldProps<Values extends TextValues> {
    control: Control<Values>;
    name: Path<Values>;
    onChangeText: (text: string) => void;
}

interface DraftForm<Values extends TextValues> {
    getFieldProps: (name: Path<Values>) => DraftFieldProps<Values>;
    hasChanges: boolean;
    /** Also true for a request that was sent before the screen was closed and opened again. */
    isSending: boolean;
    submitForm: () => Promise<void>;
    discardDraft: () => void;
}

const DRAFT_MUTATION_KEY = ['draft'];

function useSendingDraftIds(): unknown[] {
    return useMutationState({
        filters: { mutationKey: DRAFT_MUTATION_KEY, status: 'pending' },
        select: mutation => mutation.options.mutationKey?.at(-1),
    });
}

/** Returns true when a draft holds text that is not being sent. */
export function useHasUnsentText(): boolean {
    const drafts = useAppSelector(state => state.supportDrafts.byDraftId);
    const sendingDraftIds = useSendingDraftIds();
    return Object.entries(drafts)
        .filter(([draftId]) => !sendingDraftIds.includes(draftId))
        .flatMap(([, draft]) => Object.values(draft))
        .some(text => text.trim() !== '');
}

/** A form that shows a stored draft and stores each edit, so that leaving the screen loses nothing. */
export function useDraftForm<Values extends TextValues>({
    draftId,
    schema,
    initialValues,
    sendValues,
    connectionErrorMessage,
    closedFormErrorMessage,
}: DraftFormOptions<Values>): DraftForm<Values> {
    const dispatch = useDispatch();
    const showSnackbar = useShowSnackbar();
    const draft = useAppSelector(state => state.supportDrafts.byDraftId[draftId]);
    const values = useMemo(() => ({ ...initialValues, ...draft }), [initialValues, draft]);
    const hasChanges = !shallowEqual(values, initialValues);
    const isSending = useSendingDraftIds().includes(draftId);
    const isMounted = useRef(false);

    async function sendDraft(sentValues: Values): Promise<void> {
        try {
            await sendValues(sentValues);
            dispatch(removeSentText({ draftId, sentValues }));
        } catch (error) {
            if (!isMounted.current && !(error instanceof SessionEndedError)) {
                showSnackbar(closedFormErrorMessage, MUTATION_RESULT_TOPIC);
            }
            throw error;
        }
    }

    const { mutateAsync } = useApiMutation(sendDraft, [...DRAFT_MUTATION_KEY, draftId]);
    const { form, submitForm } = useApiForm({
        schema,
        defaultValues: values as DefaultValues<Values>,
        onSubmit: mutateAsync,
        connectionErrorMessage,
    });
    const { control, getValues, reset } = form;
    const { isSubmitSuccessful } = form.formState;

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    // A finished request and a filter report change the draft. The reset after a submit ends validation on each edit.
    useEffect(() => {
        if (isSubmitSuccessful || !shallowEqual(values, getValues())) {
            reset(values);
        }
    }, [values, isSubmitSuccessful, getValues, reset]);

    useEffect(() => {
        if (!hasChanges) {
            dispatch(deleteDraft(draftId));
        }
    }, [hasChanges, draftId, dispatch]);

    return {
        getFieldProps: name => ({
            control,
            name,
            onChangeText: text => dispatch(saveDraftField({ draftId, fieldName: name, text })),
        }),
        hasChanges,
        isSending,
        submitForm,
        discardDraft: () => dispatch(deleteDraft(draftId)),
    };
}
