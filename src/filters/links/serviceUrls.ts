import type { ServiceOrigins } from '../origins';
import { SERVICES, type Service } from '../settings';
import { YOUTUBE_DOMAINS } from './googleDomains';
import { getSubdomain } from './urlParts';

const VIDEO_SHORT_DOMAIN = 'youtu.be';

const SERVICE_DOMAINS: Record<Service, string[]> = {
    photo: ['instagram.com', 'instagr.am', 'ig.me'],
    video: [...YOUTUBE_DOMAINS, VIDEO_SHORT_DOMAIN, 'youtube-nocookie.com'],
};

export function findService(url: URL, origins: ServiceOrigins): Service | undefined {
    return SERVICES.find(
        service => url.origin === origins[service] || getSubdomain(url, SERVICE_DOMAINS[service]) !== null,
    );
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
