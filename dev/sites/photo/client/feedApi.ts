import { postForm } from '../../shared/postForm';
import type { Page } from '../../shared/usePagination';
import { FEED_KEY, type FeedNode, type FeedResponse, type FeedVariables } from '../feed';

let inlineScript = document.querySelector('script[data-sjs]');

/** The inline page is used once: a later visit to Home requests a fresh first page. */
function takeInlineResponse(): FeedResponse | undefined {
    const json = inlineScript?.textContent;
    inlineScript = null;
    return json ? JSON.parse(json).require[0][3][0].__bbox.require[0][3][1].__bbox.result : undefined;
}

function requestFeed(variables: FeedVariables): Promise<FeedResponse> {
    return postForm('/graphql/query', {
        fb_api_req_friendly_name: variables.after
            ? 'PolarisFeedRootPaginationCachedQuery_subscribe'
            : 'PolarisFeedTimelineRootV2Query',
        variables: JSON.stringify(variables),
    });
}

export function readFeedResponse(response: FeedResponse): Page<FeedNode> {
    const { edges, page_info: pageInfo } = response.data[FEED_KEY];
    return {
        items: edges.map(edge => edge.node),
        nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : undefined,
    };
}

export async function loadFeedPage(variables: FeedVariables): Promise<Page<FeedNode>> {
    return readFeedResponse(takeInlineResponse() ?? (await requestFeed(variables)));
}
