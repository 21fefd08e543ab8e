import { FEED_ROUTES } from '../../../src/filters/photoRoutes';
import { isFilterActive } from '../../../src/filters/settings';
import { createElementObserver } from '../../shared/elementObserver';
import { setMark } from '../../shared/marks';
import { addRouteListener } from '../../shared/routeEvents';
import { findAll, prepareSelector } from '../../shared/selectors';
import type { PhotoConfig } from '../config';
import { createLabelSet, readLabels } from '../labels';
import { climbWhile } from '../tree';
import { getDeliveredItem, recordUndeliveredPost } from './deliveredItems';
import { isAfterDivider, registerDivider } from './feedDivider';
import { createPostClassifier } from './postClassifier';
import { getPostCode } from './postCode';
import { hideSuggestedAccounts } from './suggestedAccounts';

/** The feed stays mounted under a story. */
const POST_ROUTES = [...FEED_ROUTES, 'story'];
const OBSERVED_ROUTES = [...POST_ROUTES, 'profile', 'activity'];
/** Elements whose text can identify the divider or a block of suggested accounts. */
const TITLE_SELECTOR = 'article+div,h2,h3,h4';
/** Neither of those blocks contains one of these, or lies within one. */
const LANDMARK_SELECTOR = 'header,nav,[role=tablist],[role=dialog],[data-pagelet=story_tray]';

/** Classifies each feed post, and each block between posts, before its first frame and again when it changes. */
export function startFeedObserver(config: PhotoConfig): void {
    const { feed, postRules } = config.rules;
    const postSelector = prepareSelector(feed.postSelectors);
    const dividerSelector = prepareSelector(feed.dividerSelectors);
    const accountsSelector = prepareSelector(feed.accountsLinkSelectors);
    const dividerLabels = createLabelSet(feed.dividerLabels);
    const suggestionLabels = createLabelSet(
        postRules.flatMap(rule => (rule.settingKey === 'hideSuggested' ? rule.labels : [])),
    );
    const classifyPost = createPostClassifier(config);
    let isFeedMounted = false;
    let isInitialScan = false;

    function filterPost(post: Element): void {
        const code = getPostCode(post);
        const item = getDeliveredItem(code);
        const dividerRuleId = !item?.isFollowed && isAfterDivider(post, postSelector) ? 'divider' : null;
        setMark(post, 'masked', item?.ruleId ?? classifyPost(post, item)?.id ?? dividerRuleId);
        if (code && !item && !isInitialScan && document.readyState === 'complete') {
            recordUndeliveredPost(code, config.switches);
        }
    }

    function findDividerPart(block: Element): Node | null {
        return (
            readLabels(block).find(({ label }) => dividerLabels.has(label))?.node ??
            block.querySelector(dividerSelector)
        );
    }

    function filterBlock(title: Element): void {
        if (title.querySelector(postSelector) || title.closest(LANDMARK_SELECTOR)) {
            return;
        }
        const block = climbWhile(
            title,
            parent => !parent.matches('main') && !parent.querySelector(`${postSelector},${LANDMARK_SELECTOR}`),
        );
        const dividerPart = isFeedMounted && findDividerPart(block);
        if (dividerPart) {
            registerDivider(dividerPart, block);
            findAll(postSelector).forEach(filterPost);
        } else if (title.matches(accountsSelector) || suggestionLabels.has(readLabels(title)[0]?.label)) {
            hideSuggestedAccounts(title, block);
        }
    }

    /** The site can render a post's page before it changes the URL, or keep it mounted while the feed is shown. */
    function revealOpenedPost(code: string | null): void {
        const posts = findAll(postSelector);
        for (const post of posts) {
            if (posts.length === 1 || getPostCode(post) === code) {
                setMark(post, 'masked', null);
            }
        }
    }

    const setObserving = createElementObserver({
        selector: [postSelector, TITLE_SELECTOR, dividerSelector, accountsSelector].join(),
        attributeFilter: ['href'],
        characterData: true,
        leafSelector: postSelector,
        onElement(element): void {
            const post = element.closest(postSelector);
            if (post && isFeedMounted) {
                filterPost(post);
            } else if (!post && isFilterActive(config.switches, 'hideSuggested')) {
                filterBlock(element);
            }
        },
    });

    addRouteListener(({ route }) => {
        isFeedMounted = POST_ROUTES.includes(route.name);
        isInitialScan = true;
        setObserving(OBSERVED_ROUTES.includes(route.name));
        isInitialScan = false;
        if (route.name === 'post') {
            revealOpenedPost(route.id);
        }
    });
}
