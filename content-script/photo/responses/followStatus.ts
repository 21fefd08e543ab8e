import type { FeedRules } from '../../../src/filters/photoRuleSchema';
import { getJsonString, getJsonValue, hasJsonValue } from '../../shared/responses/jsonPaths';

const VIEWER_ID_COOKIE_PATTERN = /\bds_user_id=(\w+)/;

/** True for a post by a followed account or by the user, alone or in a collaboration. Null if `media` does not say. */
export function isFollowedMedia(media: unknown, feed: FeedRules): boolean | null {
    const authors = [getJsonValue(media, 'user'), getJsonValue(media, 'coauthor_producers')].flat();
    const followingFlags = authors.map(author => getJsonValue(author, 'friendship_status.following'));
    if (followingFlags.includes(true)) {
        return true;
    }
    const viewerId = VIEWER_ID_COOKIE_PATTERN.exec(document.cookie)?.[1];
    const authorIds = authors.map(author => getJsonString(author, 'pk') ?? getJsonString(author, 'id'));
    if (viewerId && authorIds.includes(viewerId)) {
        return true;
    }
    // Without `viewerId`, only `inventory_source` distinguishes the user's own post from a stranger's.
    const canBeOwnPost = !viewerId && hasJsonValue(media, 'inventory_source', feed.followedSources);
    const isUnfollowed =
        followingFlags.includes(false) || hasJsonValue(media, 'inventory_source', feed.unfollowedSources);
    return isUnfollowed && !canBeOwnPost ? false : null;
}
