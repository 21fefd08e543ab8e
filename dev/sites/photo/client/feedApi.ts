import type { FeedResponse, FeedVariables } from '../feed';

let inlineScript = document.querySelector('script[data-sjs]');

/** The inline page is used once: a later visit to Home requests a fresh first page. */
function takeInlinePage(): FeedResponse | undefined {
    const json = inlineScript?.textContent;
    inlineScript = null;
    return json ? JSON.parse(json).require[0][3][0].__bbox.require[0][3][1].__bbox.result : undefined;
}

/** Uses XHR and `JSON.parse` on `responseText`, as the real site does. */
function requestPage(variables: FeedVariables): Promise<FeedResponse> {
    const queryName = variables.after
        ? 'PolarisFeedRootPaginationCachedQuery_subscribe'
        : 'PolarisFeedTimelineRootV2Query';
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', '/graphql/query');
        request.setRequestHeader('Content-Type', 'application/x-www-form-urlencoded');
        request.onload = () => resolve(JSON.parse(request.responseText));
        request.onerror = () => reject(new Error(`${queryName} failed`));
        request.send(
            String(new URLSearchParams({ fb_api_req_friendly_name: queryName, variables: JSON.stringify(variables) })),
        );
    });
}

export async function loadFeedPage(variables: FeedVariables): Promise<FeedResponse> {
    return takeInlinePage() ?? requestPage(variables);
}
