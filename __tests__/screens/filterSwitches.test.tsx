import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SETTING_KEYS } from '../../src/filters/settings';
import { openSetting, pressControl, restartApp, startApp, triggerDeviceEvent } from '../support/app';
import { getSentCommands, getWebView } from '../support/FakeWebView';
import { PROFILE_URL, showPage, WATCH_URL } from '../support/pages';

let phone;

function dragSheet(translationY) {
    return triggerDeviceEvent(() =>
        fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
    );
}

beforeEach(async () => {
    phone = await startApp();
    await pressControl('Video', 'tab');
    await pressControl('Photo', 'tab');
    await pressControl('Open filters');
});

test('the first four switches are on by default', () => {
    const labels = screen.getAllByRole('switch', { checked: true }).map(control => control.props.accessibilityLabel);

    expect(labels).toEqual(['Hide Reels', 'Hide Explore grid', 'Hide ads', 'Hide suggestions']);
});

test('a change reaches the injected script', async () => {
    await pressControl('Hide stories', 'switch');

    expect(getWebView('photo').injectedJavaScriptBeforeContentLoaded).toContain('"hideStories":true');
});

describe('the reload after a change', () => {
    function countReloads(service) {
        return getSentCommands(service).filter(command => command === 'reloadPage').length;
    }

    beforeEach(async () => {
        await showPage('photo', PROFILE_URL);
        await showPage('video', WATCH_URL);
        await pressControl('Messages only', 'switch');
    });

    test('affects only the tab of its service', () => {
        expect([countReloads('photo'), countReloads('video')]).toEqual([1, 0]);
    });

    test('is repeated when a navigation has cancelled it', async () => {
        await showPage('photo', 'https://www.instagram.com/');

        expect(countReloads('photo')).toBe(2);
    });

    test.each([PROFILE_URL, `${PROFILE_URL}?t=95`])('is not restarted when the old page reports %s', async url => {
        await showPage('photo', url);

        expect(countReloads('photo')).toBe(1);
    });

    test('is not repeated once the page reports the new filters', async () => {
        await showPage('photo', PROFILE_URL, { activeSettingKeys: SETTING_KEYS });

        expect(countReloads('photo')).toBe(1);
    });
});

test('acceptance check 5: "Messages only" greys out and overrides the other switches', async () => {
    await pressControl('Messages only', 'switch');

    expect(screen.getAllByRole('switch', { disabled: true, checked: true })).toHaveLength(6);
});

test('switching "Messages only" off restores the stored values', async () => {
    await pressControl('Messages only', 'switch');
    await pressControl('Messages only', 'switch');

    expect(screen.getByRole('switch', { name: 'Hide stories' })).not.toBeChecked();
});

test('Settings shows a change after a restart', async () => {
    await pressControl('Hide ads', 'switch');
    await restartApp(phone);
    await openSetting('Filters');

    expect(screen.getByRole('switch', { name: 'Hide ads' })).not.toBeChecked();
});

test('a long drag closes the sheet', async () => {
    await dragSheet(200);

    expect(screen.queryByText('Instagram filters')).toBeNull();
});

test('a short drag leaves the sheet open', async () => {
    await dragSheet(20);

    expect(screen.getByText('Instagram filters')).toBeOnTheScreen();
});
