import { flushEffects } from './app';
import { emitWebViewEvent, reportNavigation, reportPageState } from './FakeWebView';

export const VIDEO_ID = 'abcdefghijk';

export const CHAT_URL = 'https://www.instagram.com/direct/t/1/';
export const INBOX_URL = 'https://www.instagram.com/direct/inbox/';
export const PROFILE_URL = 'https://www.instagram.com/ana/';
export const REEL_URL = 'https://www.instagram.com/reel/CODE1/';
export const SHORT_URL = `https://m.youtube.com/shorts/${VIDEO_ID}`;
export const WATCH_URL = `https://m.youtube.com/watch?v=${VIDEO_ID}`;

/** Commits `url` after an earlier page, and reports its state. */
export async function showPage(service, url, pageState = {}) {
    await reportNavigation(service, url, true);
    await reportPageState(service, { url, ...pageState });
    await flushEffects();
}

export function showChat(pageState = {}) {
    return showPage('photo', CHAT_URL, { pageKind: 'messages', isChatOpen: true, ...pageState });
}

export function showInbox() {
    return showPage('photo', INBOX_URL, { pageKind: 'messages' });
}

/** Instagram opens a link in a new window, through its redirector. */
export async function tapPhotoLink(url) {
    await emitWebViewEvent('photo', 'onOpenWindow', {
        targetUrl: `https://l.instagram.com/?u=${encodeURIComponent(url)}`,
    });
    await flushEffects();
}
