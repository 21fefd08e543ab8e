import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { RADIUS, SPACING } from '../theme/metrics';
import { getToneColors, type Tone } from '../theme/palette';
import { Typography } from './Typography';

interface StatusBadgeProps {
    label: string;
    tone: Tone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps): ReactElement {
    const { color, tint } = getToneColors(useAppTheme().palette, tone);
    return (
        <View style={styles.container}>
            <Typography variant="overline" style={[styles.badge, { color, backgroundColor: tint }]}>
                {label}
            </Typography>
        </View>
    );
}

const styles = StyleSheet.create({
    // A row keeps the badge as wide as its text, in a column as well as in a row.
    container: { flexDirection: 'row', flexShrink: 1 },
    badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.sm },
});
