import { decidePhotoRoute, matchPhotoRoute } from '../../content-script/photo/routes';
import {
    advanceViewerContext,
    applyMessageException,
    EMPTY_VIEWER_CONTEXT,
} from '../../content-script/photo/viewer/viewerContext';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { DEFAULT_SWITCHES } from '../../src/filters/settings';

const RULES = BUILT_IN_RULES.photo;
const ALLOW = { action: 'allow' };
const RETURN_TO_CHAT = { action: 'returnToChat' };
const BLOCK_SHORT_VIDEO = { action: 'block', settingKey: 'hideShortVideo' };
const MESSAGES_ONLY = { messagesOnly: true };
const CHAT = '/direct/t/1/';

const REEL_PATHS = [
    '/reel/abc/',
    '/reels/abc/',
    '/maya/reel/abc/',
    '/tv/abc/',
    '/share/reel/token/',
    '/reels/videos/abc/',
    '/popular/cats/reels/abc/',
    '/explore/tags/cats/reel/abc/',
    '/reels/abc/comments/',
    '/maya/reel/abc/liked_by/',
];
const REEL_LIST_PATHS = ['/reels/', '/maya/reels/', '/reels/audio/1/', '/?variant=reels', '/popular/cats/reels/'];
const STORY_PATHS = ['/stories/maya/', '/stories/maya/1/', '/stories/highlights/1/', '/s/aGlnaGxpZ2h0'];
const POST_PATHS = ['/p/abc/', '/maya/p/abc/', '/p/abc/comments/', '/share/p/token/'];
const MESSAGE_PATHS = ['/direct/inbox/', CHAT, '/direct/requests/', '/direct/new/', '/m/maya', '/call/'];
const FEED_PATHS = ['/', '/?deoia=1', '/?variant=following', '/?variant=favorites', '/?variant=past_posts'];
const BROWSING_PATHS = [
    '/maya/',
    '/reelsmith/',
    '/notifications/',
    '/accounts/activity/',
    '/Accounts/Activity',
    '/maya/reposts/',
    '/maya/saved/reels/1/',
    '/popular/reels/',
    '/explore/search/',
    '/explore/search/keyword/?q=cats',
    '/explore/tags/reels/',
    '/explore/locations/1/',
];
const ACCOUNT_PATHS = [
    '/accounts/login/?next=/reels/',
    '/accounts/onetap/',
    '/accounts/two_factor',
    '/accounts/loginviafacebook',
    '/accounts/activity_status/',
    '/accounts/unlisted_step/',
    '/challenge/',
    '/auth_platform/afad/',
    '/consent/?flow=1',
];

function createUrl(path: string) {
    return new URL(`https://www.instagram.com${path}`);
}

/** Decides on `path` after a visit to each of `visitedPaths`. */
function decideRoute(path: string, switches = {}, visitedPaths: string[] = []) {
    let context = EMPTY_VIEWER_CONTEXT;
    for (const url of visitedPaths.map(createUrl)) {
        context = advanceViewerContext(context, url, matchPhotoRoute(RULES, url));
    }
    const route = matchPhotoRoute(RULES, createUrl(path));
    const decision = decidePhotoRoute(route.name, RULES, { ...DEFAULT_SWITCHES, ...switches });
    return applyMessageException(decision, route, context);
}

describe('by default', () => {
    test.each([...REEL_PATHS, ...REEL_LIST_PATHS])('blocks %s', path => {
        expect(decideRoute(path)).toEqual(BLOCK_SHORT_VIDEO);
    });

    test.each([...FEED_PATHS, ...POST_PATHS, ...STORY_PATHS, ...MESSAGE_PATHS, ...BROWSING_PATHS])(
        'allows %s',
        path => {
            expect(decideRoute(path)).toEqual(ALLOW);
        },
    );

    test('redirects Explore to search', () => {
        expect(decideRoute('/explore/')).toMatchObject({ action: 'redirect', url: '/explore/search/' });
    });

    test('blocks suggested accounts', () => {
        expect(decideRoute('/explore/people/')).toEqual({ action: 'block', settingKey: 'hideSuggested' });
    });
});

test.each([
    ['/reel/abc/', 'hideShortVideo'],
    ['/reels/', 'hideShortVideo'],
    ['/explore/', 'hideExplore'],
    ['/explore/people/', 'hideSuggested'],
])('allows %s with %s off', (path, settingKey) => {
    expect(decideRoute(path, { [settingKey]: false })).toEqual(ALLOW);
});

test.each(STORY_PATHS)('blocks %s with hideStories on', path => {
    expect(decideRoute(path, { hideStories: true })).toEqual({ action: 'block', settingKey: 'hideStories' });
});

test.each(['/stories/create/', '/create/story/'])('allows %s with hideStories on', path => {
    expect(decideRoute(path, { hideStories: true })).toEqual(ALLOW);
});

describe('with messages only', () => {
    test.each([...MESSAGE_PATHS, ...ACCOUNT_PATHS])('allows %s', path => {
        expect(decideRoute(path, MESSAGES_ONLY)).toEqual(ALLOW);
    });

    test.each(FEED_PATHS)('redirects %s to the inbox', path => {
        expect(decideRoute(path, MESSAGES_ONLY)).toMatchObject({ action: 'redirect', url: '/direct/inbox/' });
    });

    test.each([...BROWSING_PATHS, ...POST_PATHS, ...REEL_PATHS, '/explore/'])('blocks %s', path => {
        expect(decideRoute(path, MESSAGES_ONLY)).toEqual({ action: 'block', settingKey: 'messagesOnly' });
    });

    test.each([...REEL_PATHS, ...POST_PATHS, ...STORY_PATHS])('allows %s from a chat', path => {
        expect(decideRoute(path, MESSAGES_ONLY, [CHAT])).toEqual(ALLOW);
    });

    test('returns to the chat from a second post', () => {
        expect(decideRoute('/p/other/', MESSAGES_ONLY, [CHAT, '/p/abc/'])).toEqual(RETURN_TO_CHAT);
    });
});

describe('after a chat', () => {
    test.each(REEL_LIST_PATHS)('blocks %s', path => {
        expect(decideRoute(path, {}, [CHAT])).toEqual(BLOCK_SHORT_VIDEO);
    });

    test.each(['/reels/ID/', '/reels/videos/ID/', '/popular/cats/reels/ID/', '/reels/ID/comments/'])(
        'returns to the chat from a second reel at %s',
        path => {
            expect(decideRoute(path.replace('ID', 'other'), {}, [CHAT, path.replace('ID', 'abc')])).toEqual(
                RETURN_TO_CHAT,
            );
        },
    );

    test('allows the reel that a share link redirects to', () => {
        expect(decideRoute('/reel/abc/', {}, [CHAT, '/share/reel/token/'])).toEqual(ALLOW);
    });

    test('allows a second post after a post without video', () => {
        expect(decideRoute('/p/other/', {}, [CHAT, '/p/abc/'])).toEqual(ALLOW);
    });

    test.each(['/maya/', '/direct/inbox/'])('blocks a reel that is reached through %s', path => {
        expect(decideRoute('/reel/abc/', {}, [CHAT, path])).toEqual(BLOCK_SHORT_VIDEO);
    });
});

test('no rule file can redefine a login page', () => {
    const rules = { ...RULES, routes: [{ name: 'reel' as const, patterns: ['/**'] }] };

    expect(matchPhotoRoute(rules, createUrl('/accounts/login/')).name).toBe('signIn');
});
