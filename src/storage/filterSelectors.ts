import { createSelector } from '@reduxjs/toolkit';
import { BUILT_IN_RULES } from '../filters/builtInRules';
import type { RuleFile } from '../filters/ruleSchema';
import type { FilterSwitches, Service } from '../filters/settings';
import { UNCHECKED_HEALTH, type ServiceHealth } from './filterHealth';
import type { RootState } from './rootReducer';

/** An app update that ships the same or a later version supersedes the imported rules. */
export function selectImportedRules(state: RootState, service: Service): RuleFile | null {
    const rules = state.importedRules[service];
    return rules && rules.version > BUILT_IN_RULES[service].version ? rules : null;
}

export function selectFilterRules(state: RootState, service: Service): RuleFile {
    return selectImportedRules(state, service) ?? BUILT_IN_RULES[service];
}

/** Results that an earlier version of the app stored for other rules do not count. */
export function selectFilterHealth(state: RootState, service: Service): ServiceHealth {
    const health = state.filterHealth[service];
    return health.rulesVersion === selectFilterRules(state, service).version ? health : UNCHECKED_HEALTH;
}

/** The stored switches, with "Messages only for now" applied. */
export const selectFilterSwitches = createSelector(
    [
        (state: RootState, service: Service) => state.filterSettings[service],
        (state: RootState, service: Service) => selectFilterHealth(state, service).isMessagesOnlyForNow,
    ],
    (switches, isMessagesOnlyForNow): FilterSwitches =>
        isMessagesOnlyForNow ? { ...switches, messagesOnly: true } : switches,
);
