import { useNavigation } from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import LinkIcon from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import PaletteIcon from 'lucide-react-native/icons/palette';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TimerIcon from 'lucide-react-native/icons/timer';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClearLocalDataRow } from '../components/ClearLocalDataRow';
import { LinkRow } from '../components/LinkRow';
import { LockSettingsRow } from '../components/lock/LockSettingsRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { useIsSignedIn } from '../api/useIsSignedIn';
import { SERVICES } from '../filters/settings';
import { useLinkHandling } from '../hooks/useLinkHandling';
import { selectFilterFailures } from '../storage/filterSelectors';
import { useAppSelector } from '../storage/hooks';
import { selectBlockingStatus } from '../storage/selectors';

const BLOCKING_TONES = { unused: 'neutral', running: 'accent', stopped: 'warning', disabled: 'warning' } as const;

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const isSignedIn = useIsSignedIn();
    const blockingStatus = useAppSelector(selectBlockingStatus);
    const failingService = useAppSelector(state =>
        SERVICES.find(service => selectFilterFailures(state, service).length > 0),
    );
    const { accessibilityEnabled, usageAccess } = useAppSelector(state => state.permissionState);
    const handledLinks = useLinkHandling().data;

    return (
        <ScreenLayout title={t('common.tabs.Settings')} subtitle={t('settings.subtitle')}>
            <Section title={t('settings.sections.focus')}>
                <RowGroup>
                    <LinkRow
                        icon={ShieldCheckIcon}
                        tone={failingService ? 'warning' : 'accent'}
                        title={t('filters.title')}
                        description={t(failingService ? 'filters.health.failing' : 'filters.summary')}
                        onPress={() => navigate('Filters', { service: failingService ?? 'photo' })}
                    />
                    <LinkRow
                        icon={TimerIcon}
                        tone={BLOCKING_TONES[blockingStatus]}
                        title={t('blocking.title')}
                        description={t(`blocking.status.${blockingStatus}`)}
                        onPress={() => navigate('Blocking')}
                    />
                    <LockSettingsRow />
                    <LinkRow
                        icon={LinkIcon}
                        tone={handledLinks === 'both' ? 'accent' : 'neutral'}
                        title={t('links.title')}
                        description={t(handledLinks ? `links.status.${handledLinks}` : 'links.subtitle')}
                        onPress={() => navigate('Links')}
                    />
                    <LinkRow
                        icon={KeyRoundIcon}
                        title={t('permissions.title')}
                        description={t('permissions.summary', {
                            grantedCount: Number(accessibilityEnabled) + Number(usageAccess),
                        })}
                        onPress={() => navigate('Permissions')}
                    />
                </RowGroup>
            </Section>
            <Section title={t('settings.sections.community')}>
                <RowGroup>
                    <LinkRow
                        icon={UserRoundIcon}
                        title={t('account.title')}
                        description={t(isSignedIn ? 'account.signedIn' : 'account.subtitle')}
                        onPress={() => navigate('Account')}
                    />
                    <LinkRow
                        icon={MapIcon}
                        title={t('roadmap.title')}
                        description={t('roadmap.subtitle')}
                        onPress={() => navigate('Roadmap')}
                    />
                    <LinkRow
                        icon={LifeBuoyIcon}
                        title={t('support.title')}
                        description={t('support.subtitle')}
                        onPress={() => navigate('Support')}
                    />
                </RowGroup>
            </Section>
            <Section title={t('settings.sections.app')}>
                <RowGroup>
                    <LinkRow
                        icon={PaletteIcon}
                        title={t('settings.appearance.title')}
                        description={t('settings.appearance.subtitle')}
                        onPress={() => navigate('Appearance')}
                    />
                    <LinkRow
                        icon={InfoIcon}
                        title={t('settings.about.title')}
                        description={t('settings.about.subtitle')}
                        onPress={() => navigate('About')}
                    />
                    <ClearLocalDataRow />
                </RowGroup>
            </Section>
        </ScreenLayout>
    );
}
