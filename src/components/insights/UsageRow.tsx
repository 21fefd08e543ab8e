import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { SPACING } from '../../theme/metrics';
import { convertToMinutes, formatDuration } from '../../utils/usageTime';
import { Typography } from '../Typography';

interface UsageRowProps {
    leading: ReactNode;
    label: string;
    color: string;
    durationMs: number;
    /** The duration that fills the bar. */
    maxDurationMs: number;
}

const BAR_HEIGHT = 8;

/** One app or section, with its time as text and as a horizontal bar. */
export function UsageRow({ leading, label, color, durationMs, maxDurationMs }: UsageRowProps): ReactElement {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    const percentage = (100 * durationMs) / maxDurationMs;

    return (
        <View
            accessible
            aria-label={t('insights.barValue', { app: label, count: convertToMinutes(durationMs) })}
            style={styles.row}
        >
            {leading}
            <View style={styles.content}>
                <View style={styles.text}>
                    <Typography variant="label" style={styles.label}>
                        {label}
                    </Typography>
                    <Typography color="mutedText" isNumeric>
                        {formatDuration(durationMs, t)}
                    </Typography>
                </View>
                <View style={[styles.bar, { backgroundColor: palette.raisedSurface }]}>
                    <View
                        testID="usage-bar"
                        style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]}
                    />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    content: { flex: 1, gap: 6 },
    text: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
    label: { flexShrink: 1 },
    bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
