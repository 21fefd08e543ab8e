import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BUILT_IN_RULES } from '../../filters/builtInRules';
import { SETTING_KEYS, type Service } from '../../filters/settings';
import { useFilterRules } from '../../hooks/useFilterRules';
import { useAppSelector } from '../../storage/hooks';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';

interface FilterStatusGroupProps {
    service: Service;
}

export function FilterStatusGroup({ service }: FilterStatusGroupProps): ReactElement {
    const { t } = useTranslation();
    const rules = useFilterRules(service);
    const failingKeys = useAppSelector(state => state.filterHealth[service]);

    const source = rules === BUILT_IN_RULES[service] ? 'builtIn' : 'imported';
    const versionText = t(`filters.version.${source}`, { version: rules.version });
    const failingTitles = SETTING_KEYS.filter(key => failingKeys.includes(key)).map(key =>
        t(`filters.${service}.${key}.title`),
    );
    const affectedText = failingKeys.includes(null)
        ? t('filters.health.allAffected')
        : t('filters.health.affected', { filters: failingTitles.join(', ') });

    return (
        <RowGroup>
            {failingKeys.length === 0 ? (
                <InfoRow
                    icon={ShieldCheckIcon}
                    tone="success"
                    title={t('filters.health.healthy')}
                    description={versionText}
                />
            ) : (
                <InfoRow
                    icon={ShieldAlertIcon}
                    tone="warning"
                    title={t('filters.health.failing')}
                    description={`${affectedText}\n${versionText}`}
                />
            )}
        </RowGroup>
    );
}
