import { findAll } from '../../shared/dom/tree';
import type { RuleIdentity } from '../../shared/rules/activeRules';
import { prepareRules } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import { createLabelSet, type TextLabel } from '../labels';
import type { FeedItem } from '../responses/feedPage';
import { hasFollowButton, hasLabel, isButtonLabel, readAuthorRow } from './authorRow';

const TILE_SELECTOR =
    'a:is([href*="/p/"],[href*="/reel/"],[href*="/reels/"]):not([href*="/audio/"],[href*="/liked_by"]):has(img,video)';

/**
 * Who chose to show a post. A post that the user `opened` is never a suggestion. One that is `listed` on a profile or
 * in search results is a suggestion only by its label, and one that the `site` chose also by its Follow button.
 */
export type PostOrigin = 'opened' | 'listed' | 'site';

/** Returns the rule that filters `post`, if any. `item`, the post's entry in a response, overrules the markup. */
export type PostClassifier = (
    post: Element,
    item: FeedItem | undefined,
    origin: PostOrigin,
) => RuleIdentity | undefined;

/** An active rule of `postRules`, prepared for matching. */
export interface PostMatcher extends RuleIdentity {
    /** Null for a rule that has only labels. */
    selector: string | null;
    labels: Set<string>;
}

function matchesMarkup(post: Element, authorRow: TextLabel[], { selector, labels }: PostMatcher): boolean {
    return (selector !== null && post.querySelector(selector) !== null) || hasLabel(authorRow, labels);
}

/** True if `post` has media links to several items. `elementRules` mask the reels among such tiles one by one. */
function hasTileGrid(post: Element): boolean {
    const tileUrls = findAll<HTMLAnchorElement>(TILE_SELECTOR, post).map(tile => tile.pathname);
    return new Set(tileUrls).size > 1;
}

export function createPostMatchers(context: PhotoContext): PostMatcher[] {
    return prepareRules(context, context.config.rules.postRules).map(rule => ({
        ...rule,
        selector: rule.selectors.join() || null,
        labels: createLabelSet(rule.labels),
    }));
}

/** Classifies a post by its structure, and by whole labels in its author row. */
export function createPostClassifier({ config }: PhotoContext, matchers: PostMatcher[]): PostClassifier {
    const neutralLabels = createLabelSet(config.rules.feed.neutralButtonLabels);

    function isSuggestion(post: Element, authorRow: TextLabel[], matcher: PostMatcher, origin: PostOrigin): boolean {
        if (origin === 'site') {
            return matchesMarkup(post, authorRow, matcher) || hasFollowButton(post, authorRow, neutralLabels);
        }
        return (
            origin === 'listed' &&
            matchesMarkup(
                post,
                authorRow.filter(text => !isButtonLabel(text)),
                matcher,
            )
        );
    }

    return (post, item, origin) => {
        const authorRow = readAuthorRow(post);
        return matchers.find(matcher => {
            switch (matcher.settingKey) {
                case 'hideSuggested':
                    return !item?.isFollowed && isSuggestion(post, authorRow, matcher, origin);
                case 'hideShortVideo':
                    return !item?.isOrdinaryPost && matchesMarkup(post, authorRow, matcher) && !hasTileGrid(post);
                default:
                    return matchesMarkup(post, authorRow, matcher);
            }
        });
    };
}
