import * as v from 'valibot';
import {
    createCommonRulesSchema,
    jsonPathSchema,
    labelSchema,
    ruleIdSchema,
    selectorSchema,
    selectorsSchema,
    settingKeySchema,
} from './ruleFields';

const REQUIRED_ROUTE_NAMES = [
    'home',
    'following',
    'inbox',
    'chat',
    'explore',
    'search',
    'results',
    'people',
    'story',
    'post',
    'postDetails',
    'reel',
    'reelList',
    'profile',
    'profileReels',
    'activity',
] as const;
/** Routes that version 1 of the rules lacks. */
const OPTIONAL_ROUTE_NAMES = ['call', 'create', 'reelDetails'] as const;

const commonRulesSchema = createCommonRulesSchema(REQUIRED_ROUTE_NAMES, OPTIONAL_ROUTE_NAMES);

const ruleEntries = { id: ruleIdSchema, settingKey: settingKeySchema };
const labelsSchema = v.array(labelSchema);

/** Drops a feed item that has a value at one of `paths`: any value, or one of `values`. */
const feedItemRuleSchema = v.strictObject({
    ...ruleEntries,
    paths: v.pipe(v.array(jsonPathSchema), v.nonEmpty()),
    values: v.optional(labelsSchema),
});

/** Empties the array at `path`, whose first key may be at any depth of a response. */
const listRuleSchema = v.strictObject({ ...ruleEntries, path: jsonPathSchema });

/** Masks a feed post that contains a match of `selectors`, or has one of `labels` in its author row. */
const postRuleSchema = v.strictObject({
    ...ruleEntries,
    selectors: v.array(selectorSchema),
    labels: labelsSchema,
});

/** Marks each match of `selectors` together with the wrappers that hold nothing else, so that no gap remains. */
const elementRuleSchema = v.strictObject({
    ...commonRulesSchema.entries.styleRules.item.entries,
    ...ruleEntries,
    mark: v.picklist(['hidden', 'masked']),
});

const feedSchema = v.strictObject({
    /** Holds a page of the feed. Its first key may be at any depth of a response. */
    connectionPath: jsonPathSchema,
    /** Keys that only a feed item has. They identify a page of the feed that is not at `connectionPath`. */
    itemKeys: v.optional(v.array(jsonPathSchema)),
    /** The key of the feed item that separates followed posts from suggestions. */
    dividerKey: jsonPathSchema,
    /** Values of `inventory_source`. */
    followedSources: labelsSchema,
    unfollowedSources: labelsSchema,
    postSelectors: selectorsSchema,
    /** Elements that load the next page when they enter the viewport. */
    loaderSelectors: selectorsSchema,
    /** Parts of the "You're all caught up" divider. */
    dividerSelectors: selectorsSchema,
    dividerLabels: labelsSchema,
    /** The "See all" link of a block of suggested accounts. */
    accountsLinkSelectors: selectorsSchema,
    /** Text buttons in an author row that do not mean "Follow". */
    neutralButtonLabels: labelsSchema,
});

export const photoRuleFileSchema = v.strictObject({
    ...commonRulesSchema.entries,
    service: v.literal('photo'),
    feed: feedSchema,
    feedItemRules: v.array(feedItemRuleSchema),
    listRules: v.array(listRuleSchema),
    postRules: v.array(postRuleSchema),
    elementRules: v.array(elementRuleSchema),
    /** The element around each reel of the overlay that a chat opens. */
    reelItemSelectors: selectorsSchema,
});

export type PhotoRuleFile = v.InferOutput<typeof photoRuleFileSchema>;
export type PhotoRuleRouteName = PhotoRuleFile['routes'][number]['name'];
export type FeedRules = v.InferOutput<typeof feedSchema>;
export type FeedItemRule = v.InferOutput<typeof feedItemRuleSchema>;
export type ElementRule = v.InferOutput<typeof elementRuleSchema>;
