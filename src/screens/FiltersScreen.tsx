import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterStatusGroup } from '../components/filters/FilterStatusGroup';
import { FilterSwitchGroup } from '../components/filters/FilterSwitchGroup';
import { RuleUpdateSection } from '../components/filters/RuleUpdateSection';
import { StartPageSection } from '../components/filters/StartPageSection';
import { ScreenLayout } from '../components/ScreenLayout';
import { SegmentedControl } from '../components/SegmentedControl';
import { SERVICES, type Service } from '../filters/settings';
import type { StackScreenProps } from '../constants/routes';

export function FiltersScreen({ route, navigation }: StackScreenProps<'Filters'>): ReactElement {
    const { t } = useTranslation();
    const { service } = route.params;

    function selectService(selectedService: Service): void {
        navigation.setParams({ service: selectedService });
    }

    return (
        <ScreenLayout title={t('filters.title')} subtitle={t('filters.subtitle')}>
            <SegmentedControl
                label={t('filters.site')}
                values={SERVICES}
                selectedValue={service}
                getLabel={value => t(`common.sites.${value}`)}
                onSelect={selectService}
            />
            <FilterStatusGroup service={service} />
            <FilterSwitchGroup service={service} />
            <StartPageSection service={service} />
            <RuleUpdateSection service={service} onSelectService={selectService} />
        </ScreenLayout>
    );
}
