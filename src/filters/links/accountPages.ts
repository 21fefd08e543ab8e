import type { Service } from '../settings';
import { GOOGLE_DOMAINS } from './googleDomains';
import { matchesPagePattern, type PagePattern } from './urlParts';

/** Facebook has a feed and reels of its own, so only the steps of its login stay in the tab. */
const FACEBOOK_LOGIN_PATHS = [
    /^\/(login|login\.php|ig\/login_via|recover)(\/|$)/,
    /^\/(oidc|oauth|x\/oauth|(v[\d.]+\/)?dialog\/oauth|fxauth|fxreauth)(\/|$)/,
    /^\/(checkpoint|two_factor|two_step_verification|auth_platform)(\/|$)/,
    /^\/(privacy|cookie)\/consent/,
];

const FACEBOOK_LOGIN_PAGES = FACEBOOK_LOGIN_PATHS.map(path => ({
    domains: ['facebook.com'],
    subdomains: ['', 'www', 'm', 'web'],
    path,
}));

/** Facebook can refuse a WebView, which also has no passkeys and sends single sign-on to the browser. */
const UNRELIABLE_SIGN_IN_PAGES: PagePattern[] = [
    ...FACEBOOK_LOGIN_PAGES,
    { domains: GOOGLE_DOMAINS, subdomains: ['accounts'] },
    { domains: ['meta.com'], subdomains: ['auth'] },
    { domains: ['instagram.com'], subdomains: ['www'], path: /^\/(accounts|auth_platform)\/.*passkey/ },
];

const ACCOUNT_PAGES: Record<Service, PagePattern[]> = {
    photo: [
        {
            domains: ['instagram.com'],
            subdomains: ['accountscenter', 'privacycenter', 'familycenter', 'help', 'about'],
        },
        { domains: ['meta.com'], subdomains: ['auth', 'accounts', 'accountscenter'] },
        { domains: ['facebook.com'], subdomains: ['accountscenter'] },
        ...FACEBOOK_LOGIN_PAGES,
    ],
    video: [
        { domains: GOOGLE_DOMAINS, subdomains: ['accounts', 'consent', 'myaccount', 'gds'] },
        // `/sorry/` is the CAPTCHA that Google shows to a shared IP address.
        { domains: GOOGLE_DOMAINS, subdomains: ['', 'www'], path: /^\/(accounts|sorry)(\/|$)/ },
        { domains: ['youtube.com'], subdomains: ['accounts', 'consent', 'studio'] },
        { domains: ['youtube.com'], subdomains: ['', 'www'], path: /^\/(signin|signin_prompt|logout)(\/|$)/ },
    ],
};

/** True for the login, consent, account and help pages of `service` that are outside its origin. */
export function isAccountPage(url: URL, service: Service): boolean {
    return (
        url.protocol === 'https:' &&
        url.port === '' &&
        ACCOUNT_PAGES[service].some(pattern => matchesPagePattern(url, pattern))
    );
}

export function isUnreliableSignInPage(url: URL): boolean {
    return UNRELIABLE_SIGN_IN_PAGES.some(pattern => matchesPagePattern(url, pattern));
}
