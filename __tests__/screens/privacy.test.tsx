import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    ALL_PERMISSIONS,
    closeApp,
    enterText,
    launchApp,
    openSetting,
    pressControl,
    setAppState,
    signIn,
    startApp,
    startAppAtSetting,
} from '../support/app';
import {
    delayResponse,
    failConnection,
    PROFILE,
    respondWithJson,
    respondWithUnauthorized,
    RESPONSE_DELAY_MS,
    THREAD,
    TOKEN,
} from '../support/fakeApi';

const SECOND_PROFILE = { ...PROFILE, id: 'member-2', name: 'Ben', email: 'ben@example.com' };
const SECOND_TOKEN = 'token-of-ben';

/** Later requests fail, so that the screens can show cached data only. */
function signInAsSecondMember(api) {
    api.handlers['POST /auth/verify'] = respondWithJson({ token: SECOND_TOKEN, profile: SECOND_PROFILE });
    api.handlers['GET /me'] = failConnection;
    api.handlers['GET /support/threads'] = failConnection;
    return signIn(SECOND_PROFILE.email);
}

test('Photo, Video, Insights and Blocking make no request to the API', async () => {
    const { api } = await startApp({ token: TOKEN, permissionStatus: ALL_PERMISSIONS });
    await pressControl('Video', 'tab');
    await pressControl('Insights', 'tab');
    await openSetting('Blocking');
    await pressControl('Always', 'radio');
    await pressControl('I agree');
    await setAppState('active');

    expect(api.requests).toEqual([]);
});

test('a second member sees nothing that was cached for the first', async () => {
    const { api } = await startAppAtSetting('Support', { token: TOKEN });
    await pressControl('Back');
    await pressControl('Account');
    await pressControl('Sign out');

    await signInAsSecondMember(api);
    expect(screen.getByText(SECOND_PROFILE.email)).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Support');

    expect(screen.queryByText(THREAD.subject)).toBeNull();
});

test("a second member does not see the draft of the first one's expired session", async () => {
    const { api } = await startAppAtSetting('Support');
    await pressControl('Sign in');
    await signIn();
    await enterText('Message', 'A private draft');
    api.handlers['GET /support/threads'] = respondWithUnauthorized;
    await setAppState('active');

    await signInAsSecondMember(api);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a response that arrives after signing out is not stored', async () => {
    const { api, storage } = await startAppAtSetting('Account', { token: TOKEN });
    api.handlers['PATCH /me'] = delayResponse(respondWithJson(PROFILE));
    await enterText('Name', 'Ana Lima');
    await pressControl('Save name');
    await pressControl('Sign out');
    await advanceTime(RESPONSE_DELAY_MS);
    await closeApp();

    expect(JSON.stringify(storage.items)).not.toContain(PROFILE.email);
});

describe("after a second member has signed in, the first one's late response", () => {
    async function saveNameAndSwitchMember(handler) {
        const phone = await startAppAtSetting('Account', { token: TOKEN });
        phone.api.handlers['PATCH /me'] = delayResponse(handler);
        await enterText('Name', 'Ana Lima');
        await pressControl('Save name');
        await pressControl('Sign out');
        await signInAsSecondMember(phone.api);
        await advanceTime(RESPONSE_DELAY_MS);
        return phone;
    }

    test('does not replace the profile', async () => {
        await saveNameAndSwitchMember(respondWithJson(PROFILE));

        expect(screen.getByText(SECOND_PROFILE.email)).toBeOnTheScreen();
    });

    test('does not end the session with its 401', async () => {
        const { device } = await saveNameAndSwitchMember(respondWithUnauthorized);

        expect(device.token).toBe(SECOND_TOKEN);
    });

    test('does not start its own session', async () => {
        const { api, device } = await startAppAtSetting('Account');
        api.handlers['POST /auth/verify'] = delayResponse(api.handlers['POST /auth/verify']);
        await signIn();
        await pressControl('Back');
        await pressControl('Account');
        await pressControl('Use another address');
        await signInAsSecondMember(api);
        await advanceTime(RESPONSE_DELAY_MS);

        expect(device.token).toBe(SECOND_TOKEN);
    });
});

test("a token that cannot be decrypted removes the member's data from storage", async () => {
    const phone = await startAppAtSetting('Support', { token: TOKEN });
    await closeApp();
    expect(phone.storage.items.apiCache).toContain(THREAD.subject);

    phone.device.token = null;
    await launchApp(phone);
    await openSetting('Support');
    await closeApp();

    expect(phone.storage.items.apiCache).not.toContain(THREAD.subject);
});
