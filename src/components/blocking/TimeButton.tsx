import { useCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';
import { MINUTES_PER_DAY } from '../../constants/time';
import { useDateFormat } from '../../hooks/useDateFormat';
import { i18n } from '../../locales/i18n';
import { SPACING } from '../../theme/metrics';
import { Typography } from '../Typography';

interface TimeButtonProps {
    label: string;
    /** 0 to 1439. */
    minuteOfDay: number;
    onChange: (minuteOfDay: number) => void;
}

// Without a `locale` prop, the picker reads its two field labels from this entry on each render.
registerTranslation('en', () => ({
    ...en,
    hour: i18n.t('blocking.schedule.hour'),
    minute: i18n.t('blocking.schedule.minute'),
}));

/** Shows a time of day, and opens the time picker for it. */
export function TimeButton({ label, minuteOfDay, onChange }: TimeButtonProps): ReactElement {
    const { t } = useTranslation();
    const [{ uses24hourClock }] = useCalendars();
    const timeText = useDateFormat().formatMinuteOfDay(minuteOfDay);
    const [isPicking, setIsPicking] = useState(false);

    function confirmTime({ hours, minutes }: { hours: number; minutes: number }): void {
        setIsPicking(false);
        // The picker's keyboard mode can return hour 24.
        onChange((hours * 60 + minutes) % MINUTES_PER_DAY);
    }

    return (
        <>
            <TouchableRipple
                role="button"
                aria-label={label}
                aria-valuetext={timeText}
                onPress={() => setIsPicking(true)}
                style={styles.button}
            >
                <View>
                    <Typography variant="caption" color="mutedText">
                        {label}
                    </Typography>
                    <Typography variant="title" color="accent" isNumeric>
                        {timeText}
                    </Typography>
                </View>
            </TouchableRipple>
            {/* A picker that stayed mounted would reopen with a cancelled time. */}
            {isPicking && (
                <TimePickerModal
                    visible
                    label={label}
                    hours={Math.floor(minuteOfDay / 60)}
                    minutes={minuteOfDay % 60}
                    use24HourClock={uses24hourClock ?? undefined}
                    cancelLabel={t('common.cancel')}
                    confirmLabel={t('common.ok')}
                    onDismiss={() => setIsPicking(false)}
                    onConfirm={confirmTime}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, minWidth: '50%', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
