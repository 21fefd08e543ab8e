import DownloadIcon from 'lucide-react-native/icons/download';
import InboxIcon from 'lucide-react-native/icons/inbox';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { findFaultyPart, type RuleCheck } from '../../filters/ruleChecks';
import type { Service } from '../../filters/settings';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { setMessagesOnlyForNow } from '../../storage/filterHealth';
import { selectFilterHealth, selectImportedRules } from '../../storage/filterSelectors';
import { useAppSelector } from '../../storage/hooks';
import { describeAffectedFilters } from '../../utils/filterFailures';
import { InfoRow } from '../InfoRow';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { FailureReportRow } from './FailureReportRow';

interface FilterFailureGroupProps {
    service: Service;
    failures: RuleCheck[];
}

/** Says what is failing and why, and offers the three ways to deal with it. */
export function FilterFailureGroup({ service, failures }: FilterFailureGroupProps): ReactElement {
    const { t } = useTranslation();
    const { updatesUrl } = useDependencies();
    const dispatch = useDispatch();
    const openExternalUrl = useOpenExternalUrl();
    const areRulesImported = useAppSelector(state => selectImportedRules(state, service) !== null);
    const { messagesOnly } = useAppSelector(state => state.filterSettings[service]);
    const { isMessagesOnlyForNow } = useAppSelector(state => selectFilterHealth(state, service));

    const faultyPart = findFaultyPart(failures, areRulesImported);
    const advice = t(`filters.health.advice.${faultyPart}`, { site: t(`common.sites.${service}`) });

    return (
        <RowGroup>
            <InfoRow
                icon={ShieldAlertIcon}
                tone="warning"
                title={t('filters.health.failing')}
                description={`${describeAffectedFilters(service, failures, t)}\n${advice}`}
            />
            {!messagesOnly && (
                <SwitchRow
                    icon={InboxIcon}
                    title={t(`filters.health.messagesOnlyForNow.${service}`)}
                    description={t('filters.health.messagesOnlyForNow.description')}
                    value={isMessagesOnlyForNow}
                    onValueChange={isOn => dispatch(setMessagesOnlyForNow({ service, isOn }))}
                />
            )}
            {updatesUrl !== null && (
                <LinkRow
                    icon={DownloadIcon}
                    title={t('filters.health.getUpdate.title')}
                    description={t('filters.health.getUpdate.description')}
                    onPress={() => openExternalUrl(updatesUrl)}
                />
            )}
            <FailureReportRow service={service} failures={failures} />
        </RowGroup>
    );
}
