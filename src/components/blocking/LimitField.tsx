import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMIT_MINUTES, parseLimitMinutes } from '../../utils/blockRule';
import { FormField } from '../FormField';

interface LimitFieldProps {
    limitMinutes: number;
    onChange: (limitMinutes: number) => void;
}

/** Saves while the user types. Invalid text restores the earlier limit, so "700" does not leave 70 behind. */
export function LimitField({ limitMinutes, onChange }: LimitFieldProps): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState(String(limitMinutes));
    const [limitBeforeEdit, setLimitBeforeEdit] = useState(limitMinutes);

    function changeText(nextText: string): void {
        setText(nextText);
        onChange(parseLimitMinutes(nextText) ?? limitBeforeEdit);
    }

    return (
        <FormField
            label={t('blocking.limit.label')}
            hint={t('blocking.limit.hint')}
            value={text}
            onChangeText={changeText}
            onFocus={() => setLimitBeforeEdit(limitMinutes)}
            inputMode="numeric"
            selectTextOnFocus
            errorMessage={
                parseLimitMinutes(text) === null
                    ? t('blocking.limit.invalid', { ...LIMIT_MINUTES, limitMinutes })
                    : undefined
            }
        />
    );
}
