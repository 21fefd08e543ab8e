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
/** The viewer shows a highlight's title, which its author chose, where an ad has its label. */
const HIGHLIGHT_PATH_PREFIX = '/stories/highlights/';

function observeStoryAds(context: PhotoContext, { selector, labels }: PostMatcher, onAd: () => void): void {
    const { config, route } = context;
    const postSelector = prepareSelector(context, 'post-selectors', config.rules.feed.postSelectors);
    const adSelector = selector ?? EMPTY_SELECTOR;
    /** Texts of the page that opened the story, such as a message, which stays mounted under the viewer. */
    const openerLabels = new WeakSet<Element>();
    let isViewerOpen = route.current.name === 'story';

    function checkElement(element: Element): void {
        const isLabel = !location.pathname.startsWith(HIGHLIGHT_PATH_PREFIX) && hasLabel(readLabels(element), labels);
        if (isLabel && !isViewerOpen) {
            openerLabels.add(element);
        }
        if ((element.matches(adSelector) || (isLabel && !openerLabels.has(element))) && isVisible(element)) {
            onAd();
        }
    }

    const setObserving = createElementObserver(context, {
        id: 'story-ad-check',
        selector: `${adSelector},${LABEL_SELECTOR}`,
        characterData: true,
        leafSelector: postSelector,
        // The feed stays mounted under the viewer.
        onElement: element => !element.closest(postSelector) && checkElement(element),
    });
    route.subscribe('story-ad-check-route', ({ name }) => {
        setObserving(name === 'story');
        // Set after the scan above, which finds the opener's elements on the first `story` route.
        isViewerOpen = name === 'story';
    });
}

/**
 * Fails as soon as the story viewer shows an ad's label or link, because an ad can end before a page check runs.
 * Passes when `prunedLists` reports removed ads.
 */
export function startStoryAdCheck(
    context: PhotoContext,
    matchers: PostMatcher[],
    prunedLists: EventChannel<RuleIdentity>,
): void {
    const { failures } = context;
    for (const matcher of matchers.filter(({ settingKey }) => settingKey === CHECK.settingKey)) {
        observeStoryAds(context, matcher, () => failures.setRuleFailure(CHECK, 'leak', true));
    }
    prunedLists.addListener('story-ad-check-pruning', ({ settingKey }) => {
        if (settingKey === CHECK.settingKey) {
            failures.setRuleFailure(CHECK, 'leak', false);
        }
    });
}
