export interface SiteRequest {
    url: URL;
    body: string;
}

export interface SiteResponse {
    contentType: string;
    body: string | Buffer;
}

export type SiteHandler = (request: SiteRequest) => SiteResponse;

export function createJsonResponse(value: unknown): SiteResponse {
    return { contentType: 'application/json', body: JSON.stringify(value) };
}

/** Escapes `<`, so that no string in `value` can close the enclosing script element. */
export function serializeInlineJson(value: unknown): string {
    return JSON.stringify(value).replaceAll('<', '\\u003c');
}

export function createDocumentResponse(headHtml: string, bodyHtml: string): SiteResponse {
    return {
        contentType: 'text/html; charset=utf-8',
        body: `<!doctype html>
<html lang="en">
<head>
${headHtml}
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/assets/site.css">
</head>
<body>${bodyHtml}<script src="/assets/site.js"></script></body>
</html>`,
    };
}

/** The first script of a fixture page. It connects the page to `PreviewWebView`. */
export const FRAME_SCRIPT_HTML = '<script src="/assets/frame.js"></script>';
