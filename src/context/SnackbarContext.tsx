import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useRequiredContext } from './useRequiredContext';
import { useTabBarStyle } from '../theme/useTabBarStyle';
import { RADIUS, SPACING } from '../theme/metrics';

type ShowSnackbar = (message: string) => void;

interface SnackbarProviderProps {
    children: ReactNode;
}

const SNACKBAR_DURATION_MS = 7000;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactElement {
    const [message, setMessage] = useState<string | null>(null);
    const tabBarHeight = useTabBarStyle().height;

    return (
        <SnackbarContext value={setMessage}>
            {children}
            {message !== null && (
                <Snackbar
                    key={message}
                    visible
                    duration={SNACKBAR_DURATION_MS}
                    onDismiss={() => setMessage(null)}
                    elevation={0}
                    wrapperStyle={{ paddingBottom: tabBarHeight }}
                    style={styles.snackbar}
                >
                    {message}
                </Snackbar>
            )}
        </SnackbarContext>
    );
}

export function useShowSnackbar(): ShowSnackbar {
    return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

const styles = StyleSheet.create({
    snackbar: { borderRadius: RADIUS.md, marginHorizontal: SPACING.lg },
});
