import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from './useRequiredContext';

type SetDialogOpen = (isOpen: boolean) => void;

interface DialogProviderProps {
    children: ReactNode;
}

const DialogContext = createContext<SetDialogOpen | null>(null);

/** Hosts dialogs, and hides what lies behind one from screen readers, which Paper does only on iOS. */
export function DialogProvider({ children }: DialogProviderProps): ReactElement {
    const [isDialogOpen, setDialogOpen] = useState(false);
    return (
        <DialogContext value={setDialogOpen}>
            <Portal.Host>
                <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </DialogContext>
    );
}

export function useSetDialogOpen(): SetDialogOpen {
    return useRequiredContext(DialogContext, 'DialogContext');
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
