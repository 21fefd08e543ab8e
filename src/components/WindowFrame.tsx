import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';
import { DialogProvider } from '../context/DialogContext';

interface WindowFrameProps {
    children: ReactNode;
}

/** Android does not resize an edge-to-edge window, so this keeps screens, pages and dialogs above the keyboard. */
export function WindowFrame({ children }: WindowFrameProps): ReactElement {
    const { palette } = useAppTheme();
    const insets = useSafeAreaInsets();
    const frameStyle = { backgroundColor: palette.background, paddingLeft: insets.left, paddingRight: insets.right };

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, frameStyle]}>
            {/* Measures the insets again, because there is no navigation bar to avoid above the keyboard. */}
            <SafeAreaProvider>
                <DialogProvider>{children}</DialogProvider>
            </SafeAreaProvider>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
