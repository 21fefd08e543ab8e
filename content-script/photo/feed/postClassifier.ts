import { prepareRules } from '../../shared/selectors';
import type { PhotoConfig } from '../config';
import { createLabelSet } from '../labels';
import { hasFollowButton, hasLabel, readAuthorRow } from './authorRow';

/** Returns the id of the rule that filters `post`, or null. */
type PostClassifier = (post: Element, isFollowed: boolean | undefined) => string | null;

/** Classifies a post by its markup: structure first, whole labels in the author row second. */
export function createPostClassifier({ rules, switches }: PhotoConfig): PostClassifier {
    const neutralLabels = createLabelSet(rules.feed.neutralButtonLabels);
    const postRules = prepareRules(rules.postRules, switches).map(rule => ({
        ...rule,
        selector: rule.selectors.join(),
        labels: createLabelSet(rule.labels),
    }));

    return (post, isFollowed) => {
        const authorRow = readAuthorRow(post);
        const rule = postRules.find(({ settingKey, selector, labels }) => {
            const isMatch = (selector && post.querySelector(selector)) || hasLabel(authorRow, labels);
            return settingKey === 'hideSuggested'
                ? !isFollowed && (isMatch || hasFollowButton(authorRow, neutralLabels))
                : isMatch;
        });
        return rule?.id ?? null;
    };
}
