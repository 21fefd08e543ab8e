/** A non-empty `after` variable, in JSON or in URL-encoded JSON. */
const AFTER_CURSOR_PATTERN = /after(":"|%22%3A%22)(?!"|%22)/;

let latestCursorRequest: XMLHttpRequest | undefined;

/** A response does not say whether it is a first page; only its request does. */
export function trackCursorRequests(): void {
    XMLHttpRequest.prototype.send = new Proxy(XMLHttpRequest.prototype.send, {
        apply(send, request, args): void {
            // Converting an upload's typed array to a string would take seconds.
            if (!ArrayBuffer.isView(args[0]) && AFTER_CURSOR_PATTERN.test(args[0])) {
                latestCursorRequest = request;
            }
            Reflect.apply(send, request, args);
        },
    });
}

/** False for a response of unknown origin, because treating a later page as a first page does no harm. */
export function isCursorResponse(text: string | undefined): boolean {
    const response = `${latestCursorRequest?.response}`;
    // The site usually parses the whole response, and comparing is far cheaper than searching.
    return text !== undefined && (text === response || response.includes(text));
}
