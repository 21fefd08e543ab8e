import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShieldIcon from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Service } from '../../filters/settings';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFilterFailures } from '../../hooks/useFilterFailures';
import { selectFilterHealth } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';
import { FilterFailureGroup } from './FilterFailureGroup';

interface FilterStatusGroupProps {
    service: Service;
}

export function FilterStatusGroup({ service }: FilterStatusGroupProps): ReactElement {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormat();
    const { checkedAt } = useAppSelector(state => selectFilterHealth(state, service));
    const failures = useFilterFailures(service);

    if (failures.length > 0) {
        return <FilterFailureGroup service={service} failures={failures} />;
    }
    return (
        <RowGroup>
            {checkedAt === null ? (
                <InfoRow
                    icon={ShieldIcon}
                    title={t('filters.health.unchecked.title')}
                    description={t('filters.health.unchecked.description', { site: t(`common.sites.${service}`) })}
                />
            ) : (
                <InfoRow
                    icon={ShieldCheckIcon}
                    tone="success"
                    title={t('filters.health.healthy.title')}
                    description={t('filters.health.healthy.description', { time: formatDateTime(checkedAt) })}
                />
            )}
        </RowGroup>
    );
}
