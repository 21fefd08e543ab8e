import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { App } from '../../App';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { createFakeApi } from './fakeApi';
import { FakeWebView } from './FakeWebView';
import { createMemoryStorage } from './memoryStorage';

// The preset's AppState mock never calls its listeners.
AppState.addEventListener.mockImplementation((_type, listener) => DeviceEventEmitter.addListener('appState', listener));

export const INSTAGRAM = { packageName: 'com.instagram.android', label: 'Instagram', service: 'photo' };

export const ALL_PERMISSIONS = {
    accessibilityEnabled: true,
    serviceRunning: true,
    usageAccess: true,
    notificationsEnabled: true,
};

/** Everything that outlives the app's process. `deviceFields` override those of `FakeDevice`. */
export function createPhone(deviceFields = {}) {
    return {
        device: Object.assign(new FakeDevice(), { installedApps: [INSTAGRAM], onSystemCall: jest.fn() }, deviceFields),
        api: createFakeApi(),
        storage: createMemoryStorage(),
        imagePicker: { launchImageLibrary: jest.fn() },
        fileSystem: {
            CachesDirectoryPath: '/cache',
            ExternalDirectoryPath: '/external',
            pickFile: jest.fn(async () => ['content://picked']),
            read: jest.fn(),
            readDir: jest.fn(async () => []),
            unlink: jest.fn(),
        },
    };
}

export function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** React renders when `act` ends, so each link in a chain of effects and promises needs its own pass. */
export async function flushEffects() {
    for (let passIndex = 0; passIndex < 6; passIndex++) {
        await advanceTime(20);
    }
}

export async function launchApp({ device, api, ...fakes }) {
    const addresses = { serviceOrigins: SERVICE_ORIGINS, apiBaseUrl: 'https://api.test', updatesUrl: null };
    render(
        <App
            dependencies={{ ...device.dependencies, ...addresses, WebView: FakeWebView, fetch: api.fetch, ...fakes }}
        />,
    );
    await flushEffects();
}

export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushEffects();
}

export async function enterText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushEffects();
}

/** Launches a fresh install and completes onboarding. */
export async function startApp(deviceFields = {}) {
    const phone = createPhone(deviceFields);
    await launchApp(phone);
    await pressControl('Start');
    return phone;
}

export async function openSetting(title) {
    await pressControl('Settings', 'tab');
    await pressControl(title);
}

export async function startAppAtSetting(title, deviceFields = {}) {
    const phone = await startApp(deviceFields);
    await openSetting(title);
    return phone;
}

export async function closeApp() {
    // Lets the delayed writes of the store and the API cache finish.
    await advanceTime(2000);
    screen.unmount();
}

export async function restartApp(phone) {
    await closeApp();
    await launchApp(phone);
}

/** Runs an event that comes from outside the app. */
export async function triggerDeviceEvent(emitEvent) {
    act(() => void emitEvent());
    await flushEffects();
}

export function pressSystemBack() {
    return triggerDeviceEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function setAppState(state) {
    return triggerDeviceEvent(() => DeviceEventEmitter.emit('appState', state));
}

export async function signIn(email = 'ana@example.com', code = '123456') {
    await enterText('E-mail address', email);
    await pressControl('Send code');
    await enterText('Code', code);
    await pressControl('Sign in');
}

/** `content` is a string or a buffer. */
export async function importRuleFile(phone, content) {
    phone.fileSystem.read.mockImplementation(async (_uri, byteCount) =>
        Buffer.from(content).toString('latin1', 0, byteCount),
    );
    await pressControl('Import filter update');
}

/** Sets the date and time as the user would, which does not move the monotonic clock. */
export function setWallClock({ device }, time) {
    const monotonicMs = device.getMonotonicMs();
    jest.setSystemTime(time);
    const offsetMs = monotonicMs - Date.now();
    device.getMonotonicMs = () => Date.now() + offsetMs;
}
