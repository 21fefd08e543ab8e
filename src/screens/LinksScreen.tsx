import LinkIcon from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../components/InfoRow';
import { InstalledAppIcon } from '../components/InstalledAppIcon';
import { LauncherIcon } from '../components/LauncherIcon';
import { LinkRow } from '../components/LinkRow';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { APP_ICON, APP_NAME } from '../constants/app';
import { useDependencies } from '../context/DependenciesContext';
import { useInstalledApps } from '../hooks/blocking/useInstalledApps';
import { useLinkHandling } from '../hooks/useLinkHandling';

/** Leads through the two system pages that make Android send the sites' links to the app. */
export function LinksScreen(): ReactElement {
    const { t } = useTranslation();
    const { links } = useDependencies();
    const handlingQuery = useLinkHandling();
    const appsQuery = useInstalledApps();
    const siteApps = appsQuery.data?.filter(app => app.service !== null) ?? [];

    return (
        <ScreenLayout title={t('links.title')} subtitle={t('links.subtitle')}>
            {handlingQuery.data ? (
                <RowGroup>
                    <InfoRow
                        icon={LinkIcon}
                        tone={handlingQuery.data === 'both' ? 'success' : 'neutral'}
                        title={t(`links.status.${handlingQuery.data}`)}
                        description={t('links.alternatives')}
                    />
                </RowGroup>
            ) : (
                <QueryPlaceholder query={handlingQuery} errorDescription={t('links.loadFailed')} />
            )}
            {siteApps.length > 0 && (
                <Section title={t('links.release.title')}>
                    <RowGroup>
                        {siteApps.map(({ packageName, label }) => (
                            <LinkRow
                                key={packageName}
                                leading={<InstalledAppIcon packageName={packageName} />}
                                title={label}
                                description={t('links.release.description')}
                                onPress={() => links.openLinkSettings(packageName)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            <Section title={t(siteApps.length > 0 ? 'links.claim.secondTitle' : 'links.claim.onlyTitle')}>
                <RowGroup>
                    <LinkRow
                        leading={<LauncherIcon source={APP_ICON} />}
                        title={APP_NAME}
                        description={t('links.claim.description')}
                        onPress={() => links.openLinkSettings(null)}
                    />
                </RowGroup>
            </Section>
        </ScreenLayout>
    );
}
