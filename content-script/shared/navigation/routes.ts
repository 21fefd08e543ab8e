import type { RouteRule } from '../../../src/filters/ruleFields';
import type { FilterSwitches, SettingKey } from '../../../src/filters/settings';
import { selectActiveRules, selectRouteRules } from '../rules/activeRules';

export interface Route<RouteName extends string> {
    name: RouteName;
    patterns: string[];
}

export interface RouteMatch<RouteName extends string = string> {
    name: RouteName;
    /** The value at the pattern's `:id`. */
    id: string | null;
}

export type AccessDecision = { action: 'allow' } | { action: 'block'; settingKey: SettingKey };

export type RouteDecision =
    | AccessDecision
    /** `fallback` applies when the site keeps undoing the redirect. */
    | { action: 'redirect'; url: string; fallback: RouteDecision }
    | { action: 'returnToChat' };

type PatternMatch = Pick<RouteMatch, 'id'> | null;

function splitPath(path: string): string[] {
    return path.split('/').filter(segment => segment !== '');
}

function matchValue(expected: string, actual: string | null | undefined): PatternMatch {
    if (!actual) {
        return null;
    }
    if (expected === ':id') {
        return { id: actual };
    }
    return expected === '*' || expected.toLowerCase() === actual.toLowerCase() ? { id: null } : null;
}

function mergeMatches(first: PatternMatch, second: PatternMatch): PatternMatch {
    return first && second && { id: first.id ?? second.id };
}

/** Matches `expectedSegments` against `segments` from `startIndex` on, ignoring any further segments. */
function matchSegmentsAt(expectedSegments: string[], segments: string[], startIndex: number): PatternMatch {
    return expectedSegments.reduce<PatternMatch>(
        (match, expected, index) => mergeMatches(match, matchValue(expected, segments[startIndex + index])),
        { id: null },
    );
}

function matchPath(pathPattern: string, segments: string[]): PatternMatch {
    const patternSegments = splitPath(pathPattern);
    const expectedSegments = patternSegments.filter(segment => segment !== '**');
    const extraSegmentCount = segments.length - expectedSegments.length;
    const firstStartIndex = patternSegments.at(-1) === '**' ? 0 : extraSegmentCount;
    const lastStartIndex = patternSegments[0] === '**' ? extraSegmentCount : 0;
    for (let startIndex = firstStartIndex; startIndex <= lastStartIndex; startIndex++) {
        const match = matchSegmentsAt(expectedSegments, segments, startIndex);
        if (match) {
            return match;
        }
    }
    return null;
}

function matchPattern(pattern: string, segments: string[], url: URL): PatternMatch {
    const [pathPattern = '', query] = pattern.split('?');
    let match = matchPath(pathPattern, segments);
    if (match && query) {
        new URLSearchParams(query).forEach((expected, key) => {
            match = mergeMatches(match, matchValue(expected, url.searchParams.get(key)));
        });
    }
    return match;
}

/**
 * Returns the first of `routes` with a pattern that matches `url`, or the route `other`. In a pattern, `*` is any one
 * segment or query value, `:id` is the same and is captured, and a first or last `**` is any number of segments.
 * Case, a trailing slash and query parameters that the pattern does not name are ignored.
 */
export function matchRoute<RouteName extends string>(
    routes: Route<RouteName>[],
    url: URL,
): RouteMatch<RouteName | 'other'> {
    const segments = splitPath(url.pathname);
    for (const { name, patterns } of routes) {
        for (const pattern of patterns) {
            const match = matchPattern(pattern, segments, url);
            if (match) {
                return { name, id: match.id };
            }
        }
    }
    return { name: 'other', id: null };
}

/** Blocks `routeName` if an active rule names it, and allows it otherwise. */
export function applyRouteRules(routeRules: RouteRule[], switches: FilterSwitches, routeName: string): AccessDecision {
    const [rule] = selectRouteRules(selectActiveRules(routeRules, switches), routeName);
    return rule ? { action: 'block', settingKey: rule.settingKey } : { action: 'allow' };
}
