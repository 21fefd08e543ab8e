import { nanoid } from '@reduxjs/toolkit';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRuleRow } from '../components/blocking/GroupRuleRow';
import { InstalledAppList } from '../components/blocking/InstalledAppList';
import { ProtectionBanner } from '../components/blocking/ProtectionBanner';
import { StopAlertOffer } from '../components/blocking/StopAlertOffer';
import { UninstalledAppList } from '../components/blocking/UninstalledAppList';
import { LinkRow } from '../components/LinkRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import type { StackScreenProps } from '../constants/routes';
import type { GroupRule } from '../native/NativeBlocking';
import { useAppSelector } from '../storage/hooks';

type ConditionType = GroupRule['condition']['type'];

interface GroupRuleSectionProps {
    title: string;
    conditionType: ConditionType;
}

function GroupRuleSection({ title, conditionType }: GroupRuleSectionProps): ReactElement | null {
    const rulesById = useAppSelector(state => state.groupRules.byId);
    const rules = Object.values(rulesById).filter(rule => rule.condition.type === conditionType);
    if (rules.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <RowGroup>
                {rules.map(rule => (
                    <GroupRuleRow key={rule.id} rule={rule} />
                ))}
            </RowGroup>
        </Section>
    );
}

export function BlockingScreen({ navigation }: StackScreenProps<'Blocking'>): ReactElement {
    const { t } = useTranslation();

    function addGroupRule(conditionType: ConditionType): void {
        // A second tap would replace the `ruleId` of the form that is opening.
        if (navigation.isFocused()) {
            navigation.navigate('GroupRule', { ruleId: nanoid(), conditionType });
        }
    }

    return (
        <ScreenLayout title={t('blocking.title')} subtitle={t('blocking.subtitle')}>
            <ProtectionBanner />
            <InstalledAppList />
            <GroupRuleSection title={t('blocking.schedule.section')} conditionType="schedule" />
            <GroupRuleSection title={t('blocking.sharedLimit.section')} conditionType="limit" />
            <RowGroup>
                <LinkRow
                    icon={PlusIcon}
                    tone="accent"
                    title={t('blocking.apps.add')}
                    onPress={() => navigation.navigate('AddApp')}
                />
                <LinkRow
                    icon={CalendarClockIcon}
                    tone="accent"
                    title={t('blocking.schedule.add')}
                    onPress={() => addGroupRule('schedule')}
                />
                <LinkRow
                    icon={HourglassIcon}
                    tone="accent"
                    title={t('blocking.sharedLimit.add')}
                    onPress={() => addGroupRule('limit')}
                />
            </RowGroup>
            <StopAlertOffer />
            <UninstalledAppList />
        </ScreenLayout>
    );
}
