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
import { useDependencies } from '../context/DependenciesContext';
import type { StackScreenProps } from '../constants/routes';
import { useAppSelector } from '../storage/hooks';
import type { Tone } from '../theme/palette';
import { getServiceState, type ServiceState } from '../utils/blockRule';

const SERVICE_TONES: Record<ServiceState, Tone> = { running: 'success', stopped: 'warning', disabled: 'neutral' };

export function PermissionsScreen({ navigation }: StackScreenProps<'Permissions'>): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    const permissionState = useAppSelector(state => state.permissionState);
    const serviceState = getServiceState(permissionState);
    const usageState = permissionState.usageAccess ? 'granted' : 'denied';

    function openAccessibilitySettings(): void {
        if (serviceState === 'disabled') {
            navigation.navigate('Disclosure', { requestedRule: null });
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
            <RowGroup>
                <InfoRow
                    icon={ChartColumnIcon}
                    title={t('permissions.usage.title')}
                    description={t('permissions.usage.description')}
                    badge={
                        <StatusBadge
                            label={t(`permissions.usage.${usageState}.badge`)}
                            tone={usageState === 'granted' ? 'success' : 'neutral'}
                        />
                    }
                />
                <ActionButton
                    label={t(`permissions.usage.${usageState}.action`)}
                    emphasis="text"
                    onPress={() => permissions.openUsageAccessSettings()}
                />
            </RowGroup>
            {(serviceState === 'disabled' || usageState === 'denied') && <RestrictedSettingsHelp />}
        </ScreenLayout>
    );
}
