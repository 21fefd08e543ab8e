import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
    advanceTime,
    closeApp,
    openSetting,
    pressControl,
    restartApp,
    signIn,
    startAppAtSetting,
} from '../support/app';
import { delayResponse, RESPONSE_DELAY_MS, ROADMAP_ITEM, TOKEN, waitForAbort } from '../support/fakeApi';
import { getWebView } from '../support/FakeWebView';

let phone;

async function clearLocalData() {
    await pressControl('Clear local data');
    await pressControl('Clear data');
}

beforeEach(async () => {
    phone = await startAppAtSetting('Roadmap', { token: TOKEN });
    await pressControl('Back');
});

test('Cancel clears nothing', async () => {
    await pressControl('Clear local data');
    await pressControl('Cancel');

    expect(phone.device.onSystemCall).not.toHaveBeenCalled();
    expect(phone.device.token).toBe(TOKEN);
});

test('settings return to their defaults', async () => {
    await pressControl('Filters');
    await pressControl('Hide ads', 'switch');
    await pressControl('Back');
    await clearLocalData();
    await restartApp(phone);
    await pressControl('Start');
    await openSetting('Filters');

    expect(screen.getByRole('switch', { name: 'Hide ads' })).toBeChecked();
});

test('native rules and usage are cleared', async () => {
    await clearLocalData();

    expect(phone.device.onSystemCall).toHaveBeenCalledWith('clearData');
});

test('the token is deleted', async () => {
    await clearLocalData();

    expect(phone.device.token).toBeNull();
});

test('the session is revoked', async () => {
    await clearLocalData();

    expect(phone.api.getRequests('DELETE /auth/session')).toMatchObject([
        { headers: { authorization: `Bearer ${TOKEN}` } },
    ]);
});

test('a revocation without a response delays nothing', async () => {
    phone.api.handlers['DELETE /auth/session'] = waitForAbort;
    await clearLocalData();

    expect(phone.device.token).toBeNull();
    expect(phone.device.onSystemCall).toHaveBeenCalledWith('deleteBrowsingData');
});

test('a token that cannot be deleted is reported', async () => {
    jest.spyOn(phone.device.dependencies.tokenStore, 'deleteToken').mockRejectedValue(new Error('Keystore failure'));
    await clearLocalData();

    expect(screen.getByText(/Some data couldn’t be cleared/)).toBeOnTheScreen();
});

test('a sign-in whose response arrives afterwards is discarded', async () => {
    phone.api.handlers['POST /auth/verify'] = delayResponse(phone.api.handlers['POST /auth/verify']);
    await pressControl('Account');
    await pressControl('Sign out');
    await signIn();
    await pressControl('Back');
    await clearLocalData();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(phone.device.token).toBeNull();
});

test('stored API data is deleted although no screen has read it', async () => {
    await restartApp(phone);
    expect(phone.storage.items.apiCache).toContain(ROADMAP_ITEM.title);

    await pressControl('Settings', 'tab');
    await clearLocalData();

    expect(phone.storage.items.apiCache).toBeUndefined();
});

test('cached API data is deleted', async () => {
    await clearLocalData();
    await closeApp();

    expect(JSON.stringify(phone.storage.items)).not.toContain(ROADMAP_ITEM.title);
});

test('cached images are deleted', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    await clearLocalData();

    expect(clearDiskCache).toHaveBeenCalled();
});

test('browsing data is deleted after the WebViews are unmounted', async () => {
    const webViewsAtDeletion = [];
    phone.device.onSystemCall = call => call === 'deleteBrowsingData' && webViewsAtDeletion.push(getWebView('photo'));
    await clearLocalData();

    expect(webViewsAtDeletion).toStrictEqual([undefined]);
});

test("picked files are deleted, and the WebView's directory is not", async () => {
    phone.fileSystem.readDir.mockImplementation(async directory => [
        { path: `${directory}/picked.jpg`, isFile: () => true },
        { path: `${directory}/WebView`, isFile: () => false },
    ]);
    await clearLocalData();

    expect(phone.fileSystem.unlink.mock.calls).toEqual([['/cache/picked.jpg'], ['/external/picked.jpg']]);
});

test('a failed step is reported and does not stop the others', async () => {
    phone.fileSystem.readDir.mockRejectedValue(new Error('EACCES'));
    await clearLocalData();

    expect(screen.getByText(/Some data couldn’t be cleared/)).toBeOnTheScreen();
    expect(phone.device.onSystemCall).toHaveBeenCalledWith('deleteBrowsingData');
});
