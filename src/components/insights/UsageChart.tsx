import { Canvas, Line, RoundedRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextProps } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { useAppTheme } from '../../context/AppThemeContext';
import { SPACING } from '../../theme/metrics';
import { getAxisTicks } from '../../utils/chartAxis';
import { convertToMinutes, sumDurations } from '../../utils/usageTime';
import { Typography } from '../Typography';

export interface ChartBar {
    label: string;
    accessibilityLabel: string;
    /** False replaces the bar's total with a dash. */
    hasData: boolean;
    /** Stacked from the bottom. */
    segments: { durationMs: number; color: string }[];
}

interface UsageChartProps {
    bars: ChartBar[];
}

const PLOT_HEIGHT = 160;
/** Leaves room above the plot for the value of the tallest bar. */
const BASELINE_Y = PLOT_HEIGHT + 22;
const AXIS_WIDTH = 40;
const MAX_BAR_WIDTH = 44;
const SEGMENT_GAP = 1;
/** Seven columns cannot hold larger labels. The rows below the chart scale in full. */
const MAX_FONT_SCALE = 1.3;

function getTotalMs(segments: ChartBar['segments']): number {
    return sumDurations(segments.map(segment => segment.durationMs));
}

function ChartLabel(props: TextProps): ReactElement {
    return <Typography variant="small" color="mutedText" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

/** Skia draws the grid and the bars. The labels are views, so that they use the app's font and reach screen readers. */
export function UsageChart({ bars }: UsageChartProps): ReactElement {
    const { t } = useTranslation();
    const { palette } = useAppTheme();
    const [plotWidth, setPlotWidth] = useState(0);
    const ticks = getAxisTicks(Math.max(...bars.map(bar => getTotalMs(bar.segments))) / MINUTE_MS);
    const pixelsPerMs = PLOT_HEIGHT / (Math.max(...ticks) * MINUTE_MS);
    const columnWidth = plotWidth / bars.length;
    const barWidth = Math.min(columnWidth * 0.6, MAX_BAR_WIDTH);

    function getY(durationMs: number): number {
        return BASELINE_Y - durationMs * pixelsPerMs;
    }

    return (
        <View style={styles.chart}>
            <View aria-hidden style={styles.axis}>
                {ticks.map(tick => (
                    <ChartLabel key={tick} style={[styles.tick, { top: getY(tick * MINUTE_MS) }]}>
                        {t('insights.chart.value', { minutes: tick })}
                    </ChartLabel>
                ))}
            </View>
            <View
                testID="usage-plot"
                onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
                style={styles.plot}
            >
                <Canvas style={{ position: 'absolute', width: plotWidth, height: BASELINE_Y + 1 }}>
                    {ticks.map(tick => (
                        <Line
                            key={tick}
                            p1={{ x: 0, y: getY(tick * MINUTE_MS) }}
                            p2={{ x: plotWidth, y: getY(tick * MINUTE_MS) }}
                            color={palette.border}
                            strokeWidth={1}
                        />
                    ))}
                    {bars.map(({ segments }, barIndex) =>
                        segments.map(({ durationMs, color }, segmentIndex) => (
                            <RoundedRect
                                key={color}
                                x={barIndex * columnWidth + (columnWidth - barWidth) / 2}
                                y={getY(getTotalMs(segments.slice(0, segmentIndex + 1)))}
                                width={barWidth}
                                height={Math.max(0, durationMs * pixelsPerMs - SEGMENT_GAP)}
                                r={2}
                                color={color}
                            />
                        )),
                    )}
                </Canvas>
                {bars.map(({ label, accessibilityLabel, hasData, segments }, barIndex) => (
                    <View key={barIndex} accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
                        <View style={[styles.barArea, { paddingBottom: getTotalMs(segments) * pixelsPerMs }]}>
                            <ChartLabel
                                style={[styles.value, { color: palette.text, backgroundColor: palette.surface }]}
                            >
                                {hasData
                                    ? t('insights.chart.value', { minutes: convertToMinutes(getTotalMs(segments)) })
                                    : '–'}
                            </ChartLabel>
                        </View>
                        <ChartLabel style={styles.barLabel}>{label}</ChartLabel>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: 'row' },
    axis: { width: AXIS_WIDTH },
    tick: { position: 'absolute', right: SPACING.xs, transform: [{ translateY: '-50%' }] },
    plot: { flex: 1, flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    barArea: { height: BASELINE_Y, justifyContent: 'flex-end' },
    value: { marginBottom: 1, paddingHorizontal: 2 },
    barLabel: { marginTop: SPACING.sm, textAlign: 'center' },
});
