import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLimitMinutes } from '../../utils/blockRule';
import { formatMinutes } from '../../utils/usageTime';
import { ChoiceChips } from '../ChoiceChips';
import { FormField, type FormFieldProps } from '../FormField';

interface LimitFieldProps extends Pick<FormFieldProps, 'errorMessage' | 'onSubmitEditing'> {
    value: string;
    onChangeText: (text: string) => void;
}

const PRESET_MINUTES = [15, 30, 60, 120];

/**
 * Omits `selectTextOnFocus`: `ReactEditText.onLayout` selects all text in the first layout pass with focus, which can
 * follow the first keystroke, so that typing 120 leaves 20.
 */
export function LimitField(fieldProps: LimitFieldProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <FormField {...fieldProps} label={t('blocking.limit.label')} inputMode="numeric" />
            <ChoiceChips
                values={PRESET_MINUTES}
                selectedValue={parseLimitMinutes(fieldProps.value)}
                getLabel={minutes => formatMinutes(minutes, t)}
                onSelect={minutes => fieldProps.onChangeText(String(minutes))}
            />
        </>
    );
}
