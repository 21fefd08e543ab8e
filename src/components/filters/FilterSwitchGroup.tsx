import type { ReactElement } from 'react';
import { SETTING_KEYS, type Service } from '../../filters/settings';
import { RowGroup } from '../RowGroup';
import { FilterSwitchRow } from './FilterSwitchRow';

interface FilterSwitchGroupProps {
    service: Service;
}

export function FilterSwitchGroup({ service }: FilterSwitchGroupProps): ReactElement {
    return (
        <RowGroup>
            {SETTING_KEYS.map(settingKey => (
                <FilterSwitchRow key={`${service}/${settingKey}`} service={service} settingKey={settingKey} />
            ))}
        </RowGroup>
    );
}
