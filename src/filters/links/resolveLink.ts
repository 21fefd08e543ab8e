import type { ServiceOrigins } from '../origins';
import type { Service } from '../settings';
import { isAccountPage } from './accountPages';
import { unwrapRedirectors } from './redirectors';
import { findService, rewriteOntoOrigin } from './serviceUrls';
import { getHostname, isWebUrl, parseUrl } from './urlParts';

interface LinkContext {
    /** The service whose WebView asks to load the link. */
    service: Service;
    origins: ServiceOrigins;
    isChatOpen: boolean;
}

export type LinkAction =
    /** Load the URL unchanged in this WebView. */
    | { type: 'allow' }
    /** `url` is on the origin of `service`, which can be the current one. */
    | { type: 'openTab'; service: Service; url: string }
    | { type: 'openMessageVideo'; url: string; videoId: string }
    /** Pass `url` to the system: another site, an e-mail address or a phone number. */
    | { type: 'openBrowser'; url: string }
    | { type: 'drop' };

const CONTACT_PROTOCOLS = ['mailto:', 'tel:', 'sms:'];
const APP_LAUNCH_HOSTNAME = 'applink.instagram.com';
const SHORT_VIDEO_PATH = /^\/shorts\/([\w-]{11})\/?$/i;

function resolveServiceLink(tabUrl: URL, service: Service, context: LinkContext): LinkAction {
    const isFromChat = context.service === 'photo' && context.isChatOpen;
    const videoId = service === 'video' ? SHORT_VIDEO_PATH.exec(tabUrl.pathname)?.[1] : undefined;
    return isFromChat && videoId
        ? { type: 'openMessageVideo', url: `${tabUrl.origin}/shorts/${videoId}`, videoId }
        : { type: 'openTab', service, url: tabUrl.href };
}

/** Decides by scheme and host where a link opens. Routes within a service are the content script's decision. */
export function resolveLink(url: string, context: LinkContext): LinkAction {
    const linkUrl = parseUrl(url);
    const targetUrl = linkUrl && unwrapRedirectors(linkUrl);
    if (!targetUrl || getHostname(targetUrl) === APP_LAUNCH_HOSTNAME) {
        return { type: 'drop' };
    }
    if (!isWebUrl(targetUrl)) {
        const isContactLink = CONTACT_PROTOCOLS.includes(targetUrl.protocol);
        return isContactLink ? { type: 'openBrowser', url: targetUrl.href } : { type: 'drop' };
    }
    if (isAccountPage(targetUrl, context.service)) {
        return { type: 'allow' };
    }
    const service = findService(targetUrl, context.origins);
    if (!service) {
        return { type: 'openBrowser', url: targetUrl.href };
    }
    if (isAccountPage(targetUrl, service)) {
        // The path of the other service's account page does not exist on that service's origin.
        return { type: 'openTab', service, url: `${context.origins[service]}/` };
    }
    const tabUrl = rewriteOntoOrigin(targetUrl, service, context.origins);
    const isUnchanged = service === context.service && tabUrl.href === linkUrl.href;
    return isUnchanged ? { type: 'allow' } : resolveServiceLink(tabUrl, service, context);
}
