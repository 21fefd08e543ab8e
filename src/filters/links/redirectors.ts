import { GOOGLE_DOMAINS } from './googleDomains';
import { isWebUrl, matchesPagePattern, parseUrl, type PagePattern } from './urlParts';

const MAX_REDIRECTOR_DEPTH = 5;

interface Redirector extends PagePattern {
    /** The query parameters that can hold the target, in order of precedence. */
    parameters: string[];
}

const REDIRECTORS: Redirector[] = [
    { domains: ['instagram.com', 'threads.com', 'threads.net'], subdomains: ['l'], parameters: ['u'] },
    {
        domains: ['facebook.com', 'messenger.com'],
        subdomains: ['', 'www', 'm', 'l', 'lm'],
        path: /^\/l\.php$/,
        parameters: ['u'],
    },
    {
        domains: ['youtube.com'],
        subdomains: ['', 'www', 'm'],
        path: /^\/(redirect|attribution_link)\/?$/,
        parameters: ['q', 'u'],
    },
    { domains: GOOGLE_DOMAINS, subdomains: ['', 'www'], path: /^\/url$/, parameters: ['url', 'q'] },
];

/** A target is a full URL, a path on the redirector's own site, or an address that was typed without a scheme. */
function parseTarget(target: string, redirectorUrl: URL): URL | null {
    if (/^\/(?!\/)/.test(target)) {
        return parseUrl(redirectorUrl.origin + target);
    }
    return parseUrl(target) ?? parseUrl(`https://${target.trim()}`);
}

/** Returns `url` itself when it is no redirector, and null when its target is missing or nested too deeply. */
export function unwrapRedirectors(url: URL, depth = 0): URL | null {
    const redirector = isWebUrl(url) && REDIRECTORS.find(pattern => matchesPagePattern(url, pattern));
    if (!redirector) {
        return url;
    }
    const target = redirector.parameters.map(name => url.searchParams.get(name)).find(Boolean);
    const targetUrl = target ? parseTarget(target, url) : null;
    return targetUrl && depth < MAX_REDIRECTOR_DEPTH ? unwrapRedirectors(targetUrl, depth + 1) : null;
}
