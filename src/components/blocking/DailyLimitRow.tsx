import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMIT_MINUTES, parseLimitMinutes } from '../../utils/blockRule';
import { formatMinutes } from '../../utils/usageTime';
import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { LinkRow } from '../LinkRow';
import { LimitField } from './LimitField';

interface DailyLimitRowProps {
    appLabel: string;
    limitMinutes: number;
    /** Called on Save only, never with a partly typed number. */
    onChange: (limitMinutes: number) => void;
}

export function DailyLimitRow({ appLabel, limitMinutes, onChange }: DailyLimitRowProps): ReactElement {
    const { t } = useTranslation();
    const [dialogState, setDialogState] = useState<'closed' | 'editing' | 'rejected'>('closed');
    const [text, setText] = useState('');
    const enteredMinutes = parseLimitMinutes(text);
    const hasError = dialogState === 'rejected' && enteredMinutes === null;

    function openDialog(): void {
        setText(String(limitMinutes));
        setDialogState('editing');
    }

    function saveLimit(): void {
        if (enteredMinutes === null) {
            setDialogState('rejected');
        } else {
            setDialogState('closed');
            onChange(enteredMinutes);
        }
    }

    return (
        <>
            <LinkRow
                title={t('blocking.limit.title')}
                description={t('blocking.limit.description', { limit: formatMinutes(limitMinutes, t) })}
                onPress={openDialog}
            />
            <AppDialog
                isVisible={dialogState !== 'closed'}
                title={t('blocking.limit.title')}
                description={t('blocking.limit.dialogDescription', { app: appLabel })}
                onCancel={() => setDialogState('closed')}
            >
                <LimitField
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={saveLimit}
                    errorMessage={hasError ? t('blocking.limit.invalid', LIMIT_MINUTES) : undefined}
                />
                <ActionButton label={t('blocking.save')} onPress={saveLimit} />
            </AppDialog>
        </>
    );
}
