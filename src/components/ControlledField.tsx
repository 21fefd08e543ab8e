import type { ReactElement } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextValues } from '../api/useApiForm';
import { countCharacters } from '../utils/textLength';
import { FormField, type FormFieldProps } from './FormField';

interface ControlledFieldProps<Values extends TextValues> extends FormFieldProps {
    control: Control<Values>;
    name: Path<Values>;
    /** Shows a character count. Longer text is not cut off, so nothing that was pasted is lost. */
    characterLimit?: number;
}

/** A `FormField` that is bound to a react-hook-form field. */
export function ControlledField<Values extends TextValues>({
    control,
    name,
    characterLimit,
    onChangeText,
    ...fieldProps
}: ControlledFieldProps<Values>): ReactElement {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const hint =
        characterLimit === undefined
            ? undefined
            : t('common.form.characterCount', { length: countCharacters(field.value), maxLength: characterLimit });

    return (
        <FormField
            {...fieldProps}
            hint={hint}
            value={field.value}
            onChangeText={text => {
                field.onChange(text);
                onChangeText?.(text);
            }}
            onBlur={field.onBlur}
            errorMessage={fieldState.error?.message}
        />
    );
}
