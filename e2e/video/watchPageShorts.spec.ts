import { expectPlaybackPrevented } from '../support/media';
import { expect, test } from '../support/site';
import { buildPage, buildVideo, SHORT_ID, SHORT_PATH, VIDEO_ID, WATCH_PATH } from './markup';
import { buildPlayerResponse, parseInPage } from './responses';

const SHORT_WATCH_PATH = `/watch?v=${SHORT_ID}`;
const SHORT_RESPONSE = buildPlayerResponse(SHORT_ID, SHORT_PATH);

test.beforeEach(({ videoSite }) => videoSite.serve('*', buildPage('', buildVideo('video'))));

for (const injection of ['start', 'late'] as const) {
    test(`a Short that is loaded at /watch is blocked (${injection} injection)`, async ({ videoSite, page }) => {
        const script = `<script>var ytInitialPlayerResponse = ${JSON.stringify(SHORT_RESPONSE)};</script>`;
        await videoSite.serve('*', buildPage(script, buildVideo('video')));

        await videoSite.open(SHORT_WATCH_PATH, { injection });

        await videoSite.expectState({ blockedBy: 'hideShortVideo' });
        await expectPlaybackPrevented(page.getByTestId('video'));
    });
}

test('a Short is blocked when its response arrives before its URL', async ({ videoSite, page }) => {
    await videoSite.open('/');
    await parseInPage(page, [{ playerResponse: SHORT_RESPONSE }]);

    await videoSite.pushState(SHORT_WATCH_PATH);

    await videoSite.expectState({ blockedBy: 'hideShortVideo' });
});

test("an ordinary video stays open when the site prefetches a Short's response", async ({ videoSite, page }) => {
    await videoSite.open(WATCH_PATH);

    await parseInPage(page, [buildPlayerResponse(VIDEO_ID, WATCH_PATH), SHORT_RESPONSE]);

    await videoSite.expectState({ blockedBy: null });
    expect(await videoSite.readMessages('shortVideoDetected')).toEqual([]);
});

test('an ordinary video stays open when its description links to it as a Short', async ({ videoSite, page }) => {
    const description = `Also at https://youtube.com/shorts/${VIDEO_ID}`;
    await videoSite.open(WATCH_PATH);

    await parseInPage(page, { responseContext: {}, microformat: { microformatDataRenderer: { description } } });

    await videoSite.expectState({ blockedBy: null });
});

test('shortVideoDetected is posted once, also while hideShortVideo is off', async ({ videoSite, page }) => {
    await videoSite.open(SHORT_WATCH_PATH, { switches: { hideShortVideo: false } });

    await parseInPage(page, [SHORT_RESPONSE, SHORT_RESPONSE]);
    await videoSite.pushState('#menu');

    expect(await videoSite.readMessages('shortVideoDetected')).toEqual([
        { type: 'shortVideoDetected', videoId: SHORT_ID },
    ]);
    await videoSite.expectState({ blockedBy: null });
});
