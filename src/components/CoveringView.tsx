import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { SPACING } from '../theme/metrics';

interface CoveringViewProps {
    children: ReactNode;
}

/** Covers its parent with the background colour, and centres its children vertically. */
export function CoveringView({ children }: CoveringViewProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <ScrollView
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
