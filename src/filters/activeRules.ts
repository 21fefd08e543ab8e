import { type FilterSwitches, isFilterActive, type SettingKey } from './settings';

export interface RuleIdentity {
    id: string;
    /** Null for a rule that is always on. */
    settingKey: SettingKey | null;
}

export function selectActiveRules<Rule extends RuleIdentity>(rules: Rule[], switches: FilterSwitches): Rule[] {
    return rules.filter(rule => rule.settingKey === null || isFilterActive(switches, rule.settingKey));
}

/** A rule without `routes` applies on every route. */
export function selectRouteRules<Rule extends { routes?: string[] }>(rules: Rule[], routeName: string): Rule[] {
    return rules.filter(rule => rule.routes?.includes(routeName) ?? true);
}
