import { screen } from '@testing-library/react-native';
import {
    closeApp,
    enterText,
    openSetting,
    pressControl,
    restartApp,
    signIn,
    startApp,
    startAppAtSetting,
} from '../support/app';
import { failConnection, PROFILE, respondWithError, respondWithJson, TOKEN } from '../support/fakeApi';

let phone;

describe('signed out', () => {
    beforeEach(async () => {
        phone = await startAppAtSetting('Account');
    });

    test('an address and a code are normalised before they are sent', async () => {
        await signIn(' Ana@Example.COM ', ' 123 456 ');

        expect(JSON.parse(phone.api.getRequests('POST /auth/verify')[0].body)).toEqual({
            email: 'ana@example.com',
            code: '123456',
        });
    });

    test('an invalid address gets a message and no request', async () => {
        await enterText('E-mail address', 'ana');
        await pressControl('Send code');

        expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
        expect(phone.api.requests).toEqual([]);
    });

    test("a wrong code shows the server's message beside the field", async () => {
        phone.api.handlers['POST /auth/verify'] = respondWithError(400, 'invalid_code', 'Check the form.', {
            code: ['That code is wrong.'],
        });
        await signIn();

        expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong.');
    });

    test('a new code can be requested', async () => {
        await enterText('E-mail address', 'ana@example.com');
        await pressControl('Send code');
        await pressControl('Send a new code');

        expect(phone.api.getRequests('POST /auth/code')).toHaveLength(2);
    });

    test('a mistyped address can be corrected', async () => {
        await enterText('E-mail address', 'ana@exmaple.com');
        await pressControl('Send code');
        await pressControl('Use another address');

        expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@exmaple.com');
    });

    test('the session lasts across a restart', async () => {
        await signIn();
        await restartApp(phone);
        await openSetting('Account');

        expect(screen.getByText(PROFILE.email)).toBeOnTheScreen();
    });

    test('only the token store holds the token', async () => {
        await signIn();
        await closeApp();

        expect(phone.device.token).toBe(TOKEN);
        expect(JSON.stringify(phone.storage.items)).not.toContain(TOKEN);
    });
});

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

    test('a failed deletion leaves the member signed in, with a message', async () => {
        phone.api.handlers['DELETE /me'] = failConnection;
        await deleteAccount('DELETE');

        expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach/);
        expect(phone.device.token).toBe(TOKEN);
    });
});

test('a 401 signs out and opens Account', async () => {
    const { api, device } = await startApp({ token: TOKEN });
    api.handlers['GET /support/threads'] = respondWithError(401, 'unauthorized', 'Sign in.');
    await openSetting('Support');

    expect(device.token).toBeNull();
    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});
