import { useNavigation, useRoute } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../constants/routes';
import { SERVICES } from '../../filters/settings';
import { useInstalledApps } from '../../hooks/blocking/useInstalledApps';
import { useLaunchableApps } from '../../hooks/blocking/useLaunchableApps';
import type { GroupRuleValues } from '../../utils/groupRuleForm';
import { toggleItem } from '../../utils/toggleItem';
import { ActionButton } from '../ActionButton';
import { CheckboxRow } from '../CheckboxRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { SectionIcon } from '../SectionIcon';
import { AppCheckboxRow } from './AppCheckboxRow';
import { SectionError } from './SectionError';

interface TargetFieldsProps {
    control: Control<GroupRuleValues>;
}

/** Lists the apps that Blocking shows, those that the ChooseApps screen has returned, and the two tabs. */
export function TargetFields({ control }: TargetFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { params } = useRoute<StackScreenProps<'GroupRule'>['route']>();
    const { field, fieldState } = useController({ control, name: 'targets' });
    const { packageNames, services } = field.value;
    const listedApps = useInstalledApps().data ?? [];
    const chosenPackageNames = [...packageNames, ...(params.chosenPackageNames ?? [])];
    const chosenApps = (useLaunchableApps().data ?? []).filter(
        ({ packageName }) =>
            chosenPackageNames.includes(packageName) && !listedApps.some(app => app.packageName === packageName),
    );

    function changeTargets(change: Partial<GroupRuleValues['targets']>): void {
        field.onChange({ ...field.value, ...change });
    }

    const applyChoice = useEffectEvent(changeTargets);
    useEffect(() => {
        if (params.chosenPackageNames) {
            applyChoice({ packageNames: params.chosenPackageNames });
        }
    }, [params.chosenPackageNames]);

    return (
        <>
            <Section title={t('blocking.apps.title')}>
                <SectionError message={fieldState.error?.message} />
                <RowGroup>
                    {[...listedApps, ...chosenApps].map(app => (
                        <AppCheckboxRow
                            key={app.packageName}
                            app={app}
                            packageNames={packageNames}
                            onChange={nextPackageNames => changeTargets({ packageNames: nextPackageNames })}
                        />
                    ))}
                    <ActionButton
                        icon={PlusIcon}
                        label={t('blocking.group.chooseMore')}
                        emphasis="text"
                        onPress={() => navigate('ChooseApps', { ...params, chosenPackageNames: packageNames })}
                    />
                </RowGroup>
            </Section>
            <Section title={t('blocking.group.tabs')}>
                <RowGroup>
                    {SERVICES.map(service => (
                        <CheckboxRow
                            key={service}
                            leading={<SectionIcon sectionName={service} />}
                            title={t(`blocking.group.tabNames.${service}`)}
                            description={t(`blocking.group.tabEffects.${service}`)}
                            isChecked={services.includes(service)}
                            onToggle={() => changeTargets({ services: toggleItem(services, service) })}
                        />
                    ))}
                </RowGroup>
            </Section>
        </>
    );
}
