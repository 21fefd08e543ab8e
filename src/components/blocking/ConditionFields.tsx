import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScheduleFormat } from '../../hooks/blocking/useScheduleFormat';
import type { GroupRuleValues } from '../../utils/groupRuleForm';
import { isOvernight, type TimeRange } from '../../utils/schedule';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { Typography } from '../Typography';
import { LimitField } from './LimitField';
import { SectionError } from './SectionError';
import { TimeButton } from './TimeButton';
import { WeekdayPicker } from './WeekdayPicker';

interface ConditionFieldsProps {
    control: Control<GroupRuleValues>;
}

export function ScheduleFields({ control }: ConditionFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { formatWeekdays } = useScheduleFormat();
    const weekdays = useController({ control, name: 'isoWeekdays' });
    const times = useController({ control, name: 'timeRange' });
    const timeRange = times.field.value;

    function changeTimeRange(change: Partial<TimeRange>): void {
        times.field.onChange({ ...timeRange, ...change });
    }

    return (
        <>
            <Section title={t('blocking.schedule.days')} footnote={formatWeekdays(weekdays.field.value) || undefined}>
                <WeekdayPicker isoWeekdays={weekdays.field.value} onChange={weekdays.field.onChange} />
                <SectionError message={weekdays.fieldState.error?.message} />
            </Section>
            <Section
                title={t('blocking.schedule.time')}
                footnote={isOvernight(timeRange) ? t('blocking.schedule.overnight') : undefined}
            >
                <RowGroup>
                    <SwitchRow
                        title={t('blocking.schedule.allDay')}
                        value={timeRange.isAllDay}
                        onValueChange={isAllDay => changeTimeRange({ isAllDay })}
                    />
                    {!timeRange.isAllDay && (
                        <View style={styles.times}>
                            <TimeButton
                                label={t('blocking.schedule.start')}
                                minuteOfDay={timeRange.startMinuteOfDay}
                                onChange={startMinuteOfDay => changeTimeRange({ startMinuteOfDay })}
                            />
                            <TimeButton
                                label={t('blocking.schedule.end')}
                                minuteOfDay={timeRange.endMinuteOfDay}
                                onChange={endMinuteOfDay => changeTimeRange({ endMinuteOfDay })}
                            />
                        </View>
                    )}
                </RowGroup>
                <SectionError message={times.fieldState.error?.message} />
            </Section>
        </>
    );
}

export function SharedLimitFields({ control }: ConditionFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: 'limitText' });
    return (
        <>
            <LimitField value={field.value} onChangeText={field.onChange} errorMessage={fieldState.error?.message} />
            <Typography variant="caption" color="mutedText">
                {t('blocking.sharedLimit.note')}
            </Typography>
        </>
    );
}

const styles = StyleSheet.create({
    times: { flexDirection: 'row', flexWrap: 'wrap' },
});
