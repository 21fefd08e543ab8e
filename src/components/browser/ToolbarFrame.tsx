import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppTheme } from '../../context/AppThemeContext';
import { SPACING } from '../../theme/metrics';

interface ToolbarFrameProps {
    children: ReactNode;
}

export function ToolbarFrame({ children }: ToolbarFrameProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <SafeAreaView
            edges={['top']}
            style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
            {children}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: SPACING.xs,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
});
