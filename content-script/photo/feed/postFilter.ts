import { isMarked, setMark } from '../../shared/dom/marks';
import type { PhotoContext } from '../context';
import type { FeedItem } from '../responses/feedPage';
import { MOUNTED_FEED_ROUTES, type PhotoRouteName } from '../routes';
import type { MessageSession } from '../viewer/messageSession';
import type { DeliveredItems } from './deliveredItems';
import { DIVIDER_RULE_ID, type FeedDivider } from './feedDivider';
import type { PostClassifier, PostOrigin } from './postClassifier';
import { getPostCode, isOpenedPost } from './postCode';

const POST_PAGE_ROUTES: PhotoRouteName[] = ['post', 'postDetails', 'reel', 'reelDetails'];
const LISTING_ROUTES: PhotoRouteName[] = ['profile', 'profileReels', 'search', 'results', 'reelList'];

/** What the filters know about a post besides its markup. */
export interface PostSources {
    session: MessageSession;
    deliveredItems: DeliveredItems;
    classifyPost: PostClassifier;
}

/** Returns a function that masks or unmasks `post`. `isNew` says that the site has just inserted or changed it. */
export function createPostFilter(
    { route }: PhotoContext,
    { session, deliveredItems, classifyPost }: PostSources,
    divider: FeedDivider,
    postSelector: string,
): (post: Element, isNew: boolean) => void {
    function getOrigin(post: Element): PostOrigin {
        const { name, id } = route.current;
        if (POST_PAGE_ROUTES.includes(name) && isOpenedPost(post, id, postSelector)) {
            return 'opened';
        }
        return LISTING_ROUTES.includes(name) ? 'listed' : 'site';
    }

    function findRuleId(post: Element, code: string | null, item: FeedItem | undefined): string | null {
        const origin = getOrigin(post);
        if (origin === 'opened' && session.isOnAllowedItem()) {
            return null;
        }
        const markupRuleId = classifyPost(post, item, origin)?.id ?? null;
        if (origin !== 'site') {
            return markupRuleId;
        }
        const dividerRuleId = !item?.isFollowed && divider.isBeforePost(post, code) ? DIVIDER_RULE_ID : null;
        return item?.ruleId ?? markupRuleId ?? dividerRuleId;
    }

    return (post, isNew) => {
        // The feed stays on screen until the listing that replaces it has loaded.
        if (!isNew && LISTING_ROUTES.includes(route.current.name) && isMarked(post)) {
            return;
        }
        const code = getPostCode(post);
        const item = deliveredItems.getItem(code);
        setMark(post, 'masked', findRuleId(post, code, item));
        const isNewFeedPost =
            isNew && document.readyState === 'complete' && MOUNTED_FEED_ROUTES.includes(route.current.name);
        if (isNewFeedPost && code !== null && !item) {
            deliveredItems.recordUninterceptedPost(code);
        }
    };
}
