import { resolveLink } from '../../src/filters/links/resolveLink';
import { SERVICE_ORIGINS } from '../../src/filters/origins';

const PHOTO_TAB = { service: 'photo', origins: SERVICE_ORIGINS, isFromMessage: false } as const;
const VIDEO_TAB = { ...PHOTO_TAB, service: 'video' } as const;
const CHAT = { ...PHOTO_TAB, isFromMessage: true } as const;
const VIDEO_ID = 'aB3_dE-6gH9';
const SHORT_URL = `https://m.youtube.com/shorts/${VIDEO_ID}`;
const WATCH_URL = `https://m.youtube.com/watch?v=${VIDEO_ID}`;

function wrapInPhotoRedirector(url: string) {
    return `https://l.instagram.com/?u=${encodeURIComponent(url)}&e=token`;
}

function wrapInVideoRedirector(url: string) {
    return `https://www.youtube.com/redirect?event=video_description&q=${encodeURIComponent(url)}`;
}

test('runs on the URL polyfill of the phone, which does not convert host names to Punycode', () => {
    expect(new URL('https://bücher.example/').hostname).toBe('bücher.example');
});

describe('links to a service', () => {
    test.each([
        ['https://www.instagram.com/direct/inbox/', PHOTO_TAB],
        ['https://www.instagram.com/reels/', PHOTO_TAB],
        ['https://www.instagram.com', PHOTO_TAB],
        ['https://www.instagram.com/accounts/onetap/?#', PHOTO_TAB],
        ['https://m.youtube.com/results?search_query=a%20b#searching', VIDEO_TAB],
        [SHORT_URL, VIDEO_TAB],
    ])('allows %s in its own tab', (url, context) => {
        expect(resolveLink(url, context)).toEqual({ type: 'allow' });
    });

    test.each([
        [`https://youtu.be/${VIDEO_ID}`, WATCH_URL],
        [`https://youtu.be/${VIDEO_ID}?t=42&list=PL1`, `${WATCH_URL}&t=42&list=PL1`],
        [`http://youtube.com/watch?v=${VIDEO_ID}`, WATCH_URL],
        [`  HTTPS://WWW.YouTube.COM/watch?v=${VIDEO_ID} `, WATCH_URL],
        [`https://www.youtube.com./watch?v=${VIDEO_ID}`, WATCH_URL],
        [`https://ｙｏｕｔｕｂｅ.com/watch?v=${VIDEO_ID}`, WATCH_URL],
        [`https://music.youtube.com/watch?v=${VIDEO_ID}`, WATCH_URL],
        [`https://www.youtube.co.uk/watch?v=${VIDEO_ID}`, WATCH_URL],
        [`https://www.youtube-nocookie.com/embed/${VIDEO_ID}`, WATCH_URL],
        ['https://www.youtube.com//example.com/', 'https://m.youtube.com//example.com/'],
        ['https://consent.youtube.com/m?gl=DE', 'https://consent.youtube.com/m?gl=DE'],
    ])('opens %s from a chat in the Video tab', (url, expectedUrl) => {
        expect(resolveLink(url, CHAT)).toEqual({ type: 'openTab', service: 'video', url: expectedUrl });
    });

    test.each([
        ['https://instagram.com/maya/?igsh=1', 'https://www.instagram.com/maya/?igsh=1'],
        ['http://instagr.am/p/ABC/', 'https://www.instagram.com/p/ABC/'],
        ['https://ig.me/m/maya', 'https://www.instagram.com/m/maya'],
    ])('opens %s from the Video tab in the Photo tab', (url, expectedUrl) => {
        expect(resolveLink(url, VIDEO_TAB)).toEqual({ type: 'openTab', service: 'photo', url: expectedUrl });
    });

    test.each(['https://www.youtube.com/?app=desktop', 'https://m.youtube.com/?app=desktop'])(
        'keeps %s on the mobile site',
        url => {
            expect(resolveLink(url, VIDEO_TAB)).toMatchObject({ url: 'https://m.youtube.com/?app=m' });
        },
    );
});

describe('a Shorts link', () => {
    const sharedUrl = `https://youtube.com/shorts/${VIDEO_ID}?si=token`;

    test.each([sharedUrl, `${SHORT_URL}/`, wrapInPhotoRedirector(sharedUrl)])('%s in a chat opens the viewer', url => {
        expect(resolveLink(url, CHAT)).toEqual({
            type: 'openSingleVideo',
            service: 'video',
            url: expect.stringContaining(SHORT_URL),
            videoId: VIDEO_ID,
        });
    });

    test('outside a chat goes to the Video tab, whose guard decides', () => {
        expect(resolveLink(SHORT_URL, PHOTO_TAB)).toEqual({ type: 'openTab', service: 'video', url: SHORT_URL });
    });

    test.each(['/shorts', '/shorts/', '/@maya/shorts'])('%s names no video, so it opens no viewer', path => {
        expect(resolveLink(`https://youtube.com${path}`, CHAT).type).toBe('openTab');
    });
});

