import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterStatusGroup } from '../components/filters/FilterStatusGroup';
import { FilterSwitchGroup } from '../components/filters/FilterSwitchGroup';
import { RuleUpdateSection } from '../components/filters/RuleUpdateSection';
import { ScreenLayout } from '../components/ScreenLayout';
import { SegmentedControl } from '../components/SegmentedControl';
import { SERVICES } from '../filters/settings';
import type { StackScreenProps } from '../navigation/routes';

export function FiltersScreen({ route, navigation }: StackScreenProps<'Filters'>): ReactElement {
    const { t } = useTranslation();
    const { service } = route.params;
    return (
        <ScreenLayout title={t('filters.title')} subtitle={t('filters.subtitle')}>
            <SegmentedControl
                label={t('filters.site')}
                values={SERVICES}
                selectedValue={service}
                getLabel={value => t(`common.sites.${value}`)}
                onSelect={value => navigation.setParams({ service: value })}
            />
            <FilterStatusGroup service={service} />
            <FilterSwitchGroup service={service} />
            <RuleUpdateSection />
        </ScreenLayout>
    );
}
