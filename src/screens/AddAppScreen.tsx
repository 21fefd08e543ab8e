import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { LaunchableAppList } from '../components/blocking/LaunchableAppList';
import { InstalledAppIcon } from '../components/InstalledAppIcon';
import { LinkRow } from '../components/LinkRow';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';
import { useInstalledApps } from '../hooks/blocking/useInstalledApps';
import type { LaunchableApp } from '../native/NativeBlocking';
import { addApp } from '../storage/blockRules';

export function AddAppScreen({ navigation }: StackScreenProps<'AddApp'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const listedPackageNames = useInstalledApps().data?.map(app => app.packageName);

    function selectApp(app: LaunchableApp): void {
        dispatch(addApp(app));
        navigation.replace('AppRule', { app });
    }

    return (
        <ScreenLayout title={t('blocking.apps.add')} subtitle={t('blocking.apps.addSubtitle')} isScrollable={false}>
            <LaunchableAppList
                renderRow={app => (
                    <LinkRow
                        leading={<InstalledAppIcon packageName={app.packageName} />}
                        title={app.label}
                        description={
                            listedPackageNames?.includes(app.packageName) ? t('blocking.apps.added') : undefined
                        }
                        onPress={() => selectApp(app)}
                    />
                )}
            />
        </ScreenLayout>
    );
}
