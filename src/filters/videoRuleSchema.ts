import * as v from 'valibot';
import { createCommonRulesSchema, jsonPathSchema, ruleIdSchema, selectorsSchema, settingKeySchema } from './ruleFields';

const REQUIRED_ROUTE_NAMES = [
    'home',
    'watch',
    'search',
    'subscriptions',
    'short',
    'shortsGrid',
    'posts',
    'explore',
] as const;
/** Routes that version 1 of the rules lacks. */
const OPTIONAL_ROUTE_NAMES = ['channel', 'channelSearch', 'playlist', 'library'] as const;

const commonRulesSchema = createCommonRulesSchema(REQUIRED_ROUTE_NAMES, OPTIONAL_ROUTE_NAMES);

const jsonKeysSchema = v.array(v.pipe(jsonPathSchema, v.excludes('.', 'Expected one JSON key, without dots')));
const jsonPathsSchema = v.array(jsonPathSchema);
const textsSchema = v.array(v.pipe(v.string(), v.nonEmpty()));

/** Removes a renderer and its list item. `paths`, `suffixes` and `urlPrefixes` narrow that down by a value below it. */
const itemRuleSchema = v.pipe(
    v.strictObject({
        id: ruleIdSchema,
        settingKey: settingKeySchema,
        /** Without them, the rule applies to each renderer of a `listPaths` list that is no wrapper and holds no leaf. */
        keys: v.optional(jsonKeysSchema),
        /** Limits the rule to a response that has one of these keys at its root. */
        responseKeys: v.optional(jsonKeysSchema),
        paths: v.optional(jsonPathsSchema),
        suffixes: v.optional(textsSchema),
        /** The value must hold, at any depth, a `url` that starts with one of these. */
        urlPrefixes: v.optional(textsSchema),
    }),
    v.check(rule => Boolean(rule.keys ?? rule.paths ?? rule.urlPrefixes), 'Expected keys, paths or urlPrefixes'),
);

/** Deletes the field at the end of each path, at any depth of a response. */
const fieldRuleSchema = v.strictObject({
    id: ruleIdSchema,
    settingKey: settingKeySchema,
    paths: jsonPathsSchema,
});

const responseRulesSchema = v.strictObject({
    /** A parsed value is a response of the site if it has one of these keys. */
    rootKeys: jsonKeysSchema,
    /** Large values that hold nothing to filter, and are not traversed. */
    leafKeys: jsonKeysSchema,
    /** An object is removed together with the last content under one of these keys. */
    wrapperKeys: jsonKeysSchema,
    /** The list item that loads the next page. */
    continuationKeys: jsonKeysSchema,
    /** A value other than an array at one of these paths is reported as a failure. */
    listPaths: jsonPathsSchema,
    itemRules: v.array(itemRuleSchema),
    fieldRules: v.array(fieldRuleSchema),
});

const elementSelectorsSchema = v.strictObject({
    /** A list of cards: Home, Subscriptions, search results or a channel's tab. */
    feed: selectorsSchema,
    /** One video in a feed. */
    card: selectorsSchema,
    /** A feed that shows none of these is empty. */
    feedContent: selectorsSchema,
    /** Loads the next page when it is in view. */
    continuation: selectorsSchema,
    shortsPlayer: selectorsSchema,
    /** In the Shorts player, the other videos and the controls that lead to them. */
    nextShort: selectorsSchema,
});

export const videoRuleFileSchema = v.strictObject({
    ...commonRulesSchema.entries,
    service: v.literal('video'),
    elements: elementSelectorsSchema,
    responses: responseRulesSchema,
});

export type ItemRule = v.InferOutput<typeof itemRuleSchema>;
export type ResponseRules = v.InferOutput<typeof responseRulesSchema>;
export type VideoRuleFile = v.InferOutput<typeof videoRuleFileSchema>;
export type VideoRuleRouteName = VideoRuleFile['routes'][number]['name'];
