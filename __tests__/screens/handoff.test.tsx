import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    closeApp,
    launchApp,
    openSetting,
    pressControl,
    pressSystemBack,
    startApp,
    triggerDeviceEvent,
} from '../support/app';
import { getWebView } from '../support/FakeWebView';

const PHOTO_REQUEST = { service: 'photo' };
const VIDEO_REQUEST = { service: 'video' };

let phone;

function requestHandoff(request) {
    return triggerDeviceEvent(() => phone.device.requestHandoff(request));
}

beforeEach(async () => {
    phone = await startApp();
});

test('acceptance check 9: a handoff opens the Photo tab from another screen', async () => {
    await openSetting('About');
    await requestHandoff(PHOTO_REQUEST);

    expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
});

test('a handoff closes an open dialog', async () => {
    await openSetting('Clear local data');
    await requestHandoff(PHOTO_REQUEST);
    await advanceTime(1000);

    expect(screen.queryByText('Clear local data?')).toBeNull();
});

test('a cold start mounts only the requested tab', async () => {
    await closeApp();
    phone.device.requestHandoff(VIDEO_REQUEST);
    await launchApp(phone);

    expect(screen.getByRole('tab', { name: 'Video' })).toBeSelected();
    expect(getWebView('photo')).toBeUndefined();
});

test('a handoff leaves the open page untouched', async () => {
    await requestHandoff(PHOTO_REQUEST);

    expect(getWebView('photo').reload).not.toHaveBeenCalled();
    expect(getWebView('photo').injectJavaScript).not.toHaveBeenCalled();
});

test('after a handoff, Back at the root leaves the app', async () => {
    await pressControl('Settings', 'tab');
    await requestHandoff(PHOTO_REQUEST);
    await pressSystemBack();

    expect(phone.device.onSystemCall).toHaveBeenCalledWith('leaveApp');
});

test('after a handoff, Back still closes a screen above the root', async () => {
    await requestHandoff(PHOTO_REQUEST);
    await pressControl('Open filters');
    await pressSystemBack();

    expect(screen.queryByText('Instagram filters')).toBeNull();
    expect(phone.device.onSystemCall).not.toHaveBeenCalled();
});

test('without a handoff, Back at the root leaves the app too', async () => {
    await pressSystemBack();

    expect(phone.device.onSystemCall).toHaveBeenCalledWith('leaveApp');
});

test('a YouTube handoff does not outlast Clear local data', async () => {
    await requestHandoff(VIDEO_REQUEST);
    await openSetting('Clear local data');
    await pressControl('Clear data');
    await pressControl('Start');

    expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
});
