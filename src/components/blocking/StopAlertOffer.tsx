import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledApps } from '../../hooks/blocking/useInstalledApps';
import { useRequestNotifications } from '../../hooks/blocking/useRequestNotifications';
import { useAppSelector } from '../../storage/hooks';
import { selectHasActiveRule } from '../../storage/selectors';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';

/** Offers the notification that blocking has stopped, while it is off and a rule covers an installed app. */
export function StopAlertOffer(): ReactElement | null {
    const { t } = useTranslation();
    const requestNotifications = useRequestNotifications();
    const apps = useInstalledApps().data ?? [];
    const hasAppRule = useAppSelector(state => apps.some(app => selectHasActiveRule(state, app.packageName)));
    const isAllowed = useAppSelector(state => state.permissionState.notificationsEnabled);
    if (isAllowed || !hasAppRule) {
        return null;
    }
    return (
        <RowGroup>
            <LinkRow
                icon={BellRingIcon}
                title={t('blocking.stopAlert.title')}
                description={t('blocking.stopAlert.description')}
                onPress={requestNotifications}
            />
        </RowGroup>
    );
}
