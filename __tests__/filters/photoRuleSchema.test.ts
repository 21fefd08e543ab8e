import * as v from 'valibot';
import { photoRuleFileSchema } from '../../src/filters/photoRuleSchema';
import photoRules from '../../src/filters/rules/photo.json';

const RULE = { id: 'test', settingKey: 'hideAds' };

test.each([
    ['listRules.0.path', { listRules: [{ ...RULE, path: 'data.__proto__' }] }],
    ['feedItemRules.0.paths.0', { feedItemRules: [{ ...RULE, paths: ['constructor.prototype'] }] }],
    ['styleRules.0.id', { styleRules: [{ ...RULE, id: 'a]{color:red}', selectors: ['a'] }] }],
    ['styleRules.0.click', { styleRules: [{ ...RULE, selectors: ['a'], click: true }] }],
    ['routes.0.patterns.0', { routes: [{ name: 'home', patterns: ['https://example.com/'] }, ...photoRules.routes] }],
])('rejects an unsafe value at %s', (expectedPath, fields) => {
    const { issues } = v.safeParse(photoRuleFileSchema, { ...photoRules, ...fields });

    expect(issues?.map(issue => v.getDotPath(issue))).toEqual([expectedPath]);
});

test('the built-in rules name only routes that they define', () => {
    const { routes, routeRules, styleRules, elementRules, requiredElements } = v.parse(photoRuleFileSchema, photoRules);
    const rules = [...routeRules, ...styleRules, ...elementRules, ...requiredElements];

    expect(routes.map(route => route.name)).toEqual(expect.arrayContaining(rules.flatMap(rule => rule.routes ?? [])));
});
