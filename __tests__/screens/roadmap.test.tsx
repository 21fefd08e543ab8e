import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    flushEffects,
    openSetting,
    pressControl,
    restartApp,
    setAppState,
    signIn,
    startApp,
    startAppAtSetting,
    triggerDeviceEvent,
} from '../support/app';
import {
    delayResponse,
    failConnection,
    REQUEST_TIMEOUT_MS,
    respondWithJson,
    respondWithUnauthorized,
    RESPONSE_DELAY_MS,
    ROADMAP_ITEM,
    TOKEN,
    waitForAbort,
} from '../support/fakeApi';
import { getWebView } from '../support/FakeWebView';
import { loseNetwork, restoreNetwork } from '../support/network';

const VOTE_ROUTE = 'PUT /roadmap/item-1/vote';

function pressVote() {
    return pressControl(/^Vote for Schedules/, 'checkbox');
}

function getVoteMethods(api) {
    return api.requests.filter(({ route }) => route.endsWith('/vote')).map(({ route }) => route.split(' ')[0]);
}

/** `interruptSignIn` runs before the response of the sign-in arrives. */
async function voteWithSlowSignIn(interruptSignIn) {
    const phone = await startAppAtSetting('Roadmap');
    phone.api.handlers['POST /auth/verify'] = delayResponse(phone.api.handlers['POST /auth/verify']);
    await pressVote();
    await signIn();
    await interruptSignIn(phone);
    await advanceTime(RESPONSE_DELAY_MS);
    await flushEffects();
    return phone;
}

test('acceptance check 11: a vote opens Account, and registers after sign-in', async () => {
    const { api } = await startAppAtSetting('Roadmap');
    expect(screen.getByRole('checkbox')).toHaveTextContent('4');

    await pressVote();
    await signIn();

    expect(api.getRequests(VOTE_ROUTE)).toMatchObject([{ headers: { authorization: `Bearer ${TOKEN}` } }]);
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('5');
});

test('cancelling the sign-in drops the vote', async () => {
    const { api } = await startAppAtSetting('Roadmap');
    await pressVote();
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Account');
    await signIn();
    await pressControl('Back');
    await pressControl('Roadmap');

    expect(getVoteMethods(api)).toEqual([]);
});

describe('when the network fails between sign-in and its vote', () => {
    let phone;

    beforeEach(async () => {
        phone = await voteWithSlowSignIn(loseNetwork);
    });

    test('the user is told', () => {
        expect(screen.getByText(/Your vote wasn’t saved/)).toBeOnTheScreen();
    });

    test("the guest's roadmap stays, read-only", () => {
        expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
    });

    test('nothing is sent later', async () => {
        await restoreNetwork(phone);

        expect(screen.getByRole('checkbox')).toBeEnabled();
        expect(getVoteMethods(phone.api)).toEqual([]);
    });
});

describe('when an incoming link opens a video during the sign-in', () => {
    let phone;

    beforeEach(async () => {
        const intent = { type: 'text', text: 'https://www.instagram.com/reel/C1a2b3c4d5e/' };
        phone = await voteWithSlowSignIn(({ device }) => triggerDeviceEvent(() => device.sendIntent(intent)));
    });

    test('the vote is sent at once', () => {
        expect(getVoteMethods(phone.api)).toEqual(['PUT']);
    });

    test('the video stays open', () => {
        expect(getWebView('viewer')).toBeDefined();
    });
});

