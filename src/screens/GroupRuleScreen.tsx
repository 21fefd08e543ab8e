import { valibotResolver } from '@hookform/resolvers/valibot';
import { useIsFocused } from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../components/ActionButton';
import { ScheduleFields, SharedLimitFields } from '../components/blocking/ConditionFields';
import { DeleteButton } from '../components/blocking/DeleteButton';
import { SchedulePresets } from '../components/blocking/SchedulePresets';
import { TargetFields } from '../components/blocking/TargetFields';
import { DiscardDraftDialog } from '../components/DiscardDraftDialog';
import { FormField } from '../components/FormField';
import { NoticeBanner } from '../components/NoticeBanner';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';
import { useInterruptedDraft } from '../hooks/blocking/useInterruptedDraft';
import { useRuleChanges } from '../hooks/blocking/useRuleChanges';
import type { GroupRule } from '../native/NativeBlocking';
import { deleteGroupRule } from '../storage/groupRules';
import { useAppSelector } from '../storage/hooks';
import {
    applyFormValues,
    createDefaultGroupRule,
    createGroupRuleFormSchema,
    getFormValues,
    type GroupRuleValues,
} from '../utils/groupRuleForm';

/** Adds or edits a schedule or a shared limit. */
export function GroupRuleScreen({ route, navigation }: StackScreenProps<'GroupRule'>): ReactElement {
    const { t } = useTranslation();
    const { ruleId, conditionType } = route.params;
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const { requestGroupRule } = useRuleChanges();
    const storedRule = useAppSelector(state => state.groupRules.byId[ruleId]);
    const [isNew] = useState(storedRule === undefined);
    const [initialRule] = useState(storedRule ?? createDefaultGroupRule(ruleId, conditionType, t));
    const [submittedRule, setSubmittedRule] = useState<GroupRule | null>(null);
    const form = useForm<GroupRuleValues>({
        resolver: valibotResolver(createGroupRuleFormSchema(t)),
        defaultValues: getFormValues(initialRule),
    });
    const { control, formState } = form;
    const name = useController({ control, name: 'label' });
    const firstError = Object.values(formState.errors)[0]?.message;
    const textKey = conditionType === 'schedule' ? 'blocking.schedule' : 'blocking.sharedLimit';

    // The disclosure and the settings lock can both discard a change, so the form stays until the store holds it.
    const isFinished = storedRule === submittedRule || (!isNew && storedRule === undefined);
    useEffect(() => {
        if (isFinished && isFocused) {
            navigation.goBack();
        }
    }, [isFinished, isFocused, navigation]);

    const hasDraft = formState.isDirty && !isFinished;
    useInterruptedDraft(form, isNew ? conditionType : ruleId, hasDraft);

    function submitRule(values: GroupRuleValues): void {
        const rule = applyFormValues(initialRule, values);
        setSubmittedRule(rule);
        requestGroupRule(rule);
    }

    const footer = (
        <>
            {firstError !== undefined && (
                <NoticeBanner
                    icon={TriangleAlertIcon}
                    tone="danger"
                    message={t('blocking.group.notSaved', { reason: firstError })}
                />
            )}
            <ActionButton label={t('blocking.save')} onPress={form.handleSubmit(submitRule)} />
        </>
    );

    return (
        <ScreenLayout
            title={t(`${textKey}.${isNew ? 'add' : 'edit'}`)}
            subtitle={t(`${textKey}.subtitle`)}
            footer={footer}
        >
            {conditionType === 'schedule' && isNew && <SchedulePresets form={form} />}
            <FormField
                label={t('blocking.group.name')}
                value={name.field.value}
                onChangeText={name.field.onChange}
                errorMessage={name.fieldState.error?.message}
            />
            {conditionType === 'schedule' ? (
                <ScheduleFields control={control} />
            ) : (
                <SharedLimitFields control={control} />
            )}
            <TargetFields control={control} />
            {!isNew && (
                <DeleteButton
                    label={t(`${textKey}.delete`)}
                    question={t('blocking.group.delete.question', { name: initialRule.label })}
                    description={t('blocking.group.delete.description')}
                    confirmLabel={t('blocking.group.delete.confirm')}
                    onConfirm={() => dispatch(deleteGroupRule(ruleId))}
                />
            )}
            <DiscardDraftDialog hasDraft={hasDraft} />
        </ScreenLayout>
    );
}
