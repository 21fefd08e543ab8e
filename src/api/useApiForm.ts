import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';
import { ApiError, getErrorMessage } from './errors';

export type TextValues = Record<string, string>;

interface ApiFormOptions<Values extends TextValues> {
    schema: v.GenericSchema<Values>;
    defaultValues: DefaultValues<Values>;
    onSubmit: (values: Values) => Promise<void>;
    /** Replaces the general message for a request that got no response. */
    connectionErrorMessage?: string;
}

interface ApiForm<Values extends TextValues> {
    form: UseFormReturn<Values>;
    submitForm: () => Promise<void>;
}

/** A form that keeps its text when the request fails, and shows the server's message beside the field. */
export function useApiForm<Values extends TextValues>({
    schema,
    defaultValues,
    onSubmit,
    connectionErrorMessage,
}: ApiFormOptions<Values>): ApiForm<Values> {
    const { t } = useTranslation();
    const form = useForm<Values>({ resolver: valibotResolver(schema), defaultValues });
    const { isSubmitting } = form.formState;

    function showError(error: unknown): void {
        const fieldNames = Object.keys(defaultValues) as Path<Values>[];
        const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
        const rejectedNames = fieldNames.filter(name => fieldErrors[name]);
        // An error that concerns no field appears below the last one, next to the button.
        for (const name of rejectedNames.length > 0 ? rejectedNames : fieldNames.slice(-1)) {
            form.setError(name, {
                message: fieldErrors[name]?.[0] ?? getErrorMessage(error, t, connectionErrorMessage),
            });
        }
    }

    async function submitForm(): Promise<void> {
        // The keyboard's action key can submit while the button is busy.
        if (!isSubmitting) {
            await form.handleSubmit(values => onSubmit(values).catch(showError))();
        }
    }

    return { form, submitForm };
}
