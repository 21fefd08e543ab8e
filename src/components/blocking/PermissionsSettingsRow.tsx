import { useNavigation } from '@react-navigation/native';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../storage/hooks';
import { selectIsServiceRunning } from '../../storage/selectors';
import { LinkRow } from '../LinkRow';

export function PermissionsSettingsRow(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const isServiceRunning = useAppSelector(selectIsServiceRunning);
    const { usageAccess, notificationsEnabled } = useAppSelector(state => state.permissionState);
    const grants = [isServiceRunning, usageAccess, notificationsEnabled];
    return (
        <LinkRow
            icon={KeyRoundIcon}
            title={t('permissions.title')}
            description={t('permissions.summary', { grantedCount: grants.filter(Boolean).length })}
            onPress={() => navigate('Permissions')}
        />
    );
}
