import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';

interface DiscardDraftDialogProps {
    hasDraft: boolean;
}

/** Asks before the screen closes with unsaved text. */
export function DiscardDraftDialog({ hasDraft }: DiscardDraftDialogProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(hasDraft, event => setPreventedAction(event.data.action));

    return (
        <AppDialog
            isVisible={hasDraft && preventedAction !== null}
            title={t('common.discardDraft.title')}
            description={t('common.discardDraft.description')}
            onCancel={() => setPreventedAction(null)}
        >
            <ActionButton
                label={t('common.discardDraft.confirm')}
                emphasis="danger"
                onPress={() => preventedAction && navigation.dispatch(preventedAction)}
            />
        </AppDialog>
    );
}
