import { useEffect } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import type * as v from 'valibot';
import { useAppSelector } from '../storage/hooks';
import { saveDraft } from '../storage/supportDrafts';
import { useApiForm, type ApiForm, type TextValues } from './useApiForm';

interface SupportFormOptions<Values extends TextValues> {
    draftId: string;
    schema: v.GenericSchema<Values>;
    emptyValues: Values;
    onSubmit: (values: Values) => Promise<unknown>;
}

/** A form whose text is stored until it has been sent, so that leaving the screen loses nothing. */
export function useSupportForm<Values extends TextValues>({
    draftId,
    schema,
    emptyValues,
    onSubmit,
}: SupportFormOptions<Values>): ApiForm<Values> {
    const dispatch = useDispatch();
    const draft = useAppSelector(state => state.supportDrafts.byDraftId[draftId]);
    const apiForm = useApiForm({
        schema,
        defaultValues: { ...emptyValues, ...draft } as DefaultValues<Values>,
        onSubmit: async (values, { reset }) => {
            await onSubmit(values);
            reset(emptyValues);
            // The subscription below has ended if the screen closed during the request.
            dispatch(saveDraft({ draftId, values: {} }));
        },
    });
    const { subscribe } = apiForm.form;

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                // Redux freezes its payload, and react-hook-form mutates `values`.
                callback: ({ values }) => dispatch(saveDraft({ draftId, values: { ...values } })),
            }),
        [subscribe, dispatch, draftId],
    );

    return apiForm;
}