describe('signed in', () => {
    let phone;

    beforeEach(async () => {
        phone = await startAppAtSetting('Roadmap', { token: TOKEN });
    });

    test('a vote shows before the server answers', async () => {
        phone.api.handlers[VOTE_ROUTE] = waitForAbort;
        await pressVote();

        expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('5');
    });

    test('a second press removes the vote', async () => {
        await pressVote();
        await pressVote();

        expect(phone.api.getRequests('DELETE /roadmap/item-1/vote')).toHaveLength(1);
        expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('4');
    });

    test('a failed vote is rolled back with a message', async () => {
        phone.api.handlers[VOTE_ROUTE] = failConnection;
        await pressVote();

        expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('4');
        expect(screen.getByText(/Your vote wasn’t saved/)).toBeOnTheScreen();
    });

    test('a failure message goes when the vote is repeated', async () => {
        jest.spyOn(phone.api.handlers, VOTE_ROUTE).mockImplementationOnce(failConnection);
        await pressVote();
        await pressVote();

        expect(screen.queryByText(/Your vote wasn’t saved/)).toBeNull();
    });

    test('reconnecting does not repeat a failed vote', async () => {
        phone.api.handlers[VOTE_ROUTE] = failConnection;
        await pressVote();
        await loseNetwork(phone);
        await restoreNetwork(phone);
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(getVoteMethods(phone.api)).toEqual(['PUT']);
    });

    test('a press during a save shows at once', async () => {
        phone.api.handlers[VOTE_ROUTE] = waitForAbort;
        await pressVote();
        await pressVote();

        expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('4');
    });

    test.each([
        [2, ['PUT', 'DELETE']],
        [5, ['PUT', 'PUT']],
    ])('the last of %i presses is sent after the first one is saved', async (pressCount, expectedMethods) => {
        phone.api.handlers[VOTE_ROUTE] = delayResponse(phone.api.handlers[VOTE_ROUTE]);
        for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) {
            await pressVote();
        }
        expect(getVoteMethods(phone.api)).toEqual(['PUT']);

        await advanceTime(2 * RESPONSE_DELAY_MS);

        expect(getVoteMethods(phone.api)).toEqual(expectedMethods);
    });

    test('a vote that times out is reported as unconfirmed', async () => {
        phone.api.handlers[VOTE_ROUTE] = waitForAbort;
        await pressVote();
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByText(/couldn’t confirm your vote/)).toBeOnTheScreen();
    });

    test('a vote that times out but was saved shows without a message', async () => {
        phone.api.handlers[VOTE_ROUTE] = waitForAbort;
        phone.api.handlers['GET /roadmap'] = respondWithJson({ items: [{ ...ROADMAP_ITEM, hasVoted: true }] });
        await pressVote();
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByRole('checkbox')).toBeChecked();
        expect(screen.queryByText(/your vote/i)).toBeNull();
    });

    test('a vote that meets a 401 names the sign-out as its reason', async () => {
        phone.api.handlers[VOTE_ROUTE] = respondWithUnauthorized;
        await pressVote();

        expect(screen.getByText(/signed out, so your vote wasn’t saved/)).toBeOnTheScreen();
    });

    test("after signing out, the saved roadmap shows offline without the member's votes", async () => {
        await pressVote();
        await pressControl('Back');
        await pressControl('Account');
        await pressControl('Sign out');
        await loseNetwork(phone);
        await restartApp(phone);
        await openSetting('Roadmap');

        expect(screen.getByRole('checkbox', { checked: false, disabled: true })).toHaveTextContent('5');
    });

    test('a 401 that arrives after leaving the screen does not open Account', async () => {
        phone.api.handlers[VOTE_ROUTE] = delayResponse(respondWithUnauthorized);
        await pressVote();
        await pressControl('Back');
        await advanceTime(RESPONSE_DELAY_MS);

        expect(phone.device.token).toBeNull();
        expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('voting is disabled offline', async () => {
        await loseNetwork(phone);

        expect(screen.getByRole('checkbox')).toBeDisabled();
        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    });

    test('the cached roadmap turns read-only after a 10 s timeout', async () => {
        phone.api.handlers['GET /roadmap'] = waitForAbort;
        await setAppState('active');
        await advanceTime(9000);
        expect(screen.getByRole('checkbox')).toBeEnabled();

        await advanceTime(1500);

        expect(screen.getByRole('checkbox')).toBeDisabled();
    });
});

test('a failure without cached data offers Retry', async () => {
    const { api } = await startApp();
    api.handlers['GET /roadmap'] = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
    await openSetting('Roadmap');
    api.handlers['GET /roadmap'] = respondWithJson({ items: [] });
    await pressControl('Retry');

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
});

test('a long roadmap opens without rendering every item', async () => {
    const { api } = await startApp();
    const items = Array.from({ length: 300 }, (_, index) => ({ ...ROADMAP_ITEM, id: `item-${index}` }));
    api.handlers['GET /roadmap'] = respondWithJson({ items });
    await openSetting('Roadmap');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});
