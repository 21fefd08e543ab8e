import { getCyclicItem } from '../shared/arrays';
import { AD_MEDIA, FOLLOWED_POSTS, FOLLOWED_REELS, SUGGESTED_POSTS, USERS, type Media, type User } from './content';

export const FEED_KEY = 'xdt_api__v1__feed__timeline__connection';

/** Exactly one field is not null. */
export interface FeedNode {
    media: Media | null;
    ad: { items: [Media] } | null;
    explore_story: { media: Media } | null;
    suggested_users: { users: User[] } | null;
    end_of_feed_demarcator: { title: string } | null;
}

interface FeedConnection {
    edges: { node: FeedNode }[];
    page_info: { has_next_page: boolean; end_cursor: string };
    pagination_source: 'feed_recs' | null;
}

export interface FeedResponse {
    data: { [FEED_KEY]: FeedConnection };
}

export interface FeedVariables {
    after?: string;
    variant: string | null;
}

export const EMPTY_NODE: FeedNode = {
    media: null,
    ad: null,
    explore_story: null,
    suggested_users: null,
    end_of_feed_demarcator: null,
};
const POSTS_PER_PAGE = 3;
const FOLLOWED_PAGE_COUNT = FOLLOWED_POSTS.length / POSTS_PER_PAGE;

function createFollowedPage(pageIndex: number): Partial<FeedNode>[] {
    const postIndex = pageIndex * POSTS_PER_PAGE;
    return [
        { media: getCyclicItem(FOLLOWED_POSTS, postIndex) },
        { ad: { items: [AD_MEDIA] } },
        { media: getCyclicItem(FOLLOWED_REELS, pageIndex) },
        { media: getCyclicItem(FOLLOWED_POSTS, postIndex + 1) },
        { explore_story: { media: getCyclicItem(SUGGESTED_POSTS, pageIndex) } },
        pageIndex === 0
            ? { suggested_users: { users: [USERS.wanderlust, USERS.loops] } }
            : { media: getCyclicItem(SUGGESTED_POSTS, pageIndex + 2) },
        { media: getCyclicItem(FOLLOWED_POSTS, postIndex + 2) },
    ];
}

function createHomePage(pageIndex: number): Partial<FeedNode>[] {
    if (pageIndex < FOLLOWED_PAGE_COUNT) {
        return createFollowedPage(pageIndex);
    }
    const suggestions = SUGGESTED_POSTS.map(media => ({ explore_story: { media } }));
    const demarcator = { end_of_feed_demarcator: { title: "You're all caught up" } };
    return pageIndex === FOLLOWED_PAGE_COUNT ? [demarcator, ...suggestions] : suggestions;
}

/** Home continues with endless suggestions after the demarcator. The Following feed ends. */
export function createFeedResponse({ after, variant }: FeedVariables): FeedResponse {
    const pageIndex = Number(after ?? 0);
    const isHome = variant !== 'following';
    const nodes = createHomePage(pageIndex).filter(node => isHome || node.media?.user.friendship_status.following);
    const connection: FeedConnection = {
        edges: nodes.map(node => ({ node: { ...EMPTY_NODE, ...node } })),
        page_info: { has_next_page: isHome || pageIndex + 1 < FOLLOWED_PAGE_COUNT, end_cursor: String(pageIndex + 1) },
        pagination_source: pageIndex < FOLLOWED_PAGE_COUNT ? null : 'feed_recs',
    };
    return { data: { [FEED_KEY]: connection } };
}
