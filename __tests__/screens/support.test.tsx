import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    enterText,
    openSetting,
    pressControl,
    restartApp,
    signIn,
    startAppAtSetting,
} from '../support/app';
import {
    delayResponse,
    failConnection,
    REQUEST_TIMEOUT_MS,
    respondWithError,
    respondWithUnauthorized,
    RESPONSE_DELAY_MS,
    THREAD,
    TOKEN,
    waitForAbort,
} from '../support/fakeApi';

const CREATE_ROUTE = 'POST /support/threads';
const REPLY_ROUTE = 'POST /support/threads/thread-1/messages';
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
    api.handlers[CREATE_ROUTE] = respondWithUnauthorized;
    await sendRequest();
    await signIn();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

describe('signed in', () => {
    let phone;

    function getIdempotencyKeys(route = CREATE_ROUTE) {
        return phone.api.getRequests(route).map(request => request.headers['idempotency-key']);
    }

    async function reopenSupport() {
        await pressControl('Back');
        await pressControl('Support');
    }

    beforeEach(async () => {
        phone = await startAppAtSetting('Support', { token: TOKEN });
    });

    test('a sent request moves from the form to the list', async () => {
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

    test('a restored request reuses the idempotency key', async () => {
        phone.api.handlers[CREATE_ROUTE] = waitForAbort;
        await sendRequest();
        await restartApp(phone);
        await openSetting('Support');
        await pressControl('Send');

        const [firstKey] = getIdempotencyKeys();
        expect(getIdempotencyKeys()).toEqual([expect.any(String), firstKey]);
    });

    test('a restored reply reuses the idempotency key', async () => {
        phone.api.handlers[REPLY_ROUTE] = failConnection;
        await pressControl(THREAD.subject);
        await enterText('Reply', 'Thanks');
        await pressControl('Send reply');
        await restartApp(phone);
        await openSetting('Support');
        await pressControl(THREAD.subject);
        await pressControl('Send reply');

        const [firstKey] = getIdempotencyKeys(REPLY_ROUTE);
        expect(getIdempotencyKeys(REPLY_ROUTE)).toEqual([expect.any(String), firstKey]);
    });

    test('the same text gets a new idempotency key after it was sent', async () => {
        await sendRequest();
        await sendRequest();

        expect(new Set(getIdempotencyKeys()).size).toBe(2);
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
        await reopenSupport();

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    test('the next request shows no error while it is being typed', async () => {
        await sendRequest();
        await enterText('Message', 'A');

        expect(screen.queryByText(/Use at least/)).toBeNull();
    });

    test.each([
        ['left as it was', MESSAGE, ''],
        ['replaced', 'Another question', 'Another question'],
        ['extended', `${MESSAGE} Another question`, 'Another question'],
    ])('a slow send removes only its own text from a reopened form that was %s', async (_edit, text, expectedText) => {
        phone.api.handlers[CREATE_ROUTE] = delayResponse(phone.api.handlers[CREATE_ROUTE]);
        await sendRequest();
        await reopenSupport();
        await enterText('Message', text);
        await advanceTime(RESPONSE_DELAY_MS);

        expect(screen.getByLabelText('Subject')).toHaveDisplayValue('');
        expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedText);
    });

    test('a reopened form cannot send until the slow send has ended', async () => {
        phone.api.handlers[CREATE_ROUTE] = waitForAbort;
        await sendRequest();
        await reopenSupport();

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });

    test('a send that fails after Support has closed is reported', async () => {
        phone.api.handlers[CREATE_ROUTE] = waitForAbort;
        await sendRequest();
        await pressControl('Back');
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByText(/Your message may not have been sent/)).toBeOnTheScreen();
    });
});
