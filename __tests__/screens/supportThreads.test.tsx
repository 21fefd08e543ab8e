import { screen } from '@testing-library/react-native';
import { enterText, openSetting, pressControl, restartApp, setAppState, startAppAtSetting } from '../support/app';
import {
    failConnection,
    respondWithJson,
    respondWithUnauthorized,
    THREAD,
    THREAD_SUMMARY,
    TOKEN,
} from '../support/fakeApi';
import { loseNetwork } from '../support/network';

const LIST_ROUTE = 'GET /support/threads';
const THREAD_ROUTE = 'GET /support/threads/thread-1';
const ANSWER = { id: 'message-5', fromStaff: true, body: 'It is fixed now.', createdAt: '2027-01-05T10:00:00Z' };
const CLOSED_SUMMARY = { ...THREAD_SUMMARY, status: 'closed', lastMessageAt: ANSWER.createdAt };
const CLOSED_THREAD = { ...CLOSED_SUMMARY, messages: [...THREAD.messages, ANSWER] };

let phone;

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
    await loseNetwork(phone);
    await pressControl('Support');

    expectReadOnlyThreads();
});

test('acceptance check 12: the same holds after a restart', async () => {
    await loseNetwork(phone);
    await restartApp(phone);
    await openSetting('Support');

    expectReadOnlyThreads();
});

test('a failed refresh does not remove the threads from the stored cache', async () => {
    phone.api.handlers[LIST_ROUTE] = failConnection;
    await setAppState('active');
    await restartApp(phone);
    await openSetting('Support');

    expectReadOnlyThreads();
});

test('a sent reply shows even when the refresh fails', async () => {
    await pressControl(THREAD.subject);
    phone.api.handlers[THREAD_ROUTE] = failConnection;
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

test('a sent request opens offline', async () => {
    await enterText('Subject', 'Reels tab');
    await enterText('Message', 'The Reels tab is back.');
    await pressControl('Send');
    await loseNetwork(phone);
    await pressControl('Reels tab');

    expect(screen.getByText('The Reels tab is back.')).toBeOnTheScreen();
});

test('an answer that the list has seen opens offline', async () => {
    phone.api.handlers[LIST_ROUTE] = respondWithJson({ threads: [CLOSED_SUMMARY] });
    phone.api.handlers[THREAD_ROUTE] = respondWithJson(CLOSED_THREAD);
    await setAppState('active');
    await loseNetwork(phone);
    await pressControl(THREAD.subject);

    expect(screen.getByText(ANSWER.body)).toBeOnTheScreen();
});

test('an unchanged thread is not fetched with each list', async () => {
    await setAppState('active');

    expect(phone.api.getRequests(LIST_ROUTE)).toHaveLength(2);
    expect(phone.api.getRequests(THREAD_ROUTE)).toHaveLength(1);
});

describe('a thread whose update could not be fetched', () => {
    beforeEach(async () => {
        phone.api.handlers[LIST_ROUTE] = respondWithJson({ threads: [CLOSED_SUMMARY] });
        phone.api.handlers[THREAD_ROUTE] = failConnection;
        await setAppState('active');
        await pressControl(THREAD.subject);
    });

    test("shows the list's status", () => {
        expect(screen.getByText('Closed. Reply to open it again.')).toBeOnTheScreen();
    });

    test('says that a message is missing', () => {
        expect(screen.getByText(/newest message isn’t on this phone/)).toBeOnTheScreen();
    });
});

test('the list shows a status that only the thread has fetched', async () => {
    phone.api.handlers[THREAD_ROUTE] = respondWithJson(CLOSED_THREAD);
    await pressControl(THREAD.subject);
    await loseNetwork(phone);
    await pressControl('Back');

    expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('the list shows a thread as open after a reply', async () => {
    await pressControl(THREAD.subject);
    phone.api.handlers[THREAD_ROUTE] = failConnection;
    await enterText('Reply', 'Thanks');
    await pressControl('Send reply');
    await pressControl('Back');

    expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a thread closes when the session ends', async () => {
    phone.api.handlers[THREAD_ROUTE] = respondWithUnauthorized;
    await pressControl(THREAD.subject);
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByText('Sign in to contact us')).toBeOnTheScreen();
});

test('a long thread shows its earlier messages on request', async () => {
    const messages = Array.from({ length: 21 }, (_, index) => ({ ...ANSWER, id: `${index}`, body: `Text ${index}` }));
    phone.api.handlers[LIST_ROUTE] = respondWithJson({ threads: [CLOSED_SUMMARY] });
    phone.api.handlers[THREAD_ROUTE] = respondWithJson({ ...CLOSED_SUMMARY, messages });
    await setAppState('active');
    await pressControl(THREAD.subject);
    expect(screen.queryByText('Text 0')).toBeNull();

    await pressControl('Show earlier messages');

    expect(screen.getByText('Text 0')).toBeOnTheScreen();
});

test('a long list shows its earlier threads on request', async () => {
    const threads = Array.from({ length: 21 }, (_, index) => ({
        ...THREAD_SUMMARY,
        id: `${index}`,
        subject: `Subject ${index}`,
    }));
    phone.api.handlers[LIST_ROUTE] = respondWithJson({ threads });
    await setAppState('active');
    expect(screen.queryByText('Subject 20')).toBeNull();

    await pressControl('Show earlier requests');

    expect(screen.getByText('Subject 20')).toBeOnTheScreen();
});
