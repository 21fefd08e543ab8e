import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    openSetting,
    pressControl,
    setAppState,
    signIn,
    startApp,
    startAppAtSetting,
    triggerDeviceEvent,
} from '../support/app';
import {
    delayResponse,
    failConnection,
    respondWithError,
    RESPONSE_DELAY_MS,
    respondWithJson,
    TOKEN,
    waitForAbort,
} from '../support/fakeApi';

const VOTE_ROUTE = 'PUT /roadmap/item-1/vote';

function pressVote() {
    return pressControl(/^Vote for Schedules/, 'checkbox');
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

    expect(api.getRequests(VOTE_ROUTE)).toEqual([]);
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

    test('reconnecting sends nothing', async () => {
        phone.api.handlers[VOTE_ROUTE] = failConnection;
        await triggerDeviceEvent(() => onlineManager.setOnline(false));
        await pressVote();
        phone.api.requests.length = 0;

        await triggerDeviceEvent(() => onlineManager.setOnline(true));
        await advanceTime(10_000);

        expect(phone.api.requests).toEqual([]);
    });

    test('a 401 that arrives after leaving the screen does not open Account', async () => {
        phone.api.handlers[VOTE_ROUTE] = delayResponse(respondWithError(401, 'unauthorized', 'Sign in.'));
        await pressVote();
        await pressControl('Back');
        await advanceTime(RESPONSE_DELAY_MS);

        expect(phone.device.token).toBeNull();
        expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('voting is disabled offline', async () => {
        await triggerDeviceEvent(() => phone.device.setConnected(false));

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
