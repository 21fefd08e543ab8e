import { Canvas, Line, RoundedRect } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextProps } from 'react-native';
import { useAppTheme } from '../../context/AppThemeContext';
import { SPACING } from '../../theme/metrics';
import { getAxisTicks } from '../../utils/chartAxis';
import { sumMinutes } from '../../utils/usageTime';
import { Typography } from '../Typography';

export interface ChartBar {
    label: string;
    accessibilityLabel: string;
    /** Stacked from the bottom. */
    segments: { minutes: number; color: string }[];
}

interface UsageChartProps {
    bars: ChartBar[];
}

const PLOT_HEIGHT = 160;
/** Leaves room above the plot for the value of the tallest bar. */
const BASELINE_Y = PLOT_HEIGHT + 22;
const AXIS_WIDTH = 36;
const MAX_BAR_WIDTH = 44;
const SEGMENT_GAP = 1;
/** Seven columns cannot hold larger labels. The rows below the chart scale in full. */
const MAX_FONT_SCALE = 1.3;

function getTotalMinutes(segments: ChartBar['segments']): number {
    return sumMinutes(segments.map(segment => segment.minutes));
}

function ChartLabel(props: TextProps): ReactElement {
    return <Typography variant="small" color="mutedText" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

/** Skia draws the grid and the bars. The labels are views, so that they use the app's font and reach screen readers. */
export function UsageChart({ bars }: UsageChartProps): ReactElement {
    const { palette } = useAppTheme();
    const [plotWidth, setPlotWidth] = useState(0);
    const ticks = getAxisTicks(Math.max(...bars.map(bar => getTotalMinutes(bar.segments))));
    const pixelsPerMinute = PLOT_HEIGHT / Math.max(...ticks);
    const columnWidth = plotWidth / bars.length;
    const barWidth = Math.min(columnWidth * 0.6, MAX_BAR_WIDTH);

    function getY(minutes: number): number {
        return BASELINE_Y - minutes * pixelsPerMinute;
    }

    return (
        <View style={styles.chart}>
            <View aria-hidden style={styles.axis}>
                {ticks.map(tick => (
                    <ChartLabel key={tick} style={[styles.tick, { top: getY(tick) }]}>
                        {tick}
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
                            p1={{ x: 0, y: getY(tick) }}
                            p2={{ x: plotWidth, y: getY(tick) }}
                            color={palette.border}
                            strokeWidth={1}
                        />
                    ))}
                    {bars.map(({ segments }, barIndex) =>
                        segments.map(({ minutes, color }, segmentIndex) => (
                            <RoundedRect
                                key={color}
                                x={barIndex * columnWidth + (columnWidth - barWidth) / 2}
                                y={getY(getTotalMinutes(segments.slice(0, segmentIndex + 1)))}
                                width={barWidth}
                                height={Math.max(0, minutes * pixelsPerMinute - SEGMENT_GAP)}
                                r={2}
                                color={color}
                            />
                        )),
                    )}
                </Canvas>
                {bars.map(({ label, accessibilityLabel, segments }, barIndex) => (
                    <View key={barIndex} accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
                        <View style={[styles.barArea, { paddingBottom: getTotalMinutes(segments) * pixelsPerMinute }]}>
                            <ChartLabel
                                style={[styles.value, { color: palette.text, backgroundColor: palette.surface }]}
                            >
                                {getTotalMinutes(segments)}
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
    tick: { position: 'absolute', right: SPACING.sm, transform: [{ translateY: '-50%' }] },
    plot: { flex: 1, flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    barArea: { height: BASELINE_Y, justifyContent: 'flex-end' },
    value: { marginBottom: 1, paddingHorizontal: 2 },
    barLabel: { marginTop: SPACING.sm, textAlign: 'center' },
});