describe('redirectors', () => {
    const articleUrl = 'https://example.com/article?a=1&b=%20#top';

    test.each([
        wrapInPhotoRedirector(articleUrl),
        wrapInVideoRedirector(articleUrl),
        `https://lm.facebook.com/l.php?u=${encodeURIComponent(articleUrl)}`,
        `https://www.google.de/url?q=&url=${encodeURIComponent(articleUrl)}`,
        wrapInPhotoRedirector(wrapInVideoRedirector(articleUrl)),
    ])('sends only the target of %s to the browser', url => {
        expect(resolveLink(url, PHOTO_TAB)).toEqual({ type: 'openBrowser', url: articleUrl });
    });

    test('opens a wrapped link to the current service in its tab', () => {
        const action = resolveLink(wrapInVideoRedirector(WATCH_URL), VIDEO_TAB);
        expect(action).toEqual({ type: 'openTab', service: 'video', url: WATCH_URL });
    });

    test('reads a target that was typed without a scheme', () => {
        expect(resolveLink(wrapInPhotoRedirector(`youtu.be/${VIDEO_ID}`), CHAT)).toMatchObject({ url: WATCH_URL });
    });

    test('reads a target that is a path', () => {
        const url = `https://www.youtube.com/attribution_link?u=%2Fwatch%3Fv%3D${VIDEO_ID}`;
        expect(resolveLink(url, CHAT)).toMatchObject({ url: WATCH_URL });
    });

    test('drops a redirector without a target', () => {
        expect(resolveLink('https://l.instagram.com/?e=token', PHOTO_TAB)).toEqual({ type: 'drop' });
    });

    test('drops a link that is wrapped more than five times', () => {
        const url = Array.from({ length: 6 }).reduce(wrapInPhotoRedirector, articleUrl);
        expect(resolveLink(url, PHOTO_TAB)).toEqual({ type: 'drop' });
    });
});

describe('login, consent and account pages', () => {
    test.each([
        'https://accounts.google.com/ServiceLogin?service=youtube',
        'https://accounts.google.de/accounts/SetSID',
        'https://accounts.google.co.jp/accounts/SetSID',
        'https://www.google.com.vn/accounts/SetSID',
        'https://accounts.youtube.com/accounts/SetSID',
        'https://consent.youtube.com/m?continue=https%3A%2F%2Fm.youtube.com',
        'https://consent.google.fr/m',
        'https://myaccount.google.com/',
        'https://gds.google.com/web/chip',
        'https://www.youtube.com/signin?action_handle_signin=true&app=desktop',
    ])('keeps %s in the Video tab', url => {
        expect(resolveLink(url, VIDEO_TAB)).toEqual({ type: 'allow' });
    });

    test.each([
        'https://www.facebook.com/oidc/?app_id=1',
        'https://m.facebook.com/ig/login_via/app/',
        'https://m.facebook.com/login.php?next=1',
        'https://m.facebook.com/v19.0/dialog/oauth',
        'https://m.facebook.com/two_step_verification/two_factor/',
        'https://accountscenter.instagram.com/',
        'https://familycenter.instagram.com/dashboard/',
        'https://auth.meta.com/',
        'https://accounts.meta.com/',
    ])('keeps %s in the Photo tab', url => {
        expect(resolveLink(url, PHOTO_TAB)).toEqual({ type: 'allow' });
    });

    test('brings the last step of Facebook login back to the Photo tab', () => {
        const path = '/accounts/loginviafacebook?code=a%2Bb#_=_';
        const url = `https://lm.facebook.com/l.php?u=${encodeURIComponent(`https://instagram.com${path}`)}`;
        expect(resolveLink(url, PHOTO_TAB)).toEqual({
            type: 'openTab',
            service: 'photo',
            url: SERVICE_ORIGINS.photo + path,
        });
    });

    test.each([
        'https://accounts.google.com.example.com/',
        'https://accounts.google.example/',
        'https://accounts.google.co.de/',
        'https://accounts.notgoogle.com/',
        'https://accounts.gооgle.com/',
        'https://accounts.google.com@example.com/',
        'https://accounts.google.com:8443/',
        'http://accounts.google.com/',
        'https://sites.google.com/accounts/login',
        'https://www.google.com/search?q=shorts',
        'https://m.youtube.com.example.com/',
        'https://notinstagram.com/accounts/login/',
        'https://business.instagram.com/advertising',
        'https://tv.youtube.com/welcome/',
        'https://www.facebook.com/reel/1',
        'https://www.facebook.com/login.tips',
    ])('sends %s to the browser from both tabs', url => {
        expect(resolveLink(url, PHOTO_TAB)).toEqual({ type: 'openBrowser', url });
        expect(resolveLink(url, VIDEO_TAB)).toEqual({ type: 'openBrowser', url });
    });
});

describe('other schemes', () => {
    test.each([
        'intent://instagram.com/_n/mainfeed/#Intent;package=com.instagram.android;scheme=https;end',
        'instagram://user?username=maya',
        `vnd.youtube://m.youtube.com/watch?v=${VIDEO_ID}`,
        'https://applink.instagram.com/maya',
        'market://details?id=com.instagram.android',
        wrapInPhotoRedirector('instagram://reels_home'),
        wrapInVideoRedirector('javascript:void(0)'),
        'data:text/html,hello',
        'file:///sdcard/page.html',
        'about:blank',
        'not a link',
        '',
    ])('drops "%s"', url => {
        expect(resolveLink(url, CHAT)).toEqual({ type: 'drop' });
    });

    test.each(['mailto:maya@example.com', 'tel:+15555550100'])('passes %s to the system', url => {
        expect(resolveLink(url, PHOTO_TAB)).toEqual({ type: 'openBrowser', url });
    });
});

describe('with configured origins', () => {
    const context = { ...CHAT, origins: { photo: 'http://localhost:4101', video: 'http://localhost:4102' } };

    test('allows the origin of the tab', () => {
        expect(resolveLink('http://localhost:4101/maya/', context)).toEqual({ type: 'allow' });
    });

    test.each([SHORT_URL, `http://localhost:4102/shorts/${VIDEO_ID}`])('opens %s on the video origin', url => {
        const expectedUrl = `http://localhost:4102/shorts/${VIDEO_ID}`;
        expect(resolveLink(url, context)).toMatchObject({
            type: 'openSingleVideo',
            service: 'video',
            url: expectedUrl,
        });
    });
});
