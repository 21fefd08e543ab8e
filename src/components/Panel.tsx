import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';

/** A bordered card that spaces its children. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View
            {...viewProps}
            style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.border }, style]}
        />
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: SPACING.md,
        padding: SPACING.lg,
        borderRadius: RADIUS.lg,
        borderWidth: StyleSheet.hairlineWidth,
    },
});
