import { useNavigation } from '@react-navigation/native';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { RuleCheck } from '../../filters/ruleChecks';
import type { Service } from '../../filters/settings';
import { dismissFailures } from '../../storage/filterHealth';
import { describeAffectedFilters } from '../../utils/filterFailures';
import { NoticeBanner } from '../NoticeBanner';
import { ToolbarButton } from '../ToolbarButton';

interface FilterFailureBannerProps {
    service: Service;
    failures: RuleCheck[];
}

export function FilterFailureBanner({ service, failures }: FilterFailureBannerProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useDispatch();

    return (
        <NoticeBanner
            icon={ShieldAlertIcon}
            tone="warning"
            message={t('filters.health.failing')}
            detail={describeAffectedFilters(service, failures, t)}
            onPress={() => navigation.navigate('Filters', { service })}
            trailing={
                <ToolbarButton
                    icon={XIcon}
                    label={t('common.dismiss')}
                    onPress={() => dispatch(dismissFailures(service))}
                />
            }
        />
    );
}
