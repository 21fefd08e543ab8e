import type { JsonSource } from '../../shared/responses/jsonHook';

/** A non-empty `after` variable, in JSON or in URL-encoded JSON. */
const AFTER_CURSOR_PATTERN = /after(":"|%22%3A%22)(?!"|%22)/;

function hasCursor(body: unknown): boolean {
    return (typeof body === 'string' || body instanceof URLSearchParams) && AFTER_CURSOR_PATTERN.test(String(body));
}

/**
 * Records the requests whose body has an `after` cursor, because a response has no page index. Returns a function that
 * tells whether `source` answers one. It is false for an unknown source: a later page can safely count as a first page.
 */
export function trackCursorRequests(): (source: JsonSource) => boolean {
    const cursorResponses = new WeakSet<Response>();
    let latestCursorXhr: XMLHttpRequest | undefined;

    XMLHttpRequest.prototype.send = new Proxy(XMLHttpRequest.prototype.send, {
        apply(send, request: XMLHttpRequest, args): void {
            if (hasCursor(args[0])) {
                latestCursorXhr = request;
            }
            Reflect.apply(send, request, args);
        },
    });

    window.fetch = new Proxy(window.fetch, {
        async apply(fetchResource, receiver, args: Parameters<typeof fetch>): Promise<Response> {
            const response = await fetchResource.apply(receiver, args);
            if (hasCursor(args[1]?.body)) {
                cursorResponses.add(response);
            }
            return response;
        },
    });

    return source => {
        if (typeof source !== 'string') {
            return source instanceof Response ? cursorResponses.has(source) : source === latestCursorXhr;
        }
        const responseText: unknown = latestCursorXhr?.response;
        // The site usually parses the whole response, and comparing is far cheaper than searching.
        return typeof responseText === 'string' && (source === responseText || responseText.includes(source));
    };
}
