import { BUILT_IN_RULES } from '../filters/builtInRules';
import { selectNewerRules } from '../filters/ruleImport';
import type { RuleFile } from '../filters/ruleSchema';
import type { Service } from '../filters/settings';
import { useAppSelector } from '../storage/hooks';

export function useFilterRules(service: Service): RuleFile {
    return useAppSelector(state => selectNewerRules(BUILT_IN_RULES[service], state.importedRules[service]));
}
