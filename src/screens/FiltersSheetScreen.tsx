import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { FilterSwitchGroup } from '../components/filters/FilterSwitchGroup';
import type { StackScreenProps } from '../constants/routes';

export function FiltersSheetScreen({ route, navigation }: StackScreenProps<'FiltersSheet'>): ReactElement {
    const { t } = useTranslation();
    const { service } = route.params;
    return (
        <BottomSheet
            title={t('filters.sheetTitle', { site: t(`common.sites.${service}`) })}
            subtitle={t('filters.subtitle')}
            onClose={() => navigation.goBack()}
        >
            <FilterSwitchGroup service={service} />
        </BottomSheet>
    );
}
