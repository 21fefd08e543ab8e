import type { SettingKey } from '../../../src/filters/settings';
import type { CheckOutcome, PageCheck } from '../../shared/checks/pageChecks';
import { findAll, isVisible } from '../../shared/dom/tree';
import { prepareSelector } from '../../shared/rules/selectors';
import type { PhotoContext } from '../context';
import type { DeliveredItems } from '../feed/deliveredItems';
import { getPostCode } from '../feed/postCode';
import { FEED_ROUTES, type PhotoRouteName } from '../routes';

function hasMedia(post: Element): boolean {
    return post.querySelector('img,video') !== null;
}

/** An ad is the only complete post without a timestamp and a permalink. */
function hasAdStructure(post: Element): boolean {
    return !post.querySelector('time') && getPostCode(post) === null && post.matches(':has(section)') && hasMedia(post);
}

/** Returns the checks for an ad or a suggestion that passed both pruning and the `postRules`. */
export function createFeedChecks(context: PhotoContext, deliveredItems: DeliveredItems): PageCheck<PhotoRouteName>[] {
    const postSelector = prepareSelector(context, 'post-selectors', context.config.rules.feed.postSelectors);

    /** Returns no post if the markup has no codes to compare with the delivered items. */
    function findPostsOfUnknownItems(posts: Element[]): Element[] {
        const hasCodes = posts.some(post => getPostCode(post) !== null);
        return posts.filter(post => hasCodes && deliveredItems.isFromUnknownItem(getPostCode(post)) && hasMedia(post));
    }

    function findLeakedAds(posts: Element[]): Element[] {
        const hasTimestamps = posts.some(post => post.querySelector('time'));
        return [...findPostsOfUnknownItems(posts), ...posts.filter(post => hasTimestamps && hasAdStructure(post))];
    }

    /** The feed unmounts a leaked post off screen, so a pass also requires that pruning for `settingKey` works. */
    function createCheck(
        id: string,
        settingKey: SettingKey,
        findLeaks: (posts: Element[]) => Element[],
    ): PageCheck<PhotoRouteName> {
        function evaluate(): CheckOutcome {
            if (findLeaks(findAll(postSelector)).some(isVisible)) {
                return 'failed';
            }
            return deliveredItems.hasPrunedItem(settingKey) ? 'passed' : 'inconclusive';
        }
        return { id, settingKey, cause: 'leak', routes: FEED_ROUTES, evaluate };
    }

    return [
        createCheck('feed-ads', 'hideAds', findLeakedAds),
        createCheck('feed-suggestions', 'hideSuggested', findPostsOfUnknownItems),
    ];
}
