import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { i18n } from '../../src/locales/i18n';
import {
    advanceTime,
    closeApp,
    enterText,
    openSetting,
    pressControl,
    restartApp,
    signIn,
    startAppAtSetting,
} from '../support/app';
import { failConnection, PROFILE, REQUEST_TIMEOUT_MS, respondWithError, TOKEN, waitForAbort } from '../support/fakeApi';

const CODE_ROUTE = 'POST /auth/code';

let phone;

async function requestCode() {
    await enterText('E-mail address', PROFILE.email);
    await pressControl('Send code');
}

async function expectCodeToSignIn() {
    await enterText('Code', '123456');
    await pressControl('Sign in');

    expect(JSON.parse(phone.api.getRequests('POST /auth/verify')[0].body).email).toBe(PROFILE.email);
    expect(phone.device.token).toBe(TOKEN);
}

async function reopenAccount() {
    await pressControl('Back');
    await pressControl('Account');
}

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

test("an SMTP outage shows the server's message", async () => {
    phone.api.handlers[CODE_ROUTE] = respondWithError(503, 'service_unavailable', 'We can’t send e-mail right now.');
    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent('We can’t send e-mail right now.');
});

test('a token that cannot be stored is not reported as a connection failure', async () => {
    jest.spyOn(phone.device.dependencies.tokenStore, 'setToken').mockRejectedValue(new Error('Keystore failure'));
    await signIn();

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on this phone/);
});

test("a request names the app's language", async () => {
    await requestCode();

    expect(phone.api.requests[0].headers['accept-language']).toBe(i18n.language);
});

describe('a code that was already sent can be entered', () => {
    test('after Back', async () => {
        await requestCode();
        await reopenAccount();

        await expectCodeToSignIn();
    });

    test('after a restart during the request', async () => {
        phone.api.handlers[CODE_ROUTE] = waitForAbort;
        await requestCode();
        await restartApp(phone);
        await openSetting('Account');

        await expectCodeToSignIn();
    });

    test('after a timeout', async () => {
        phone.api.handlers[CODE_ROUTE] = waitForAbort;
        await requestCode();
        await advanceTime(REQUEST_TIMEOUT_MS);

        expect(screen.getByText(/couldn’t confirm that a code was sent/)).toBeOnTheScreen();
        await expectCodeToSignIn();
    });

    test('after a 429', async () => {
        phone.api.handlers[CODE_ROUTE] = respondWithError(429, 'rate_limited', 'Try again in 10 minutes.');
        await requestCode();

        expect(screen.getByText('Try again in 10 minutes.')).toBeOnTheScreen();
        await expectCodeToSignIn();
    });

    test('after a lost response', async () => {
        phone.api.handlers[CODE_ROUTE] = failConnection;
        await requestCode();
        await pressControl('I already have a code');

        await expectCodeToSignIn();
    });

    test('after a failed request for a new one', async () => {
        await requestCode();
        phone.api.handlers[CODE_ROUTE] = failConnection;
        await pressControl('Send a new code');
        await reopenAccount();

        await expectCodeToSignIn();
    });
});

describe('Account asks for the address again', () => {
    test('when the code has expired', async () => {
        await requestCode();
        jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
        await reopenAccount();

        expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(PROFILE.email);
    });

    test('when the server sent no code', async () => {
        phone.api.handlers[CODE_ROUTE] = respondWithError(503, 'service_unavailable', 'Try again later.');
        await requestCode();
        await reopenAccount();

        expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    });
});
