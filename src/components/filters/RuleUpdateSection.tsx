import FileDownIcon from 'lucide-react-native/icons/file-down';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { Service } from '../../filters/settings';
import { useRuleImport } from '../../hooks/useRuleImport';
import { selectFilterRules, selectImportedRules } from '../../storage/filterSelectors';
import { useAppSelector, useChangeSettings } from '../../storage/hooks';
import { restoreBuiltInRules } from '../../storage/importedRules';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

interface RuleUpdateSectionProps {
    service: Service;
    onSelectService: (service: Service) => void;
}

export function RuleUpdateSection({ service, onSelectService }: RuleUpdateSectionProps): ReactElement {
    const { t } = useTranslation();
    const changeSettings = useChangeSettings();
    const showSnackbar = useShowSnackbar();
    const importRuleFile = useRuleImport(onSelectService);
    const { version } = useAppSelector(state => selectFilterRules(state, service));
    const isImported = useAppSelector(state => selectImportedRules(state, service) !== null);

    async function restoreRules(): Promise<void> {
        if (await changeSettings(restoreBuiltInRules(service))) {
            showSnackbar(t('filters.updates.restored', { site: t(`common.sites.${service}`) }));
        }
    }

    return (
        <Section title={t('filters.updates.title')} footnote={t('filters.updates.footnote')}>
            <RowGroup>
                <LinkRow
                    icon={FileDownIcon}
                    title={t('filters.updates.import')}
                    description={t(isImported ? 'filters.version.imported' : 'filters.version.builtIn', { version })}
                    onPress={importRuleFile}
                />
                {isImported && (
                    <LinkRow
                        icon={RotateCcwIcon}
                        title={t('filters.updates.restore')}
                        hasChevron={false}
                        onPress={restoreRules}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
