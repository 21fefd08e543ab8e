import * as v from 'valibot';
import { SETTING_KEYS } from './settings';

export const RULE_FORMAT_VERSION = 1;

const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'prototype'];

/** A rule id or a route name. */
export const nameSchema = v.pipe(
    v.string(),
    v.regex(/^[a-z][a-zA-Z0-9-]{0,63}$/, 'Expected up to 64 letters, digits and hyphens, starting with a-z'),
);

export const settingKeySchema = v.picklist(SETTING_KEYS);

/** Only a browser can parse a selector, so the page reports an invalid one. */
export const selectorSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(1000));

export const selectorsSchema = v.pipe(v.array(selectorSchema), v.nonEmpty());

export const labelSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(100));

/** One JSON key, or several joined by dots. */
export const jsonPathSchema = v.pipe(
    v.string(),
    v.regex(/^\w+(\.\w+)*$/, 'Expected JSON keys joined by dots'),
    v.check(
        path => !path.split('.').some(key => PROTOTYPE_KEYS.includes(key)),
        `Expected no key named ${PROTOTYPE_KEYS.join(', ')}`,
    ),
);

export const routeNamesSchema = v.pipe(v.array(nameSchema), v.nonEmpty());

/** Names a kind of page. The first route with a matching pattern wins; `matchRoute` describes the patterns. */
const routeSchema = v.strictObject({
    name: nameSchema,
    patterns: v.array(v.pipe(v.string(), v.startsWith('/'), v.maxLength(200))),
});

/** Blocks `routes`. */
const routeRuleSchema = v.strictObject({
    id: nameSchema,
    settingKey: settingKeySchema,
    routes: routeNamesSchema,
});

/** Hides what `selectors` match: on every route without `routes`, and always with a null `settingKey`. */
const styleRuleSchema = v.strictObject({
    id: nameSchema,
    settingKey: v.nullable(settingKeySchema),
    routes: v.optional(routeNamesSchema),
    selectors: selectorsSchema,
});

/** Reports `settingKey` as failing when a loaded page of `routes` matches none of `selectors`. */
const requiredElementSchema = v.strictObject({
    id: nameSchema,
    settingKey: v.nullable(settingKeySchema),
    routes: routeNamesSchema,
    selectors: selectorsSchema,
});

/** The fields that the rule files of both services have. */
export const commonRulesSchema = v.strictObject({
    formatVersion: v.literal(RULE_FORMAT_VERSION),
    version: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
    routes: v.array(routeSchema),
    routeRules: v.array(routeRuleSchema),
    styleRules: v.array(styleRuleSchema),
    requiredElements: v.array(requiredElementSchema),
    /** While one of these matches, the page is still loading and no element is required. */
    loadingSelectors: v.array(selectorSchema),
});

export type Route = v.InferOutput<typeof routeSchema>;
export type RouteRule = v.InferOutput<typeof routeRuleSchema>;
export type RequiredElement = v.InferOutput<typeof requiredElementSchema>;
export type CommonRules = v.InferOutput<typeof commonRulesSchema>;
