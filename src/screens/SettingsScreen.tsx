import { useNavigation } from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import LinkIcon from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import PaletteIcon from 'lucide-react-native/icons/palette';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockingSettingsRow } from '../components/blocking/BlockingSettingsRow';
import { PermissionsSettingsRow } from '../components/blocking/PermissionsSettingsRow';
import { ClearLocalDataRow } from '../components/ClearLocalDataRow';
import { LinkRow } from '../components/LinkRow';
import { LockSettingsRow } from '../components/lock/LockSettingsRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { useIsSignedIn } from '../api/useIsSignedIn';
import { SERVICES } from '../filters/settings';
import { useFilterFailures } from '../hooks/useFilterFailures';
import { useLinkHandling } from '../hooks/useLinkHandling';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const isSignedIn = useIsSignedIn();
    const failures = { photo: useFilterFailures('photo'), video: useFilterFailures('video') };
    const failingService = SERVICES.find(service => failures[service].length > 0);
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
                    <BlockingSettingsRow />
                    <LockSettingsRow />
                    <LinkRow
                        icon={LinkIcon}
                        tone={handledLinks === 'both' ? 'accent' : 'neutral'}
                        title={t('links.title')}
                        description={t(handledLinks ? `links.status.${handledLinks}` : 'links.subtitle')}
                        onPress={() => navigate('Links')}
                    />
                    <PermissionsSettingsRow />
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
