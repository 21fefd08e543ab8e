import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../context/AppThemeContext';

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
            <GestureHandlerRootView style={styles.fill}>
                <Portal.Host>{children}</Portal.Host>
            </GestureHandlerRootView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
