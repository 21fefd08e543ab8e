import { type Browser, devices, type Page } from '@playwright/test';
import { type PageState, parsePageMessage } from '../../src/filters/pageMessages';
import { type CheckResult, isSameCheck } from '../../src/filters/ruleChecks';
import { buildPhoneScript } from '../buildPhoneScript';
import type { CheckOptions } from './options';

/** Records bridge messages, and cancels a redirect so that the snapshot stays at its own URL. */
const RECORDER_SCRIPT = `
    window.recording = { messages: [], redirectUrl: null };
    window.ReactNativeWebView = { postMessage: message => recording.messages.push(message) };
    navigation.addEventListener('navigate', event => {
        recording.redirectUrl = event.destination.url;
        event.preventDefault();
    });`;

/** Longer than the content script waits before it reports a failed check. */
const SETTLE_DURATION_MS = 30_000;

export interface SnapshotPage {
    page: Page;
    state: PageState;
    /** The last result of each check, which is what the app stores. */
    checkResults: CheckResult[];
    redirectUrl: string | null;
}

/** Serves the snapshot at its URL with the content script. Its own scripts and all other requests are blocked. */
export async function openSnapshot(browser: Browser, options: CheckOptions): Promise<SnapshotPage> {
    const { url, html, rules, switches } = options;
    const page = await browser.newPage({ ...devices['Pixel 7'], offline: true });
    await page.route('**', route =>
        route.request().isNavigationRequest() && route.request().frame() === page.mainFrame()
            ? route.fulfill({
                  body: html,
                  contentType: 'text/html; charset=utf-8',
                  headers: { 'content-security-policy': "script-src 'none'" },
              })
            : route.abort(),
    );
    await page.clock.install();
    await page.addInitScript(RECORDER_SCRIPT + buildPhoneScript(rules.service, { rules, switches }));
    await page.goto(url.href);
    await page.clock.runFor(SETTLE_DURATION_MS);

    const { messages, redirectUrl } = await page.evaluate<{ messages: string[]; redirectUrl: string | null }>(
        'recording',
    );
    const pageMessages = messages.map(data => parsePageMessage(data, url.origin, url.origin));
    const message = pageMessages.findLast(candidate => candidate?.type === 'state');
    if (!message) {
        throw new Error('The content script did not report its state');
    }
    const results = pageMessages.flatMap(candidate => (candidate?.type === 'checkResults' ? candidate.results : []));
    const checkResults = results.filter(result => result === results.findLast(other => isSameCheck(other, result)));
    return { page, state: message.state, checkResults, redirectUrl };
}
