import { buildShareUrl } from '../../src/filters/links/serviceUrls';
import { resolveSharedText } from '../../src/filters/links/sharedText';
import { SERVICE_ORIGINS } from '../../src/filters/origins';

const { photo, video } = SERVICE_ORIGINS;
const ID = 'aB3_dE-6gH_';

function resolveText(text) {
    return resolveSharedText(text, SERVICE_ORIGINS);
}

test.each([
    ['look 😂 https://www.instagram.com/reel/Cx-1_/?igsh=x.', `${photo}/reel/Cx-1_/`, 'Cx-1_'],
    ['Look:https://instagram.com/p/Cx1/?img_index=2&igsh=x😂', `${photo}/p/Cx1/?img_index=2`, 'Cx1'],
    ['(instagram.com/ana.b/reel/Cx1)', `${photo}/ana.b/reel/Cx1`, 'Cx1'],
    ['“https://www.instagram.com/reels/videos/Cx1/”', `${photo}/reels/videos/Cx1/`, 'Cx1'],
    ['https://www.instagram.com/share/reel/TOKEN', `${photo}/share/reel/TOKEN`, null],
    [`youtube.com/shorts/${ID}?si=x`, `${video}/shorts/${ID}`, ID],
    [`see example.com/a, then\r\n  YouTube.com/shorts/${ID}!`, `${video}/shorts/${ID}`, ID],
])('%j opens that item alone', (text, url, videoId) => {
    expect(resolveText(text)).toMatchObject({ type: 'openSingleVideo', url, videoId });
});

test.each([
    [`HTTPS://YOUTU.BE/${ID}?t=90`, 'video', `${video}/watch?v=${ID}&t=90`],
    ['https://youtube.com/playlist?list=PL1', 'video', `${video}/playlist?list=PL1`],
    ['youtube.com/@José', 'video', `${video}/@Jos%C3%A9`],
    ['https://www.youtube.com/@maya/shorts', 'video', `${video}/@maya/shorts`],
    ['www.instagram.com/maya', 'photo', `${photo}/maya`],
    ['https://ig.me/m/maya', 'photo', `${photo}/m/maya`],
    ['https://www.instagram.com/reels/', 'photo', `${photo}/reels/`],
    ['https://www.instagram.com/maya/reels/', 'photo', `${photo}/maya/reels/`],
    ['https://www.instagram.com/reels/audio/1/', 'photo', `${photo}/reels/audio/1/`],
])('%j opens in the %s tab, whose filters decide', (text, service, url) => {
    expect(resolveText(text)).toEqual({ type: 'openTab', service, url });
});

test.each([
    ['', 'noLink'],
    ['see you at 8.30', 'noLink'],
    ['write to ana@instagram.com', 'noLink'],
    ['https://www.tiktok.com/@ana/video/1', 'unsupportedLink'],
    ['instagram.com.example.org/reel/Cx1', 'unsupportedLink'],
    ['https://instagram.com@example.org/reel/Cx1', 'unsupportedLink'],
    ['https://example.org/?next=https://instagram.com/reel/Cx1', 'unsupportedLink'],
    ['javascript:location="https://instagram.com/"', 'unsupportedLink'],
    ['intent://instagram.com/reel/Cx1#Intent;end', 'unsupportedLink'],
    ['https://accounts.google.com/signin', 'unsupportedLink'],
])('%j is rejected: %s', (text, cause) => {
    expect(resolveText(text)).toEqual({ type: 'rejected', cause });
});

test('1 MB of text is rejected', () => {
    expect(resolveText('a.b '.repeat(250_000))).toEqual({ type: 'rejected', cause: 'tooLong' });
});

test.each([
    [`${video}/watch?v=${ID}&pp=x&si=y&t=95#menu`, `https://www.youtube.com/watch?v=${ID}&t=95`],
    [`https://youtu.be/${ID}?is=x`, `https://www.youtube.com/watch?v=${ID}`],
    [`${photo}/reel/Cx1/?igsh=x&utm_source=y`, `${photo}/reel/Cx1/`],
    ['https://example.com/?id=1', 'https://example.com/?id=1'],
])('%s is shared as %s', (url, expectedUrl) => {
    expect(buildShareUrl(new URL(url), SERVICE_ORIGINS)).toBe(expectedUrl);
});
