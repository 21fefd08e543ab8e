import type { ServiceOrigins } from '../origins';
import { SERVICES, type Service } from '../settings';
import { isAccountPage } from './accountPages';
import { unwrapRedirectors } from './redirectors';
import { findService, isOnServiceDomain, rewriteOntoOrigin } from './serviceUrls';
import { findSingleVideo, type SingleVideo } from './singleVideo';
import { getHostname, isWebUrl, parseUrl } from './urlParts';

interface LinkContext {
    /** The service whose WebView asks to load the link. Null for a link from another app. */
    service: Service | null;
    origins: ServiceOrigins;
    /** True for a link in a chat, and for one that the user brings from another app. */
    isFromMessage: boolean;
}

export type ServiceLinkAction =
    /** `service` can be the current one. */
    { type: 'openTab'; service: Service; url: string } | ({ type: 'openSingleVideo' } & SingleVideo);

type LinkAction =
    /** Load the URL unchanged in this WebView. */
    | { type: 'allow' }
    | ServiceLinkAction
    /** Pass `url` to the system: another site, an e-mail address or a phone number. */
    | { type: 'openBrowser'; url: string }
    | { type: 'drop' };

const CONTACT_PROTOCOLS = ['mailto:', 'tel:', 'sms:'];
const APP_LAUNCH_HOSTNAME = 'applink.instagram.com';

/** Decides where a link opens. Whether its route is allowed there is the content script's decision. */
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
    const accountService = SERVICES.find(service => isAccountPage(targetUrl, service));
    if (accountService === context.service) {
        return { type: 'allow' };
    }
    if (accountService && isOnServiceDomain(targetUrl, accountService)) {
        return { type: 'openTab', service: accountService, url: targetUrl.href };
    }
    const service = findService(targetUrl, context.origins);
    if (!service) {
        return { type: 'openBrowser', url: targetUrl.href };
    }
    const tabUrl = rewriteOntoOrigin(targetUrl, service, context.origins);
    const singleVideo = context.isFromMessage && findSingleVideo(tabUrl, service);
    if (singleVideo) {
        return { type: 'openSingleVideo', ...singleVideo };
    }
    const isUnchanged = service === context.service && tabUrl.href === linkUrl.href;
    return isUnchanged ? { type: 'allow' } : { type: 'openTab', service, url: tabUrl.href };
}
