import * as v from 'valibot';
import { SETTING_KEYS } from './settings';

export const RULE_FORMAT_VERSION = 1;

const PROTOTYPE_KEYS = ['__proto__', 'constructor', 'prototype'];

/** A rule id appears in reports, so it cannot hold a URL or a sentence. */
export const ruleIdSchema = v.pipe(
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

const routePatternSchema = v.pipe(v.string(), v.startsWith('/'), v.maxLength(200));

/**
 * Returns the schema of the fields that both services' rule files have. A file must define each of `requiredNames`,
 * and can name no route but those, `optionalNames` and `other`, which is the route of a URL that no pattern matches.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The rule types are inferred from it.
export function createCommonRulesSchema<RouteName extends string>(
    requiredNames: readonly RouteName[],
    optionalNames: readonly RouteName[],
) {
    const routeNameSchema = v.picklist([...requiredNames, ...optionalNames, 'other' as const]);
    const routeNamesSchema = v.pipe(v.array(routeNameSchema), v.nonEmpty());

    /** Names a kind of page. The first route with a matching pattern wins; `matchRoute` describes the patterns. */
    const routeSchema = v.strictObject({ name: routeNameSchema, patterns: v.array(routePatternSchema) });

    /** Applies on `routes`, or on every route but `exceptRoutes`. With a null `settingKey` it is always on. */
    const selectorRuleSchema = v.strictObject({
        id: ruleIdSchema,
        settingKey: v.nullable(settingKeySchema),
        routes: v.optional(routeNamesSchema),
        exceptRoutes: v.optional(routeNamesSchema),
        selectors: selectorsSchema,
    });

    /** A page that matches none of `contextSelectors` lacks what the check is about. */
    const checkSchema = v.strictObject({
        ...selectorRuleSchema.entries,
        contextSelectors: v.optional(selectorsSchema),
    });

    /** Reports a missing route as the missing field `routes.<name>`. */
    const requiredRoutesCheck = v.rawCheck<v.InferOutput<typeof routeSchema>[]>(({ dataset, addIssue }) => {
        if (!dataset.typed) {
            return;
        }
        const routes: { name?: string; patterns?: string[] }[] = dataset.value;
        for (const name of requiredNames) {
            if (!routes.some(route => route.name === name && route.patterns?.length)) {
                addIssue({
                    input: undefined,
                    message: `Expected a pattern for the route "${name}"`,
                    path: [{ type: 'unknown', origin: 'key', input: routes, key: name, value: undefined }],
                });
            }
        }
    });

    return v.strictObject({
        formatVersion: v.literal(RULE_FORMAT_VERSION),
        version: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
        routes: v.pipe(v.array(routeSchema), requiredRoutesCheck),
        /** Each rule blocks its `routes`. */
        routeRules: v.array(
            v.strictObject({ id: ruleIdSchema, settingKey: settingKeySchema, routes: routeNamesSchema }),
        ),
        /** Each rule hides the matches of its `selectors`. */
        styleRules: v.array(selectorRuleSchema),
        /** Elements that a filter depends on. Each check fails on a page with its context and no match. */
        requiredElements: v.array(checkSchema),
        /** Targets of a filter that the site always shows. */
        expectedMatches: v.optional(v.array(checkSchema)),
        /** Each check fails while a match of its `selectors` is visible, and passes only on a page with its context. */
        leakChecks: v.optional(v.array(checkSchema)),
        /** While one of these matches, the page is still loading and no check runs. */
        loadingSelectors: v.array(selectorSchema),
    });
}

export type CommonRules = v.InferOutput<ReturnType<typeof createCommonRulesSchema<string>>>;
export type RouteRule = CommonRules['routeRules'][number];
export type SelectorRule = CommonRules['styleRules'][number];
export type SelectorCheck = CommonRules['requiredElements'][number];
