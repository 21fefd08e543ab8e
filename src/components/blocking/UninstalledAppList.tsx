import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstalledApps } from '../../hooks/blocking/useInstalledApps';
import { useAppSelector } from '../../storage/hooks';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

/** Lists the stored rules whose app is not installed, so that they can be removed. */
export function UninstalledAppList(): ReactElement | null {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const installedApps = useInstalledApps().data;
    const storedRules = useAppSelector(state => state.blockRules.byPackageName);
    const rules = Object.values(storedRules).filter(rule =>
        installedApps?.every(app => app.packageName !== rule.packageName),
    );
    if (rules.length === 0) {
        return null;
    }
    return (
        <Section title={t('blocking.apps.uninstalled.title')}>
            <RowGroup>
                {rules.map(rule => (
                    <LinkRow
                        key={rule.packageName}
                        title={rule.label}
                        onPress={() => navigate('AppRule', { app: rule })}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
