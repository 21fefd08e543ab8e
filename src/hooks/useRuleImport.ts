import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDependencies } from '../context/DependenciesContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import { MAX_RULE_FILE_BYTES, MAX_SELECTOR_COUNT, readRuleFile } from '../filters/ruleImport';
import type { RuleFile } from '../filters/ruleSchema';
import type { Service } from '../filters/settings';
import { selectFilterRules, selectImportedRules } from '../storage/filterSelectors';
import { useChangeSettings } from '../storage/hooks';
import { importRules } from '../storage/importedRules';
import type { RootState } from '../storage/rootReducer';

/** Returns a function that imports a file of the user's choice. `showService` receives the service that it is for. */
export function useRuleImport(showService: (service: Service) => void): () => Promise<void> {
    const { t } = useTranslation();
    const { fileSystem } = useDependencies();
    const store = useStore<RootState>();
    const changeSettings = useChangeSettings();
    const showSnackbar = useShowSnackbar();

    /** Resolves to null when the user cancels the picker. */
    async function readPickedBytes(): Promise<Uint8Array | null> {
        const [uri] = await fileSystem.pickFile();
        if (uri === undefined) {
            return null;
        }
        // One byte past the limit identifies an oversized file. The library's "ascii" is one character per byte.
        const byteString = await fileSystem.read(uri, MAX_RULE_FILE_BYTES + 1, 0, 'ascii');
        return Uint8Array.from(byteString, character => character.charCodeAt(0));
    }

    async function applyRules(rules: RuleFile): Promise<void> {
        const { service, version } = rules;
        const currentVersion = selectFilterRules(store.getState(), service).version;
        showService(service);
        if (version <= currentVersion) {
            const cause = selectImportedRules(store.getState(), service) ? 'notNewerThanImport' : 'notNewer';
            showSnackbar(t(`filters.updates.errors.${cause}`, { version: currentVersion }));
        } else if (await changeSettings(importRules(rules))) {
            showSnackbar(t('filters.updates.imported', { site: t(`common.sites.${service}`), version }));
        }
    }

    async function importPickedFile(): Promise<void> {
        const bytes = await readPickedBytes();
        const result = bytes && readRuleFile(bytes);
        if (result?.ok) {
            await applyRules(result.rules);
        } else if (result) {
            const { cause, detail } = result;
            showSnackbar(t(`filters.updates.errors.${cause}`, { detail, maxCount: MAX_SELECTOR_COUNT }));
        }
    }

    return () => importPickedFile().catch(() => showSnackbar(t('filters.updates.errors.unreadable')));
}
