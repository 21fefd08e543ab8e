import type { RuleIdentity } from '../../../src/filters/activeRules';
import { prepareRules } from '../../shared/selectors';
import type { PhotoConfig } from '../config';
import { createLabelSet } from '../labels';
import type { FeedItem } from '../responses/feedPage';
import { hasFollowButton, hasLabel, readAuthorRow } from './authorRow';

/** Returns the rule that filters `post`, if any. What `item` says of the post overrules its markup. */
type PostClassifier = (post: Element, item: FeedItem | undefined) => RuleIdentity | undefined;

/** Classifies a post by its markup: structure first, whole labels in the author row second. */
export function createPostClassifier({ rules, switches }: PhotoConfig): PostClassifier {
    const neutralLabels = createLabelSet(rules.feed.neutralButtonLabels);
    const postRules = prepareRules(rules.postRules, switches).map(rule => ({
        ...rule,
        selector: rule.selectors.join(),
        labels: createLabelSet(rule.labels),
    }));

    return (post, item) => {
        const authorRow = readAuthorRow(post);
        return postRules.find(({ settingKey, selector, labels }) => {
            const isSuggestionRule = settingKey === 'hideSuggested';
            if ((isSuggestionRule && item?.isFollowed) || (settingKey === 'hideShortVideo' && item?.isOrdinaryPost)) {
                return false;
            }
            return (
                (selector && post.querySelector(selector)) ||
                hasLabel(authorRow, labels) ||
                (isSuggestionRule && hasFollowButton(post, authorRow, neutralLabels))
            );
        });
    };
}
