import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ActionButton } from '../components/ActionButton';
import { AppCheckboxRow } from '../components/blocking/AppCheckboxRow';
import { LaunchableAppList } from '../components/blocking/LaunchableAppList';
import { DiscardDraftDialog } from '../components/DiscardDraftDialog';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';

/** Selects the apps of a schedule or a shared limit, and returns them to its form. */
export function ChooseAppsScreen({ route, navigation }: StackScreenProps<'ChooseApps'>): ReactElement {
    const { t } = useTranslation();
    const [packageNames, setPackageNames] = useState(route.params.chosenPackageNames);

    function returnToForm(): void {
        navigation.popTo('GroupRule', { ...route.params, chosenPackageNames: packageNames });
    }

    return (
        <ScreenLayout
            title={t('blocking.apps.choose')}
            subtitle={t('blocking.apps.chosenCount', { count: packageNames.length })}
            isScrollable={false}
            footer={<ActionButton label={t('blocking.done')} onPress={returnToForm} />}
        >
            <LaunchableAppList
                renderRow={app => <AppCheckboxRow app={app} packageNames={packageNames} onChange={setPackageNames} />}
            />
            <DiscardDraftDialog hasDraft={!shallowEqual(packageNames, route.params.chosenPackageNames)} />
        </ScreenLayout>
    );
}
