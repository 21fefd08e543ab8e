import FileDownIcon from 'lucide-react-native/icons/file-down';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { MAX_RULE_FILE_BYTES, readRuleFile } from '../../filters/ruleImport';
import { SERVICES } from '../../filters/settings';
import { useFilterRules } from '../../hooks/useFilterRules';
import { useAppSelector } from '../../storage/hooks';
import { importRules, restoreBuiltInRules } from '../../storage/importedRules';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';

export function RuleUpdateSection(): ReactElement {
    const { t } = useTranslation();
    const { fileSystem } = useDependencies();
    const dispatch = useDispatch();
    const showSnackbar = useShowSnackbar();
    const currentRules = { photo: useFilterRules('photo'), video: useFilterRules('video') };
    const hasImportedRules = useAppSelector(state => SERVICES.some(service => state.importedRules[service]));

    async function importRuleFile(): Promise<void> {
        const [uri] = await fileSystem.pickFile();
        if (uri === undefined) {
            return;
        }
        // One byte past the limit identifies an oversized file without loading all of it.
        const result = readRuleFile(await fileSystem.read(uri, MAX_RULE_FILE_BYTES + 1), currentRules);
        if (result.ok) {
            const { service, version } = result.rules;
            dispatch(importRules(result.rules));
            showSnackbar(t('filters.updates.imported', { site: t(`common.sites.${service}`), version }));
        } else {
            showSnackbar(t(`filters.updates.errors.${result.cause}`, { detail: result.detail }));
        }
    }

    function restoreRules(): void {
        dispatch(restoreBuiltInRules());
        showSnackbar(t('filters.updates.restored'));
    }

    return (
        <Section title={t('filters.updates.title')} footnote={t('filters.updates.footnote')}>
            <RowGroup>
                <LinkRow
                    icon={FileDownIcon}
                    title={t('filters.updates.import')}
                    onPress={() => importRuleFile().catch(() => showSnackbar(t('filters.updates.errors.unreadable')))}
                />
                <LinkRow
                    icon={RotateCcwIcon}
                    title={t('filters.updates.restore')}
                    disabled={!hasImportedRules}
                    hasChevron={false}
                    onPress={restoreRules}
                />
            </RowGroup>
        </Section>
    );
}
