import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../components/InfoRow';
import { LauncherIcon } from '../components/LauncherIcon';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { APP_ICON, APP_NAME, APP_VERSION } from '../constants/app';

const PRIVACY_TOPICS = [
    { id: 'local', icon: SmartphoneIcon },
    { id: 'logins', icon: KeyRoundIcon },
    { id: 'account', icon: UserRoundIcon },
    { id: 'tracking', icon: EyeOffIcon },
] as const;

export function AboutScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScreenLayout title={t('settings.about.title')} subtitle={t('settings.about.subtitle')}>
            <RowGroup>
                <InfoRow
                    leading={<LauncherIcon source={APP_ICON} />}
                    title={APP_NAME}
                    description={t('settings.about.version', { version: APP_VERSION })}
                />
            </RowGroup>
            <Section title={t('settings.about.privacy')} footnote={t('common.nonAffiliation')}>
                <RowGroup>
                    {PRIVACY_TOPICS.map(({ id, icon }) => (
                        <InfoRow
                            key={id}
                            icon={icon}
                            title={t(`settings.about.topics.${id}.title`)}
                            description={t(`settings.about.topics.${id}.description`)}
                        />
                    ))}
                </RowGroup>
            </Section>
        </ScreenLayout>
    );
}
