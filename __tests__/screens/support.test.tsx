import { screen } from '@testing-library/react-native';
import {
    enterText,
    openSetting,
    pressControl,
    restartApp,
    setAppState,
    signIn,
    startAppAtSetting,
    triggerDeviceEvent,
} from '../support/app';
import { failConnection, respondWithError, respondWithJson, THREAD, TOKEN, waitForAbort } from '../support/fakeApi';

const CREATE_ROUTE = 'POST /support/threads';
const MESSAGE = 'The Reels tab is back.';

async function sendRequest(message = MESSAGE) {
    await enterText('Subject', 'Reels tab');
    await enterText('Message', message);
    await pressControl('Send');
}

test('Support opens after the sign-in that it requires', async () => {
    await startAppAtSetting('Support');
    await pressControl('Sign in');
    await signIn();

    expect(screen.getByText(THREAD.subject)).toBeOnTheScreen();
});

test('a draft outlives an expired session', async () => {
    const { api } = await startAppAtSetting('Support');
    await pressControl('Sign in');
    await signIn();
    api.handlers[CREATE_ROUTE] = respondWithError(401, 'unauthorized', 'Sign in.');
    await sendRequest();
    await signIn();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

describe('signed in', () => {
    let phone;

    function getIdempotencyKeys() {
        return phone.api.getRequests(CREATE_ROUTE).map(request => request.headers['idempotency-key']);
    }

    function expectReadOnlyThreads() {
        expect(screen.getByText(THREAD.subject)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
        expect(screen.getByText(/You can read saved requests, but not send/)).toBeOnTheScreen();
    }

    beforeEach(async () => {
        phone = await startAppAtSetting('Support', { token: TOKEN });
    });

    test('acceptance check 12: offline, cached threads show and sending is disabled', async () => {
        await pressControl('Back');
        await triggerDeviceEvent(() => phone.device.setConnected(false));
        await pressControl('Support');

        expectReadOnlyThreads();
    });

    test('acceptance check 12: the same holds after a restart', async () => {
        await triggerDeviceEvent(() => phone.device.setConnected(false));
        await restartApp(phone);
        await openSetting('Support');

        expectReadOnlyThreads();
    });

    test('a failed refresh does not remove the threads from the stored cache', async () => {
        phone.api.handlers['GET /support/threads'] = failConnection;
        await setAppState('active');
        await restartApp(phone);
        await openSetting('Support');

        expectReadOnlyThreads();
    });

    test('a sent request moves from the form to the list', async () => {
        phone.api.handlers['GET /support/threads'] = respondWithJson({
            threads: [{ ...THREAD, subject: 'Reels tab' }],
        });
        await sendRequest();

        expect(screen.getByRole('button', { name: 'Reels tab' })).toBeOnTheScreen();
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    test('the character count is in code points after trimming', async () => {
        await enterText('Subject', ' 😀😀 ');

        expect(screen.getByText('2 / 80')).toBeOnTheScreen();
    });

    test.each([
        [9, 'Use at least 10 characters.'],
        [2001, 'Use at most 2,000 characters.'],
    ])('a message of %i characters is not sent', async (length, expectedError) => {
        await sendRequest('x'.repeat(length));

        expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
        expect(phone.api.getRequests(CREATE_ROUTE)).toEqual([]);
    });

    test('a failed send keeps the text', async () => {
        phone.api.handlers[CREATE_ROUTE] = respondWithError(429, 'rate_limited', 'Try again in an hour.');
        await sendRequest();

        expect(screen.getByRole('alert')).toHaveTextContent('Try again in an hour.');
        expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    });

    test('a retry reuses the idempotency key', async () => {
        phone.api.handlers[CREATE_ROUTE] = failConnection;
        await sendRequest();
        await pressControl('Send');

        const [firstKey] = getIdempotencyKeys();
        expect(getIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
    });

    test('edited text gets a new idempotency key', async () => {
        phone.api.handlers[CREATE_ROUTE] = failConnection;
        await sendRequest();
        await sendRequest(`${MESSAGE} Since today.`);

        expect(new Set(getIdempotencyKeys()).size).toBe(2);
    });

    test('a second press during a send is ignored', async () => {
        phone.api.handlers[CREATE_ROUTE] = waitForAbort;
        await sendRequest();
        await pressControl('Send');

        expect(phone.api.getRequests(CREATE_ROUTE)).toHaveLength(1);
    });

    test('a draft lasts across a restart', async () => {
        await enterText('Message', MESSAGE);
        await restartApp(phone);
        await openSetting('Support');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
    });

    test('a sent request leaves no draft', async () => {
        await sendRequest();
        await pressControl('Back');
        await pressControl('Support');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    test('a sent reply shows even when the refresh fails', async () => {
        await pressControl(THREAD.subject);
        phone.api.handlers['GET /support/threads/thread-1'] = failConnection;
        await enterText('Reply', 'Thanks');
        await pressControl('Send reply');

        expect(screen.getByText('Thanks')).toBeOnTheScreen();
    });

    test('a thread shows the staff reply', async () => {
        await pressControl(THREAD.subject);

        expect(screen.getByText('Please import the update.')).toBeOnTheScreen();
    });

    test('a reply is sent to its thread', async () => {
        await pressControl(THREAD.subject);
        await enterText('Reply', ' Thanks ');
        await pressControl('Send reply');

        expect(phone.api.getRequests('POST /support/threads/thread-1/messages')).toMatchObject([
            { body: '{"body":"Thanks"}' },
        ]);
    });
});
