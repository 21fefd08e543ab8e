import { isFilterActive } from '../../../src/filters/settings';
import { createElementObserver } from '../../shared/dom/elementObserver';
import { findAll, findHighestAncestor } from '../../shared/dom/tree';
import { prepareSelector } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import { createLabelSet, readLabels } from '../labels';
import { MESSAGE_ROUTES, MOUNTED_FEED_ROUTES } from '../routes';
import { createFeedDivider } from './feedDivider';
import { createPostFilter, type PostSources } from './postFilter';
import { createAccountsFilter } from './suggestedAccounts';

/** Elements whose text can identify the divider or a block of suggested accounts. */
const TITLE_SELECTOR = 'article+div,h2,h3,h4';
/** Neither of those blocks lies within one of these. */
const CONTROL_SELECTOR = 'nav,[role=tablist],[role=dialog],[data-pagelet=story_tray]';
/** Neither of those blocks contains one of these. */
const LANDMARK_SELECTOR = `main,header,${CONTROL_SELECTOR}`;

/**
 * Classifies each post, and each titled block outside a post, before its first frame and again when it changes.
 * Runs on every route but sign-in and messages.
 */
export function startFeedObserver(context: PhotoContext, sources: PostSources): void {
    const { config, route } = context;
    const { feed } = config.rules;
    const postSelector = prepareSelector(context, 'post-selectors', feed.postSelectors);
    const dividerSelector = prepareSelector(context, 'divider-selectors', feed.dividerSelectors);
    const accountsLinkSelector = prepareSelector(context, 'accounts-link-selectors', feed.accountsLinkSelectors);
    const dividerLabels = createLabelSet(feed.dividerLabels);
    const divider = createFeedDivider(postSelector);
    const filterPost = createPostFilter(context, sources, divider, postSelector);
    const filterAccounts = createAccountsFilter(context, accountsLinkSelector);
    let isInitialScan = false;

    function findDividerPart(block: Element): Node | null {
        const title = readLabels(block).find(({ label }) => dividerLabels.has(label));
        return title?.node ?? block.querySelector(dividerSelector);
    }

    function filterBlock(title: Element): void {
        if (title.querySelector(postSelector) || title.closest(CONTROL_SELECTOR)) {
            return;
        }
        const block = findHighestAncestor(
            title,
            parent =>
                !parent.matches(LANDMARK_SELECTOR) && !parent.querySelector(`${postSelector},${LANDMARK_SELECTOR}`),
        );
        const dividerPart = MOUNTED_FEED_ROUTES.includes(route.current.name) && findDividerPart(block);
        if (dividerPart) {
            divider.register(dividerPart, block);
            findAll(postSelector).forEach(post => filterPost(post, false));
        } else {
            filterAccounts(title, block);
        }
    }

    const setObserving = createElementObserver(context, {
        id: 'feed-observer',
        selector: [postSelector, TITLE_SELECTOR, dividerSelector, accountsLinkSelector].join(),
        attributeFilter: ['href'],
        characterData: true,
        leafSelector: postSelector,
        onElement(element): void {
            const post = element.closest(postSelector);
            if (post) {
                filterPost(post, !isInitialScan);
            } else if (isFilterActive(config.switches, 'hideSuggested')) {
                filterBlock(element);
            }
        },
    });

    route.subscribe('feed-observer-route', ({ name }) => {
        isInitialScan = true;
        setObserving(name !== 'signIn' && !MESSAGE_ROUTES.includes(name));
        isInitialScan = false;
    });
}
