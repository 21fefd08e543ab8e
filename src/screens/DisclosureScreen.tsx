import AppWindowIcon from 'lucide-react-native/icons/app-window';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionButton } from '../components/ActionButton';
import { RestrictedSettingsHelp } from '../components/blocking/RestrictedSettingsHelp';
import { InfoRow } from '../components/InfoRow';
import { NoticeBanner } from '../components/NoticeBanner';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Typography } from '../components/Typography';
import { useDependencies } from '../context/DependenciesContext';
import { useAppStateEffect } from '../hooks/useAppStateEffect';
import { useRefreshPermissions } from '../hooks/useRefreshPermissions';
import type { StackScreenProps } from '../constants/routes';
import { setBlockRule } from '../storage/blockRules';
import { useAppSelector } from '../storage/hooks';
import { setDisclosureAcceptedAt } from '../storage/permissionState';

const TOPICS = [
    { id: 'received', icon: AppWindowIcon },
    { id: 'notReceived', icon: EyeOffIcon },
    { id: 'stored', icon: SmartphoneIcon },
] as const;

export function DisclosureScreen({ route, navigation }: StackScreenProps<'Disclosure'>): ReactElement {
    const { t } = useTranslation();
    const { permissions } = useDependencies();
    const dispatch = useDispatch();
    const refreshPermissions = useRefreshPermissions();
    const isServiceEnabled = useAppSelector(state => state.permissionState.accessibilityEnabled);
    const [step, setStep] = useState<'reading' | 'inSystemSettings' | 'stillDisabled'>('reading');

    function applyRequestedRule(): void {
        if (route.params.requestedRule) {
            dispatch(setBlockRule(route.params.requestedRule));
        }
        navigation.goBack();
    }

    function acceptDisclosure(): void {
        dispatch(setDisclosureAcceptedAt(new Date().toISOString()));
        if (isServiceEnabled) {
            applyRequestedRule();
        } else {
            setStep('inSystemSettings');
            permissions.openAccessibilitySettings();
        }
    }

    useAppStateEffect('active', async () => {
        if (step === 'reading') {
            return;
        }
        const { accessibilityEnabled } = await refreshPermissions();
        if (accessibilityEnabled) {
            applyRequestedRule();
        } else {
            setStep('stillDisabled');
        }
    });

    const buttons = (
        <>
            <ActionButton
                label={t(isServiceEnabled ? 'disclosure.agree' : 'disclosure.agreeAndOpen')}
                onPress={acceptDisclosure}
            />
            <ActionButton label={t('disclosure.decline')} emphasis="secondary" onPress={navigation.goBack} />
        </>
    );

    return (
        <ScreenLayout title={t('disclosure.title')} subtitle={t('disclosure.subtitle')} footer={buttons}>
            {step === 'stillDisabled' && (
                <>
                    <NoticeBanner icon={CirclePauseIcon} tone="warning" message={t('disclosure.stillDisabled')} />
                    <RestrictedSettingsHelp />
                </>
            )}
            <Typography>{t('disclosure.purpose')}</Typography>
            <RowGroup>
                {TOPICS.map(({ id, icon }) => (
                    <InfoRow
                        key={id}
                        icon={icon}
                        tone="accent"
                        title={t(`disclosure.${id}.title`)}
                        description={t(`disclosure.${id}.description`)}
                    />
                ))}
            </RowGroup>
            {!isServiceEnabled && (
                <Typography variant="caption" color="mutedText">
                    {t('disclosure.nextStep')}
                </Typography>
            )}
        </ScreenLayout>
    );
}
