import * as v from 'valibot';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { ruleFileSchema } from '../../src/filters/ruleSchema';
import { SERVICES } from '../../src/filters/settings';
import photoRulesVersion1 from './fixtures/photoRulesVersion1.json';
import videoRulesVersion1 from './fixtures/videoRulesVersion1.json';

const RULE = { id: 'test', settingKey: 'hideAds' };
const SELECTOR_RULE = { ...RULE, selectors: ['p'] };

function getIssues(rules: object) {
    return v.safeParse(ruleFileSchema, rules).issues?.map(issue => [v.getDotPath(issue), issue.message]);
}

describe.each(SERVICES)('a %s rule file', service => {
    const rules = BUILT_IN_RULES[service];

    test.each([
        ['routes.0.name', { routes: [{ name: 'shorts', patterns: ['/a'] }, ...rules.routes] }],
        ['routeRules.0.routes.1', { routeRules: [{ ...RULE, routes: ['home', 'shorts'] }] }],
        ['styleRules.0.routes.0', { styleRules: [{ ...SELECTOR_RULE, routes: ['shorts'] }] }],
        ['styleRules.0.exceptRoutes.0', { styleRules: [{ ...SELECTOR_RULE, exceptRoutes: ['shorts'] }] }],
        ['requiredElements.0.routes.0', { requiredElements: [{ ...SELECTOR_RULE, routes: ['shorts'] }] }],
        ['expectedMatches.0.routes.0', { expectedMatches: [{ ...SELECTOR_RULE, routes: ['shorts'] }] }],
        ['leakChecks.0.routes.0', { leakChecks: [{ ...SELECTOR_RULE, routes: ['shorts'] }] }],
    ])('is refused for an unknown route at %s', (expectedPath, fields) => {
        expect(getIssues({ ...rules, ...fields })).toEqual([[expectedPath, expect.stringContaining('"shorts"')]]);
    });

    test('is refused without a required route', () => {
        const routes = rules.routes.filter(route => route.name !== 'explore');

        expect(getIssues({ ...rules, routes })).toEqual([
            ['routes.explore', 'Expected a pattern for the route "explore"'],
        ]);
    });

    test('is refused when a required route has no pattern', () => {
        const routes = rules.routes.map(route => (route.name === 'home' ? { ...route, patterns: [] } : route));

        expect(getIssues({ ...rules, routes })).toEqual([['routes.home', 'Expected a pattern for the route "home"']]);
    });

    test('has no input value in the issue of a missing route, as for a missing field', () => {
        expect(v.safeParse(ruleFileSchema, { ...rules, routes: [] }).issues?.[0]).toMatchObject({ input: undefined });
    });

    test('cannot name the sign-in route', () => {
        expect(getIssues({ ...rules, routeRules: [{ ...RULE, routes: ['signIn'] }] })).toHaveLength(1);
    });

    test('can name the route of unmatched URLs', () => {
        expect(getIssues({ ...rules, routeRules: [{ ...RULE, routes: ['other'] }] })).toBeUndefined();
    });
});

test('an element rule is refused for an unknown route', () => {
    const elementRules = [{ ...SELECTOR_RULE, mark: 'hidden', routes: ['short'] }];

    expect(getIssues({ ...BUILT_IN_RULES.photo, elementRules })).toEqual([
        ['elementRules.0.routes.0', expect.any(String)],
    ]);
});

test.each([photoRulesVersion1, videoRulesVersion1])('version 1 of the $service rules loads unchanged', rules => {
    const update = { ...rules, version: 1000 };

    expect(v.parse(ruleFileSchema, update)).toEqual(update);
});
