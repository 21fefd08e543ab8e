export function parseUrl(text: string): URL | null {
    return URL.canParse(text) ? new URL(text) : null;
}

export function isWebUrl(url: URL): boolean {
    return url.protocol === 'https:' || url.protocol === 'http:';
}

/** The host name as a browser resolves it. The `URL` polyfill keeps full-width letters and a trailing dot. */
export function getHostname(url: URL): string {
    return url.hostname.normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

/** Returns the labels before one of `domains`: '' for the domain itself, and null for any other host. */
export function getSubdomain(url: URL, domains: readonly string[]): string | null {
    const hostname = `.${getHostname(url)}`;
    const domain = domains.find(candidate => hostname.endsWith(`.${candidate}`));
    return domain === undefined ? null : hostname.slice(1, -`.${domain}`.length);
}

/** Describes a set of pages by exact host names and an optional path pattern. */
export interface PagePattern {
    domains: readonly string[];
    /** '' stands for the domain itself. */
    subdomains: readonly string[];
    path?: RegExp;
}

export function matchesPagePattern(url: URL, pattern: PagePattern): boolean {
    const subdomain = getSubdomain(url, pattern.domains);
    return subdomain !== null && pattern.subdomains.includes(subdomain) && (pattern.path?.test(url.pathname) ?? true);
}
