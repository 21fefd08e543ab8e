import type { LinkSource } from '../../constants/routes';

/** In order of precedence. The sites add and drop other parameters, such as `si` and `t`, on the same page. */
const PAGE_PARAMETERS = ['v', 'list', 'search_query', 'variant'];

export interface OpenedLink {
    source: LinkSource;
    pageId: string;
    /** False until the WebView has committed a page for the link. */
    isCommitted: boolean;
}

function getPageId(url: string): string {
    const { pathname, searchParams } = new URL(url);
    const parameterValue = PAGE_PARAMETERS.map(name => searchParams.get(name)).find(Boolean) ?? '';
    return `${pathname.replace(/\/$/, '').toLowerCase()}?${parameterValue}`;
}

export function createOpenedLink(url: string, source: LinkSource): OpenedLink {
    return { source, pageId: getPageId(url), isCommitted: false };
}

/**
 * Returns `link` after the WebView has committed `url`, or null once the user has moved on. The first committed page
 * counts as the link's own, because the site can redirect a link.
 */
export function followOpenedLink(link: OpenedLink | null, url: string): OpenedLink | null {
    if (!link) {
        return null;
    }
    const pageId = getPageId(url);
    return link.isCommitted && link.pageId !== pageId ? null : { ...link, pageId, isCommitted: true };
}

export function isLinkToVideo(link: OpenedLink, videoId: string): boolean {
    return link.pageId === `/watch?${videoId}`;
}
