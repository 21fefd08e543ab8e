import { screen } from '@testing-library/react-native';
import {
    ALL_PERMISSIONS,
    closeApp,
    launchApp,
    openSetting,
    pressControl,
    setAppState,
    signIn,
    startApp,
    startAppAtSetting,
} from '../support/app';
import { failConnection, PROFILE, respondWithJson, THREAD, TOKEN } from '../support/fakeApi';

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
    const secondProfile = { ...PROFILE, id: 'member-2', name: 'Ben', email: 'ben@example.com' };
    api.handlers['POST /auth/verify'] = respondWithJson({ token: 'token-of-ben', profile: secondProfile });
    api.handlers['GET /me'] = failConnection;
    api.handlers['GET /support/threads'] = failConnection;

    await signIn(secondProfile.email);
    expect(screen.getByText(secondProfile.email)).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Support');

    expect(screen.queryByText(THREAD.subject)).toBeNull();
});

test("a token that cannot be decrypted removes the member's data from storage", async () => {
    const phone = await startAppAtSetting('Support', { token: TOKEN });
    await closeApp();
    expect(phone.storage.items.apiCache).toContain(THREAD.subject);

    phone.device.token = null;
    await launchApp(phone);
    await closeApp();

    expect(phone.storage.items.apiCache).not.toContain(THREAD.subject);
});
