import { buildPhoneScript } from '../../scripts/buildPhoneScript';
import { expect, test } from '../support/site';
import { buildPage, TRUSTED_TYPES_HEADERS, WATCH_PATH } from './markup';
import { parseInPage } from './responses';

const CLEAN_RESPONSE = { responseContext: {}, videoDetails: { videoId: 'video' }, streamingData: { formats: [] } };
const AD_RESPONSE = {
    ...CLEAN_RESPONSE,
    adPlacements: [{}],
    adSlots: [{}],
    playerAds: [{}],
    adBreakHeartbeatParams: 'Q',
};

const INLINE_SCRIPTS = `<script>var ytInitialPlayerResponse = null;</script>
    <script>var ytInitialPlayerResponse = ${JSON.stringify(AD_RESPONSE)};
        var keysSeenByPlayer = Object.keys(ytInitialPlayerResponse);</script>`;

const ENDPOINTS: Record<string, (playerResponse: object) => object> = {
    player: playerResponse => playerResponse,
    get_watch: playerResponse => [{ playerResponse }, { watchNextResponse: {} }],
    'navigation/resolve_url': playerResponse => ({
        responseContext: {},
        endpoint: { watchEndpoint: { unserializedPrefetchData: { playerResponse } } },
    }),
};

/** Runs in the page, and returns the response as each way of reading it yields it. */
function readWithEveryTransport(url: string) {
    const xhrResults = (['text', 'json'] as const).map(
        responseType =>
            new Promise(resolve => {
                const request = Object.assign(new XMLHttpRequest(), { responseType });
                request.onload = () =>
                    resolve(responseType === 'json' ? request.response : JSON.parse(request.response));
                request.open('POST', url);
                request.send();
            }),
    );
    return Promise.all([
        ...xhrResults,
        fetch(url).then(response => response.json()),
        fetch(url).then(async response => JSON.parse(await response.text())),
    ]);
}

test('removes ads from a response that only its ad fields identify', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(''));
    await videoSite.open(WATCH_PATH);

    expect(await parseInPage(page, { streamingData: {}, adSlots: [{}] })).toEqual({ streamingData: {} });
});

for (const [endpoint, wrapResponse] of Object.entries(ENDPOINTS)) {
    test(`removes ads from ${endpoint}, by fetch and XHR`, async ({ videoSite, page }) => {
        await videoSite.serve('*', buildPage(''), TRUSTED_TYPES_HEADERS);
        await videoSite.serve(`/youtubei/v1/${endpoint}`, wrapResponse(AD_RESPONSE));
        await videoSite.open(WATCH_PATH);

        const responses = await page.evaluate(readWithEveryTransport, `/youtubei/v1/${endpoint}`);

        expect(responses).toEqual(Array(4).fill(wrapResponse(CLEAN_RESPONSE)));
    });
}

test('removes ads from one item of a streamed get_watch', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(''));
    await videoSite.open(WATCH_PATH);

    const firstChunk = `[${JSON.stringify({ playerResponse: AD_RESPONSE })},`;
    const item = await page.evaluate(chunk => JSON.parse(chunk.slice(1, -1)), firstChunk);

    expect(item).toEqual({ playerResponse: CLEAN_RESPONSE });
});

for (const hideAds of [true, false]) {
    test(`the player reads the inline response ${hideAds ? 'without' : 'with'} ads`, async ({ videoSite, page }) => {
        await videoSite.serve('*', buildPage(INLINE_SCRIPTS), TRUSTED_TYPES_HEADERS);

        await videoSite.open(WATCH_PATH, { switches: { hideAds } });

        expect(await page.evaluate('keysSeenByPlayer')).toEqual(Object.keys(hideAds ? CLEAN_RESPONSE : AD_RESPONSE));
    });
}

test('a late injection removes ads from the inline response', async ({ videoSite, page }) => {
    await videoSite.serve('*', buildPage(INLINE_SCRIPTS));

    await videoSite.open(WATCH_PATH, { injection: 'late' });

    await videoSite.expectState({ failingSettingKeys: [] });
    expect(await page.evaluate('ytInitialPlayerResponse')).toEqual(CLEAN_RESPONSE);
});

test('an injection between the declaration and the assignment removes ads too', async ({ videoSite, page }) => {
    const scripts = INLINE_SCRIPTS.replace('</script>', () => `${buildPhoneScript('video')}</script>`);
    await videoSite.serve('*', buildPage(scripts));

    await videoSite.load(WATCH_PATH);

    expect(await page.evaluate('ytInitialPlayerResponse')).toEqual(CLEAN_RESPONSE);
});
