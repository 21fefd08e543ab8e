import { getJsonValue } from '../../../src/filters/jsonPaths';
import type { FeedRules } from '../../../src/filters/photoRuleSchema';

/**
 * True for a post by a followed account or by the user, alone or in a collaboration.
 * Undefined when `media` does not say.
 */
export function isFollowedMedia(media: unknown, feed: FeedRules): boolean | undefined {
    const authors = [getJsonValue(media, 'user'), getJsonValue(media, 'coauthor_producers')].flat();
    const followingFlags = authors.map(author => getJsonValue(author, 'friendship_status.following'));
    if (followingFlags.includes(true)) {
        return true;
    }
    const viewerId = /\bds_user_id=(\w+)/.exec(document.cookie)?.[1];
    if (authors.some(author => `${getJsonValue(author, 'pk') ?? getJsonValue(author, 'id')}` === viewerId)) {
        return true;
    }
    const source = `${getJsonValue(media, 'inventory_source')}`;
    // Without `viewerId`, only its source tells the user's own post from a stranger's.
    const canBeOwnPost = !viewerId && feed.followedSources.includes(source);
    const isUnfollowed = followingFlags.includes(false) || feed.unfollowedSources.includes(source);
    return isUnfollowed && !canBeOwnPost ? false : undefined;
}
