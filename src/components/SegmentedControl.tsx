import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { playHapticTick } from '../utils/haptics';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
    /** Names the group for screen readers. */
    label: string;
    values: readonly Value[];
    selectedValue: Value;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    label,
    values,
    selectedValue,
    getLabel,
    onSelect,
}: SegmentedControlProps<Value>): ReactElement {
    const { palette } = useAppTheme();
    const selectedStyle = { backgroundColor: palette.surface, borderColor: palette.accent };

    function selectValue(value: Value): void {
        if (value !== selectedValue) {
            playHapticTick();
            onSelect(value);
        }
    }

    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.raisedSurface }]}>
            {values.map(value => {
                const isSelected = value === selectedValue;
                return (
                    <TouchableRipple
                        key={value}
                        role="radio"
                        aria-label={getLabel(value)}
                        aria-checked={isSelected}
                        onPress={() => selectValue(value)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.segment, isSelected && selectedStyle]}>
                            <Typography variant="captionStrong" color={isSelected ? 'accent' : 'mutedText'}>
                                {getLabel(value)}
                            </Typography>
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    // Segments wrap at large font sizes instead of breaking a word.
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md, overflow: 'hidden' },
    touchTarget: { flexGrow: 1, minWidth: '33%', minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACING.xs,
        borderRadius: RADIUS.sm,
        borderWidth: 1,
        borderColor: 'transparent',
    },
});
