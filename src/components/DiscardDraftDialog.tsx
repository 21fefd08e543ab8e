import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBackAction } from '../utils/navigationActions';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';

interface DiscardDraftDialogProps {
    hasDraft: boolean;
    onDiscard?: () => void;
}

/** Asks before Back closes the screen with unsaved text. A handoff or an incoming link closes it without asking. */
export function DiscardDraftDialog({ hasDraft, onDiscard }: DiscardDraftDialogProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(hasDraft, ({ data: { action } }) => {
        if (isBackAction(action)) {
            setPreventedAction(action);
        } else {
            navigation.dispatch(action);
        }
    });

    function discardDraft(action: NavigationAction): void {
        onDiscard?.();
        navigation.dispatch(action);
    }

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
                onPress={() => preventedAction && discardDraft(preventedAction)}
            />
        </AppDialog>
    );
}
