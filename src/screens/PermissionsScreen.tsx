import type { LucideIcon } from 'lucide-react-native';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import PersonStandingIcon from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { RestrictedSettingsHelp } from '../components/blocking/RestrictedSettingsHelp';
import { InfoRow } from '../components/InfoRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { StatusBadge } from '../components/StatusBadge';
import type { StackScreenProps } from '../constants/routes';
import { useDependencies } from '../context/DependenciesContext';
import { useRequestNotifications } from '../hooks/blocking/useRequestNotifications';
import { useAppSelector } from '../storage/hooks';
import type { Tone } from '../theme/palette';
import { getAccessibilityServiceState, type AccessibilityServiceState } from '../utils/blockRule';

interface PermissionGroupProps {
    permissionId: 'usage' | 'notifications';
    icon: LucideIcon;
    isGranted: boolean;
    onPress: () => unknown;
}

const SERVICE_TONES: Record<AccessibilityServiceState, Tone> = {
    running: 'success',
    stopped: 'warning',
    disabled: 'neutral',
};

function PermissionGroup({ permissionId, icon, isGranted, onPress }: PermissionGroupProps): ReactElement {
    const { t } = useTranslation();
    const stateKey = `permissions.${permissionId}.${isGranted ? 'granted' : 'denied'}` as const;
    return (
        <RowGroup>
            <InfoRow
                icon={icon}
                title={t(`permissions.${permissionId}.title`)}
                description={t(`permissions.${permissionId}.description`)}
                badge={<StatusBadge label={t(`${stateKey}.badge`)} tone={isGranted ? 'success' : 'neutral'} />}
            />
            <ActionButton label={t(`${stateKey}.action`)} emphasis="text" onPress={onPress} />
        </RowGroup>
    );
}

export function PermissionsScreen({ navigation }: StackScreenProps<'Permissions'>): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    const requestNotifications = useRequestNotifications();
    const permissionState = useAppSelector(state => state.permissionState);
    const { usageAccess, notificationsEnabled } = permissionState;
    const serviceState = getAccessibilityServiceState(permissionState);

    function openAccessibilitySettings(): void {
        if (serviceState === 'disabled') {
            navigation.navigate('Disclosure', {});
        } else {
            permissions.openAccessibilitySettings();
        }
    }

    return (
        <ScreenLayout title={t('permissions.title')} subtitle={t('permissions.subtitle')}>
            <RowGroup>
                <InfoRow
                    icon={PersonStandingIcon}
                    title={t('permissions.service.title')}
                    description={t(`permissions.service.${serviceState}.description`)}
                    badge={
                        <StatusBadge
                            label={t(`permissions.service.${serviceState}.badge`)}
                            tone={SERVICE_TONES[serviceState]}
                        />
                    }
                />
                <ActionButton
                    label={t(`permissions.service.${serviceState}.action`)}
                    emphasis="text"
                    onPress={openAccessibilitySettings}
                />
            </RowGroup>
            <PermissionGroup
                permissionId="usage"
                icon={ChartColumnIcon}
                isGranted={usageAccess}
                onPress={() => permissions.openUsageAccessSettings()}
            />
            <PermissionGroup
                permissionId="notifications"
                icon={BellRingIcon}
                isGranted={notificationsEnabled}
                onPress={notificationsEnabled ? () => permissions.openNotificationSettings(null) : requestNotifications}
            />
            {(serviceState === 'disabled' || !usageAccess) && <RestrictedSettingsHelp />}
        </ScreenLayout>
    );
}
