import type { EventChannel } from '../../shared/context/eventChannel';
import { createElementObserver } from '../../shared/dom/elementObserver';
import { isVisible } from '../../shared/dom/tree';
import type { RuleIdentity } from '../../shared/rules/activeRules';
import { EMPTY_SELECTOR, prepareSelector } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import { hasLabel } from '../feed/authorRow';
import type { PostMatcher } from '../feed/postClassifier';
import { readLabels } from '../labels';

const CHECK: RuleIdentity = { id: 'story-ads', settingKey: 'hideAds' };
/** Excludes the reply field, whose text the user types. */
const LABEL_SELECTOR = ':is(a,span,div):not(:has(*),:read-write)';

/**
 * Fails as soon as the story viewer shows an ad's label or link, because an ad can end before a page check runs.
 * Passes when `prunedLists` reports removed ads.
 */
export function startStoryAdCheck(
    context: PhotoContext,
    matchers: PostMatcher[],
    prunedLists: EventChannel<RuleIdentity>,
): void {
    const { config, route, failures } = context;
    const postSelector = prepareSelector(context, 'post-selectors', config.rules.feed.postSelectors);

    for (const matcher of matchers.filter(({ settingKey }) => settingKey === CHECK.settingKey)) {
        const selector = matcher.selector ?? EMPTY_SELECTOR;
        const setObserving = createElementObserver(context, {
            id: 'story-ad-check',
            selector: `${selector},${LABEL_SELECTOR}`,
            characterData: true,
            leafSelector: postSelector,
            onElement(element): void {
                // The feed stays mounted under the viewer.
                if (element.closest(postSelector)) {
                    return;
                }
                if (
                    (element.matches(selector) || hasLabel(readLabels(element), matcher.labels)) &&
                    isVisible(element)
                ) {
                    failures.setRuleFailure(CHECK, 'leak', true);
                }
            },
        });
        route.subscribe('story-ad-check-route', ({ name }) => setObserving(name === 'story'));
    }

    prunedLists.addListener('story-ad-check-pruning', ({ settingKey }) => {
        if (settingKey === CHECK.settingKey) {
            failures.setRuleFailure(CHECK, 'leak', false);
        }
    });
}
