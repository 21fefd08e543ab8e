import { selectActiveRules, selectRouteRules } from './activeRules';
import type { Route, RouteRule } from './ruleFields';
import type { FilterSwitches, SettingKey } from './settings';

export interface RouteMatch {
    /** "other" when no pattern matches. */
    name: string;
    /** The value at the pattern's `:id`. */
    id: string | null;
}

export type RouteDecision =
    | { action: 'allow' }
    | { action: 'redirect'; url: string }
    | { action: 'block'; settingKey: SettingKey }
    | { action: 'returnToChat' };

function splitPath(path: string): string[] {
    return path.split('/').filter(segment => segment !== '');
}

function matchPattern(pattern: string, url: URL): Pick<RouteMatch, 'id'> | null {
    const [path = '', query] = pattern.split('?');
    const expectedValues = splitPath(path);
    let actualValues = splitPath(url.pathname);
    if (expectedValues.at(-1) === '**') {
        expectedValues.pop();
        actualValues = actualValues.slice(0, expectedValues.length);
    }
    if (actualValues.length !== expectedValues.length) {
        return null;
    }
    new URLSearchParams(query).forEach((expected, key) => {
        expectedValues.push(expected);
        actualValues.push(url.searchParams.get(key) ?? '');
    });
    const isMatch = actualValues.every((actual, index) => {
        const expected = expectedValues[index];
        return expected === '*' || expected === ':id'
            ? actual !== ''
            : actual.toLowerCase() === expected?.toLowerCase();
    });
    return isMatch ? { id: actualValues[expectedValues.indexOf(':id')] ?? null } : null;
}

/**
 * Returns the first route with a matching pattern. In a pattern, `*` is any one segment or query value, `:id` is the
 * same and is captured, and a final `**` is the rest of the path, if any. Case, a trailing slash and query parameters
 * that the pattern does not name are ignored.
 */
export function matchRoute(routes: Route[], url: URL): RouteMatch {
    for (const { name, patterns } of routes) {
        for (const pattern of patterns) {
            const match = matchPattern(pattern, url);
            if (match) {
                return { name, id: match.id };
            }
        }
    }
    return { name: 'other', id: null };
}

/** Blocks the route if an active rule names it, and allows it otherwise. */
export function applyRouteRules(routeRules: RouteRule[], switches: FilterSwitches, routeName: string): RouteDecision {
    const [rule] = selectRouteRules(selectActiveRules(routeRules, switches), routeName);
    return rule ? { action: 'block', settingKey: rule.settingKey } : { action: 'allow' };
}
