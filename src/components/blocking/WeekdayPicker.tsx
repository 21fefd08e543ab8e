import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '../../context/AppThemeContext';
import { useScheduleFormat } from '../../hooks/blocking/useScheduleFormat';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { playHapticTick } from '../../utils/haptics';
import { toggleItem } from '../../utils/toggleItem';
import { Typography } from '../Typography';

interface WeekdayPickerProps {
    isoWeekdays: number[];
    onChange: (isoWeekdays: number[]) => void;
}

/** Half the visible gap. It belongs to the touch target, because seven targets need the full width at 360 dp. */
const DAY_INSET = 2;

export function WeekdayPicker({ isoWeekdays, onChange }: WeekdayPickerProps): ReactElement {
    const { palette } = useAppTheme();
    const { orderedWeekdays, formatIsoWeekday } = useScheduleFormat();
    const selectedStyle = { backgroundColor: palette.accent, borderColor: palette.accent };
    const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

    function toggleWeekday(isoWeekday: number): void {
        playHapticTick();
        onChange(toggleItem(isoWeekdays, isoWeekday));
    }

    return (
        <View style={styles.row}>
            {orderedWeekdays.map(isoWeekday => {
                const isSelected = isoWeekdays.includes(isoWeekday);
                return (
                    <TouchableRipple
                        key={isoWeekday}
                        borderless
                        role="checkbox"
                        aria-label={formatIsoWeekday(isoWeekday, 'long')}
                        aria-checked={isSelected}
                        onPress={() => toggleWeekday(isoWeekday)}
                        style={styles.touchTarget}
                    >
                        <View style={[styles.day, isSelected ? selectedStyle : unselectedStyle]}>
                            <Typography variant="button" color={isSelected ? 'onAccent' : 'mutedText'}>
                                {formatIsoWeekday(isoWeekday, 'narrow')}
                            </Typography>
                        </View>
                    </TouchableRipple>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -DAY_INSET },
    touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: DAY_INSET, borderRadius: RADIUS.md },
    day: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md, borderWidth: 1 },
});
