import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { GroupRuleValues } from '../../utils/groupRuleForm';
import { SCHEDULE_PRESET_IDS, SCHEDULE_PRESETS } from '../../utils/schedule';
import { ChoiceChips } from '../ChoiceChips';

interface SchedulePresetsProps {
    form: UseFormReturn<GroupRuleValues>;
}

type PresetId = keyof typeof SCHEDULE_PRESETS;

export function SchedulePresets({ form }: SchedulePresetsProps): ReactElement {
    const { t } = useTranslation();
    const [isoWeekdays, timeRange] = useWatch({ control: form.control, name: ['isoWeekdays', 'timeRange'] });

    function getPresetLabel(presetId: PresetId): string {
        return t(`blocking.schedule.presets.${presetId}`);
    }

    function isPresetApplied(presetId: PresetId): boolean {
        const preset = SCHEDULE_PRESETS[presetId];
        return shallowEqual(preset.isoWeekdays, [...isoWeekdays].sort()) && shallowEqual(preset.timeRange, timeRange);
    }

    /** Keeps a name that the user has typed. */
    function applyPreset(presetId: PresetId): void {
        const options = { shouldDirty: true, shouldValidate: true };
        form.setValue('isoWeekdays', SCHEDULE_PRESETS[presetId].isoWeekdays, options);
        form.setValue('timeRange', SCHEDULE_PRESETS[presetId].timeRange, options);
        if (['', ...SCHEDULE_PRESET_IDS.map(getPresetLabel)].includes(form.getValues('label').trim())) {
            form.setValue('label', getPresetLabel(presetId), options);
        }
    }

    return (
        <ChoiceChips
            values={SCHEDULE_PRESET_IDS}
            selectedValue={SCHEDULE_PRESET_IDS.find(isPresetApplied) ?? null}
            getLabel={getPresetLabel}
            onSelect={applyPreset}
        />
    );
}
