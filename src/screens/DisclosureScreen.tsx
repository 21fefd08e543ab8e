import AppWindowIcon from 'lucide-react-native/icons/app-window';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { RestrictedSettingsHelp } from '../components/blocking/RestrictedSettingsHelp';
import { TopicGroup, type Topic } from '../components/blocking/TopicGroup';
import { NoticeBanner } from '../components/NoticeBanner';
import { ScreenLayout } from '../components/ScreenLayout';
import { Typography } from '../components/Typography';
import type { StackScreenProps } from '../constants/routes';
import { useDisclosure } from '../hooks/blocking/useDisclosure';
import { useAppSelector } from '../storage/hooks';

const TOPICS: Topic[] = [
    { textKey: 'received', icon: AppWindowIcon },
    { textKey: 'notReceived', icon: EyeOffIcon },
    { textKey: 'stored', icon: SmartphoneIcon },
];

export function DisclosureScreen({ route, navigation }: StackScreenProps<'Disclosure'>): ReactElement {
    const { t } = useTranslation();
    const { accessibilityEnabled, usageAccess } = useAppSelector(state => state.permissionState);
    const { acceptDisclosure, failedReturnCount } = useDisclosure({ route, navigation });
    const scrollViewRef = useRef<ScrollView>(null);

    // Brings the message and the help into view after each return.
    useEffect(() => {
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }, [failedReturnCount]);

    const buttons = (
        <>
            <ActionButton
                label={t(accessibilityEnabled ? 'disclosure.agree' : 'disclosure.agreeAndOpen')}
                onPress={acceptDisclosure}
            />
            <ActionButton label={t('disclosure.decline')} emphasis="secondary" onPress={navigation.goBack} />
        </>
    );

    return (
        <ScreenLayout
            scrollViewRef={scrollViewRef}
            title={t('disclosure.title')}
            subtitle={t(usageAccess ? 'disclosure.subtitle' : 'disclosure.firstStepSubtitle')}
            footer={buttons}
        >
            {failedReturnCount > 0 && (
                <>
                    <NoticeBanner icon={CirclePauseIcon} tone="warning" message={t('disclosure.stillDisabled')} />
                    <RestrictedSettingsHelp />
                </>
            )}
            <Typography>{t('disclosure.purpose')}</Typography>
            <TopicGroup topics={TOPICS} />
            {!accessibilityEnabled && (
                <Typography variant="caption" color="mutedText">
                    {t('disclosure.nextStep')}
                </Typography>
            )}
        </ScreenLayout>
    );
}
