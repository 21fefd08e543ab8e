import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTabBarStyle } from '../theme/useTabBarStyle';
import { useRequiredContext } from './useRequiredContext';

interface SnackbarControls {
    /** A message that can become untrue names a `topic`, by which `hideSnackbar` removes it. */
    showSnackbar: (message: string, topic?: string) => void;
    /** Removes the message if it has `topic`. Without a `topic`, removes any message. */
    hideSnackbar: (topic?: string) => void;
}

interface SnackbarContent {
    /** Changes with each call of `showSnackbar`, so that a repeated message shows for the full duration. */
    key: number;
    message: string;
    topic?: string;
}

interface SnackbarProviderProps {
    children: ReactNode;
}

const SNACKBAR_DURATION_MS = 7000;

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactElement {
    const [content, setContent] = useState<SnackbarContent | null>(null);
    const tabBarHeight = useTabBarStyle().height;
    const controls = useMemo<SnackbarControls>(
        () => ({
            showSnackbar: (message, topic) => setContent(current => ({ key: (current?.key ?? 0) + 1, message, topic })),
            hideSnackbar: topic =>
                setContent(current => (topic === undefined || topic === current?.topic ? null : current)),
        }),
        [],
    );

    return (
        <SnackbarContext value={controls}>
            {children}
            {content !== null && (
                <Snackbar
                    key={content.key}
                    visible
                    duration={SNACKBAR_DURATION_MS}
                    onDismiss={() => setContent(null)}
                    elevation={0}
                    wrapperStyle={{ paddingBottom: tabBarHeight }}
                    style={styles.snackbar}
                >
                    {content.message}
                </Snackbar>
            )}
        </SnackbarContext>
    );
}

export function useSnackbar(): SnackbarControls {
    return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

export function useShowSnackbar(): SnackbarControls['showSnackbar'] {
    return useSnackbar().showSnackbar;
}

const styles = StyleSheet.create({
    snackbar: { borderRadius: RADIUS.md, marginHorizontal: SPACING.lg },
});
