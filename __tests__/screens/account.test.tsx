import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
    advanceTime,
    enterText,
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
    failConnection,
    PROFILE,
    REQUEST_TIMEOUT_MS,
    respondWithError,
    respondWithJson,
    respondWithUnauthorized,
    TOKEN,
    waitForAbort,
} from '../support/fakeApi';

let phone;

describe('signed in', () => {
    async function deleteAccount(confirmation) {
        await pressControl('Delete account');
        await enterText('Type DELETE to confirm', confirmation);
        await pressControl('Delete my account');
    }

    async function choosePicture() {
        phone.imagePicker.launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
        await pressControl('Choose a picture');
    }

    function triggerHandoff() {
        return triggerDeviceEvent(() => phone.device.requestHandoff({ service: 'photo' }));
    }

    beforeEach(async () => {
        phone = await startAppAtSetting('Account', { token: TOKEN });
    });

    test('a new name is saved and shown', async () => {
        phone.api.handlers['PATCH /me'] = respondWithJson({ ...PROFILE, name: 'Ana Lima' });
        await enterText('Name', ' Ana Lima ');
        await pressControl('Save name');

        expect(phone.api.getRequests('PATCH /me')[0].body).toBe('{"name":"Ana Lima"}');
        expect(screen.getByText('Ana Lima')).toBeOnTheScreen();
    });

    test('leaving with an unsaved name asks first', async () => {
        await enterText('Name', 'Ana Lima');
        await pressControl('Back');
        await pressControl('Discard');

        expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    });

    test('a discarded name does not return', async () => {
        await enterText('Name', 'Ana Lima');
        await pressControl('Back');
        await pressControl('Discard');
        await pressControl('Account');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue(PROFILE.name);
    });

    test('an unsaved name does not hold up a handoff', async () => {
        await enterText('Name', 'Ana Lima');
        await triggerHandoff();

        expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
    });

    test('an unsaved name does not hold up an incoming link', async () => {
        await enterText('Name', 'Ana Lima');
        await triggerDeviceEvent(() =>
            phone.device.sendIntent({ type: 'text', text: 'https://www.instagram.com/ana/' }),
        );

        expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
    });

    test('an unsaved name is still there after a handoff', async () => {
        await enterText('Name', 'Ana Lima');
        await triggerHandoff();
        await openSetting('Account');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Lima');
    });

    test('signing out with an unsaved name asks first', async () => {
        await enterText('Name', 'Ana Lima');
        await pressControl('Sign out');
        expect(phone.device.token).toBe(TOKEN);

        await pressControl('Discard and sign out');

        expect(phone.device.token).toBeNull();
    });

    test('an uploaded picture is loaded with the token', async () => {
        phone.api.handlers['PUT /me/avatar'] = respondWithJson({ ...PROFILE, avatarUrl: '/me/avatar?v=1' });
        await choosePicture();

        expect(screen.getByLabelText('Your picture').props.source).toMatchObject([
            { uri: 'https://api.test/me/avatar?v=1', headers: { Authorization: `Bearer ${TOKEN}` } },
        ]);
    });

    test("a rejected picture shows the server's message", async () => {
        phone.api.handlers['PUT /me/avatar'] = respondWithError(400, 'validation_failed', 'Check the form.', {
            avatar: ['Choose a JPEG.'],
        });
        await choosePicture();

        expect(screen.getByText('Choose a JPEG.')).toBeOnTheScreen();
    });

    test("a picture's failure message goes with the next upload", async () => {
        phone.api.handlers['PUT /me/avatar'] = respondWithError(429, 'rate_limited', 'Try again later.');
        await choosePicture();
        expect(screen.getByText('Try again later.')).toBeOnTheScreen();

        phone.api.handlers['PUT /me/avatar'] = respondWithJson({ ...PROFILE, avatarUrl: '/me/avatar?v=1' });
        await choosePicture();

        expect(screen.queryByText('Try again later.')).toBeNull();
    });

    test('signing out revokes the token', async () => {
        await pressControl('Sign out');

        expect(phone.api.getRequests('DELETE /auth/session')[0].headers.authorization).toBe(`Bearer ${TOKEN}`);
    });

    test('signing out works offline', async () => {
        phone.api.handlers['DELETE /auth/session'] = failConnection;
        await pressControl('Sign out');

        expect(phone.device.token).toBeNull();
        expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    });

    test('deletion requires the confirmation word', async () => {
        await deleteAccount('yes');

        expect(screen.getByRole('alert')).toHaveTextContent(/DELETE/);
        expect(phone.api.getRequests('DELETE /me')).toEqual([]);
    });

    test('deletion signs the member out', async () => {
        await deleteAccount(' delete ');

        expect(phone.api.getRequests('DELETE /me')).toHaveLength(1);
        expect(phone.device.token).toBeNull();
    });

    test('a deletion that times out is reported as unknown', async () => {
        phone.api.handlers['DELETE /me'] = waitForAbort;
        await deleteAccount('DELETE');
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByRole('alert')).toHaveTextContent(/don’t know whether your account was deleted/);
    });

    test('a deletion that meets a 401 is reported as not done', async () => {
        phone.api.handlers['DELETE /me'] = respondWithUnauthorized;
        await deleteAccount('DELETE');

        expect(screen.getByText(/your account wasn’t deleted/)).toBeOnTheScreen();
    });

    test('a 401 after a deletion without a response is reported as a probable deletion', async () => {
        phone.api.handlers['DELETE /me'] = failConnection;
        await deleteAccount('DELETE');
        phone.api.handlers['GET /me'] = respondWithUnauthorized;
        await restartApp(phone);
        await openSetting('Account');

        expect(screen.getByText(/most likely deleted/)).toBeOnTheScreen();
    });

    test('a 401 is an ordinary one once the account has outlived such a deletion', async () => {
        phone.api.handlers['DELETE /me'] = failConnection;
        await deleteAccount('DELETE');
        await pressControl('Cancel');
        jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
        await setAppState('active');
        phone.api.handlers['GET /me'] = respondWithUnauthorized;
        await setAppState('active');

        expect(screen.getByText(/Sign in again to continue/)).toBeOnTheScreen();
    });
});

describe('a 401', () => {
    beforeEach(async () => {
        phone = await startApp({ token: TOKEN });
        jest.spyOn(phone.api.handlers, 'GET /support/threads').mockImplementationOnce(respondWithUnauthorized);
        await openSetting('Support');
    });

    test('signs out and opens Account', () => {
        expect(phone.device.token).toBeNull();
        expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    });

    test('shows a message that goes at the next sign-in', async () => {
        expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();

        await signIn();

        expect(screen.queryByText(/You’ve been signed out/)).toBeNull();
    });
});
