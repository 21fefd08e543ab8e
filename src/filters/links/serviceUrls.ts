import type { ServiceOrigins } from '../origins';
import { SERVICES, type Service } from '../settings';
import { YOUTUBE_DOMAINS } from './googleDomains';
import { getSubdomain, matchesPagePattern } from './urlParts';

const VIDEO_SHORT_DOMAIN = 'youtu.be';

const SERVICE_DOMAINS: Record<Service, string[]> = {
    photo: ['instagram.com', 'instagr.am', 'ig.me'],
    video: [...YOUTUBE_DOMAINS, VIDEO_SHORT_DOMAIN, 'youtube-nocookie.com'],
};

/** The subdomains that serve the site itself. Any other has pages of its own, which the site's origin lacks. */
const SITE_SUBDOMAINS = ['', 'www', 'm', 'web', 'secure', 'music', 'gaming'];

const PUBLIC_ORIGINS: ServiceOrigins = { photo: 'https://www.instagram.com', video: 'https://www.youtube.com' };

/** The query parameters that select content. The sites rename their tracking parameters, so those are not listed. */
const CONTENT_PARAMETERS: Record<Service, string[]> = {
    photo: ['img_index', 'q', 'story_media_id'],
    video: ['v', 'list', 'index', 't', 'search_query'],
};

export function isOnServiceDomain(url: URL, service: Service): boolean {
    return getSubdomain(url, SERVICE_DOMAINS[service]) !== null;
}

export function findService(url: URL, origins: ServiceOrigins): Service | undefined {
    return SERVICES.find(
        service =>
            url.origin === origins[service] ||
            matchesPagePattern(url, { domains: SERVICE_DOMAINS[service], subdomains: SITE_SUBDOMAINS }),
    );
}

/** Returns the path of `url` with only its content parameters. */
export function getUntrackedPath(url: URL, service: Service): string {
    const parameters = [...url.searchParams].filter(([name]) => CONTENT_PARAMETERS[service].includes(name));
    return parameters.length === 0 ? url.pathname : `${url.pathname}?${new URLSearchParams(parameters)}`;
}

/** Returns the id in `youtu.be/<id>` or in an embedded player's path; the filters cover neither page. */
function getPathVideoId(url: URL): string | undefined {
    const isShortDomain = getSubdomain(url, [VIDEO_SHORT_DOMAIN]) !== null;
    const pathPattern = isShortDomain ? /^\/([\w-]{11})\/?$/ : /^\/embed\/(?!videoseries)([\w-]{11})\/?$/;
    return pathPattern.exec(url.pathname)?.[1];
}

/** Returns the same page on the service's origin, the only one on which the content script runs. */
export function rewriteOntoOrigin(url: URL, service: Service, origins: ServiceOrigins): URL {
    const origin = origins[service];
    const tabUrl = new URL(url.origin === origin ? url.href : origin + url.pathname + url.search + url.hash);
    if (service === 'photo') {
        return tabUrl;
    }
    const videoId = getPathVideoId(url);
    if (videoId) {
        tabUrl.pathname = '/watch';
        tabUrl.search = `?v=${videoId}${url.search.replace('?', '&')}`;
    }
    // `app=desktop` redirects to the desktop site, which is another origin.
    if (tabUrl.searchParams.get('app') === 'desktop') {
        tabUrl.searchParams.set('app', 'm');
    }
    return tabUrl;
}

/** Returns the public address of a service's page, without tracking parameters. Any other URL is unchanged. */
export function buildShareUrl(url: URL, origins: ServiceOrigins): string {
    const service = findService(url, origins);
    return service
        ? PUBLIC_ORIGINS[service] + getUntrackedPath(rewriteOntoOrigin(url, service, origins), service)
        : url.href;
}
