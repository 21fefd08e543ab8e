import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { DEFAULT_SWITCHES, type FilterSwitches } from '../../src/filters/settings';
import { decideVideoRoute } from '../../content-script/video/routes';

const VIDEO_ID = 'aB3_dE-6gH9';
const DETECTED_SHORT_ID = 'knownShort1';
const CHANNEL_ID_SUFFIX = 'abcdefghijklmnopqrstuv';
const ALLOW = { action: 'allow' };

function decideRoute(path: string, switches: Partial<FilterSwitches> = {}, allowedVideoId: string | null = null) {
    const config = {
        rules: BUILT_IN_RULES.video,
        switches: { ...DEFAULT_SWITCHES, ...switches },
        isSingleVideoViewer: allowedVideoId !== null,
        allowedVideoId,
    };
    return decideVideoRoute(new URL(SERVICE_ORIGINS.video + path), config, videoId => videoId === DETECTED_SHORT_ID);
}

describe.each([
    '/shorts',
    '/shorts/',
    `/shorts/${VIDEO_ID}`,
    `/Shorts/${VIDEO_ID}/?feature=share`,
    '/@maya/shorts',
    '/channel/UC123/shorts',
    '/c/maya/shorts',
    '/user/maya/shorts/',
    '/hashtag/bread/shorts',
    `/source/${VIDEO_ID}/shorts?bp=1`,
    '/feed/subscriptions/shorts',
    `/watch?v=${DETECTED_SHORT_ID}`,
    `/embed/${DETECTED_SHORT_ID}`,
    `/playlist?list=UUSH${CHANNEL_ID_SUFFIX}`,
    `/playlist?list=UUPS${CHANNEL_ID_SUFFIX}`,
    `/watch?v=${VIDEO_ID}&list=UUSH${CHANNEL_ID_SUFFIX}`,
])('%s', path => {
    test('is blocked by default', () => {
        expect(decideRoute(path)).toEqual({ action: 'block', settingKey: 'hideShortVideo' });
    });

    test('is allowed while hideShortVideo is off', () => {
        expect(decideRoute(path, { hideShortVideo: false })).toEqual(ALLOW);
    });
});

test.each([
    '/',
    `/watch?v=${VIDEO_ID}`,
    '/results?sp=EgIQAg&search_query=shorts',
    '/feed/subscriptions',
    '/feed/history',
    '/playlist?list=PL1',
    '/@shorts',
    '/@shortsmith/videos',
    '/@maya/podcasts',
    `/live/${VIDEO_ID}`,
    '/post/Ugk1',
])('allows %s by default', path => {
    expect(decideRoute(path)).toEqual(ALLOW);
});

test('allows the uploads of a channel whose id starts with UCSH', () => {
    expect(decideRoute(`/playlist?list=UUSH${CHANNEL_ID_SUFFIX.slice(2)}`)).toEqual(ALLOW);
});

describe.each([
    '/feed/trending',
    '/feed/explore',
    '/gaming',
    '/podcasts/',
    '/playables/1',
    '/news',
    '/channel/UCkYQyvc_i9hXEo4xic9Hh2g',
])('%s', path => {
    test('opens search by default', () => {
        expect(decideRoute(path)).toMatchObject({ action: 'redirect', url: '/#searching' });
    });

    test('is allowed while hideExplore is off', () => {
        expect(decideRoute(path, { hideExplore: false })).toEqual(ALLOW);
    });
});

test.each(['/post/Ugk1', '/@maya/posts', '/channel/UC123/community'])('hideStories blocks %s', path => {
    expect(decideRoute(path, { hideStories: true })).toEqual({ action: 'block', settingKey: 'hideStories' });
});

describe('Subscriptions only', () => {
    const switches = { messagesOnly: true, hideShortVideo: false };

    test.each(['/', '/index', '/feed/what_to_watch'])('redirects Home at %s to Subscriptions', path => {
        expect(decideRoute(path, switches)).toMatchObject({ action: 'redirect', url: '/feed/subscriptions' });
    });

    test.each([
        '/feed/subscriptions',
        `/watch?v=${VIDEO_ID}`,
        '/@maya',
        '/@maya/live',
        '/@maya/streams',
        '/@maya/shows',
        '/@maya/membership',
        '/channel/UC123/videos',
        '/ted',
        '/playlist?list=PL1',
        '/playlist?list=WL',
        '/show/VLPL1',
        '/feed/clips',
        '/feed/history',
        '/feed/you',
        '/signin?next=%2F',
        '/signin_prompt',
        '/logout',
        '/select_site',
        '/t/terms',
        '/redirect?q=https%3A%2F%2Fexample.com',
    ])('allows %s', path => {
        expect(decideRoute(path, switches)).toEqual(ALLOW);
    });

    test.each([
        '/results?search_query=a',
        '/#searching',
        '/feed/subscriptions#searching',
        '/hashtag/videos',
        '/@maya/search?query=a',
        '/@maya/shorts',
        '/@maya/posts',
        '/feed/unknown',
        `/watch?v=${DETECTED_SHORT_ID}`,
        '/gaming',
        '/feed/subscriptions/shorts',
    ])('blocks %s', path => {
        expect(decideRoute(path, switches)).toEqual({ action: 'block', settingKey: 'messagesOnly' });
    });
});

describe('a Short from a chat', () => {
    test.each([`/shorts/${VIDEO_ID}?cbrd=1`, `/watch?v=${VIDEO_ID}`, '/signin'])('allows %s', path => {
        expect(decideRoute(path, {}, VIDEO_ID)).toEqual(ALLOW);
    });

    test('plays under Subscriptions only', () => {
        expect(decideRoute(`/shorts/${VIDEO_ID}`, { messagesOnly: true }, VIDEO_ID)).toEqual(ALLOW);
    });

    test.each([`/shorts/${VIDEO_ID.toLowerCase()}`, '/shorts', '/@maya/shorts', '/watch?v=other', '/'])(
        'returns to the chat from %s',
        path => {
            expect(decideRoute(path, {}, VIDEO_ID)).toEqual({ action: 'returnToChat' });
        },
    );

    test('returns to the chat from the next Short while hideShortVideo is off', () => {
        expect(decideRoute('/shorts/nextShort01', { hideShortVideo: false }, VIDEO_ID)).toEqual({
            action: 'returnToChat',
        });
    });
});
