import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSetDialogOpen } from '../context/DialogContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { ActionButton } from './ActionButton';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface AppDialogProps {
    isVisible: boolean;
    title: string;
    description: string;
    onCancel: () => void;
    /** The label of the button that the dialog adds last. Null omits that button. */
    cancelLabel?: string | null;
    /** Any fields, then the confirming button. */
    children: ReactNode;
}

export function AppDialog({
    isVisible,
    title,
    description,
    onCancel,
    cancelLabel,
    children,
}: AppDialogProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const setDialogOpen = useSetDialogOpen();

    // A handoff can replace the screen below an open dialog.
    useEffect(() => navigation.addListener('blur', onCancel), [navigation, onCancel]);

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        setDialogOpen(true);
        return () => setDialogOpen(false);
    }, [isVisible, setDialogOpen]);

    return (
        <Portal>
            <Modal
                visible={isVisible}
                onDismiss={onCancel}
                overlayAccessibilityLabel={t('common.close')}
                contentContainerStyle={styles.container}
            >
                <Panel style={styles.panel}>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Typography role="heading" variant="heading">
                            {title}
                        </Typography>
                        <Typography color="mutedText">{description}</Typography>
                        {children}
                        {cancelLabel !== null && (
                            <ActionButton
                                label={cancelLabel ?? t('common.cancel')}
                                emphasis="secondary"
                                onPress={onCancel}
                            />
                        )}
                    </ScrollView>
                </Panel>
            </Modal>
        </Portal>
    );
}

const styles = StyleSheet.create({
    container: { flexShrink: 1, margin: SPACING.xl, borderRadius: RADIUS.lg },
    panel: { flexShrink: 1, padding: 0 },
    content: { gap: SPACING.md, padding: 20 },
});
