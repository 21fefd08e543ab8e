import type { RuleIdentity } from '../../shared/rules/activeRules';
import { prepareRules } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import { createLabelSet, type TextLabel } from '../labels';
import type { FeedItem } from '../responses/feedPage';
import { hasFollowButton, hasLabel, isButtonLabel, readAuthorRow } from './authorRow';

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

interface PostMatcher extends RuleIdentity {
    selector: string;
    labels: Set<string>;
}

function matchesMarkup(post: Element, authorRow: TextLabel[], { selector, labels }: PostMatcher): boolean {
    return (selector !== '' && post.querySelector(selector) !== null) || hasLabel(authorRow, labels);
}

/** Outside the feed, a whole grid of tiles can be one `article`, which has no timestamp or action bar. */
function isTileGrid(post: Element): boolean {
    return !post.querySelector('time,section') && post.querySelectorAll('a:has(img,video)').length > 1;
}

/** Classifies a post by the `postRules`: its structure, and whole labels in its author row. */
export function createPostClassifier(context: PhotoContext): PostClassifier {
    const { feed, postRules } = context.config.rules;
    const neutralLabels = createLabelSet(feed.neutralButtonLabels);
    const matchers: PostMatcher[] = prepareRules(context, postRules).map(rule => ({
        ...rule,
        selector: rule.selectors.join(),
        labels: createLabelSet(rule.labels),
    }));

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
                    return !item?.isOrdinaryPost && matchesMarkup(post, authorRow, matcher) && !isTileGrid(post);
                default:
                    return matchesMarkup(post, authorRow, matcher);
            }
        });
    };
}
