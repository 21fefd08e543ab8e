import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../context/AppThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { getToneColors } from '../theme/palette';
import { playHapticTick } from '../utils/haptics';
import { Typography } from './Typography';

interface ChoiceChipsProps<Value> {
    values: readonly Value[];
    /** No chip is selected unless this is one of `values`. */
    selectedValue: Value | null;
    getLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
}

/** Presets that fill other fields of a form. */
export function ChoiceChips<Value extends string | number>({
    values,
    selectedValue,
    getLabel,
    onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
    const { palette } = useAppTheme();
    const selectedStyle = { backgroundColor: getToneColors(palette, 'accent').tint, borderColor: palette.accent };
    const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

    function selectValue(value: Value): void {
        playHapticTick();
        onSelect(value);
    }

    return (
        <View style={styles.chips}>
            {values.map(value => {
                const isSelected = value === selectedValue;
                return (
                    <TouchableRipple
                        key={value}
                        borderless
                        role="radio"
                        aria-label={getLabel(value)}
                        aria-checked={isSelected}
                        onPress={() => selectValue(value)}
                        style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}
                    >
                        <Typography variant="captionStrong" color={isSelected ? 'accent' : 'text'}>
                            {getLabel(value)}
                        </Typography>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    chip: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        padding: SPACING.sm,
        borderRadius: RADIUS.md,
        borderWidth: 1,
    },
});
