import { type FilterSwitches, isFilterActive, type SettingKey } from '../../../src/filters/settings';

export interface RuleIdentity {
    id: string;
    /** Null for a rule that is always on. */
    settingKey: SettingKey | null;
}

export interface RouteScope<RouteName extends string = string> {
    routes?: RouteName[];
    exceptRoutes?: RouteName[];
}

export function selectActiveRules<Rule extends RuleIdentity>(rules: Rule[], switches: FilterSwitches): Rule[] {
    return rules.filter(rule => rule.settingKey === null || isFilterActive(switches, rule.settingKey));
}

/** A rule without `routes` applies on every route but its `exceptRoutes`. No rule applies on `signIn`. */
export function selectRouteRules<Rule extends RouteScope>(rules: Rule[], routeName: string): Rule[] {
    if (routeName === 'signIn') {
        return [];
    }
    return rules.filter(rule => (rule.routes?.includes(routeName) ?? true) && !rule.exceptRoutes?.includes(routeName));
}
