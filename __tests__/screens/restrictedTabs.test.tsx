import { screen } from '@testing-library/react-native';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { advanceTime, pressControl, restartApp, startApp, triggerDeviceEvent } from '../support/app';
import { getLoadedUrls, getSentCommands, getWebView, postPageMessage, reportPageState } from '../support/FakeWebView';
import {
    INBOX_URL,
    PROFILE_URL,
    SHORT_URL,
    showChat,
    showInbox,
    showPage,
    tapPhotoLink,
    WATCH_URL,
} from '../support/pages';

const BEDTIME = {
    reason: 'schedule',
    groupLabel: 'Bedtime',
    limitMinutes: null,
    endsAt: new Date(2027, 0, 9, 7).getTime(),
};

let phone;

function setRestriction(service, restriction = BEDTIME) {
    return triggerDeviceEvent(() => phone.device.updateBlockingStatus({ [`${service}Restriction`]: restriction }));
}

async function openShortFromChat() {
    await showChat();
    await tapPhotoLink(SHORT_URL);
    await reportPageState('viewer', { url: SHORT_URL, pageKind: 'messageItem' }, SERVICE_ORIGINS.video);
}

beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 22, 30));
    phone = await startApp();
});

describe('a restricted Photo tab', () => {
    test('reloads with Messages only', async () => {
        await showPage('photo', PROFILE_URL);
        await setRestriction('photo');

        expect(getWebView('photo').injectedJavaScript).toContain('"messagesOnly":true');
        expect(getSentCommands('photo')).toContain('reloadPage');
    });

    test('starts at the inbox', async () => {
        await setRestriction('photo');
        await restartApp(phone);

        expect(getWebView('photo').source).toEqual({ uri: INBOX_URL });
    });

    test('gives the reason and its end', async () => {
        await setRestriction('photo');
        await showInbox();

        expect(screen.getByText('Your schedule “Bedtime” is on')).toBeOnTheScreen();
        expect(screen.getByText(/Messages only until 0?7:00/)).toBeOnTheScreen();
    });

    test('names the restriction, not the switch, on a blocked page', async () => {
        await setRestriction('photo', { ...BEDTIME, reason: 'sharedLimit', groupLabel: 'Feeds' });
        await showPage('photo', PROFILE_URL, { blockedBy: 'messagesOnly' });

        expect(screen.getByText('Your limit “Feeds” is used up')).toBeOnTheScreen();
    });

    test('leaves the stored switch off', async () => {
        await setRestriction('photo');
        await pressControl('Open filters');

        expect(screen.getByRole('switch', { name: 'Messages only' })).not.toBeChecked();
    });

    test('covers a feed that cannot be reloaded yet', async () => {
        await showPage('photo', PROFILE_URL, { hasDraft: true });
        await setRestriction('photo');

        expect(screen.queryByTestId('photo-webview')).toBeNull();
    });

    test('offers the inbox on a covered page', async () => {
        await showPage('photo', PROFILE_URL);
        await setRestriction('photo');
        await pressControl('Open messages');

        expect(getLoadedUrls('photo')).toEqual([INBOX_URL]);
    });

    test('asks before the inbox replaces a covered draft', async () => {
        await showPage('photo', PROFILE_URL, { hasDraft: true });
        await setRestriction('photo');
        await pressControl('Open messages');
        expect(getLoadedUrls('photo')).toEqual([]);

        await pressControl('Discard');

        expect(getLoadedUrls('photo')).toEqual([INBOX_URL]);
    });

    test('offers the way back from a blocked route', async () => {
        await setRestriction('photo');
        await showPage('photo', PROFILE_URL, { blockedBy: 'messagesOnly', isRouteBlocked: true });
        await pressControl('Go back');

        expect(getSentCommands('photo')).toContain('leaveBlockedContent');
    });

    test('does not reload a sign-in page', async () => {
        await showPage('photo', 'https://www.instagram.com/accounts/login/two_factor', { pageKind: 'signIn' });
        await setRestriction('photo');

        expect(getSentCommands('photo')).not.toContain('reloadPage');
    });

    test('reloads only once an open chat is left', async () => {
        await showChat();
        await setRestriction('photo');
        await advanceTime(10_000);
        expect(getSentCommands('photo')).not.toContain('reloadPage');

        await showInbox();

        expect(getSentCommands('photo')).toContain('reloadPage');
    });
});

describe('a restriction that begins during a video', () => {
    beforeEach(async () => {
        await pressControl('Video', 'tab');
        await showPage('video', WATCH_URL, { isFullscreen: true });
        await setRestriction('video');
    });

    test('lets only that video finish', () => {
        expect(getSentCommands('video')).toEqual(['stopAfterCurrentVideo']);
    });

    test.each([
        ['at the video’s end', () => postPageMessage('video', { type: 'playbackFinished' })],
        ['after 10 minutes', () => advanceTime(600_000)],
        ['once the tab has been left', () => pressControl('Photo', 'tab').then(() => pressControl('Video', 'tab'))],
    ])('covers the page %s', async (_moment, endGracePeriod) => {
        await endGracePeriod();

        expect(screen.getByRole('heading', { name: 'Your schedule “Bedtime” is on' })).toBeOnTheScreen();
    });

    test('then leaves fullscreen and stops the sound', async () => {
        await advanceTime(600_000);

        expect(getSentCommands('video').slice(-2)).toEqual(['exitFullscreen', 'suspendMedia']);
    });

    test('then stops counting the tab’s time', async () => {
        await advanceTime(600_000);

        expect(phone.device.visibleSection).toBe('none');
    });

    test('lets videos play again when it ends', async () => {
        await advanceTime(600_000);
        await setRestriction('video', null);

        expect(getSentCommands('video').slice(-2).sort()).toEqual(['allowNextVideo', 'resumeMedia']);
    });
});

test('a restriction covers a Video feed at once', async () => {
    await pressControl('Video', 'tab');
    await showPage('video', 'https://m.youtube.com/');
    await setRestriction('video');

    expect(screen.queryByTestId('video-webview')).toBeNull();
});

test('a Short from a chat plays while the Video tab is restricted', async () => {
    await setRestriction('video');
    await openShortFromChat();

    expect(screen.getByTestId('viewer-webview')).toBeOnTheScreen();
    expect(getSentCommands('viewer')).toEqual([]);
});

test('an ordinary video that a Shorts link redirects to is covered while the Video tab is restricted', async () => {
    await setRestriction('video');
    await openShortFromChat();
    await reportPageState('viewer', { url: WATCH_URL }, SERVICE_ORIGINS.video);

    expect(screen.queryByTestId('viewer-webview')).toBeNull();
});

describe('the visible section', () => {
    test.each([
        ['photo', 'home'],
        ['messages', 'messages'],
        ['messages', 'messageItem'],
        ['none', 'signIn'],
    ])('is "%s" on a Photo page of kind %s', async (expectedSection, pageKind) => {
        await showPage('photo', PROFILE_URL, { pageKind });

        expect(phone.device.visibleSection).toBe(expectedSection);
    });

    test('is "video" for an ordinary video from a chat', async () => {
        await showChat();
        await tapPhotoLink(WATCH_URL);
        await showPage('video', WATCH_URL);

        expect(phone.device.visibleSection).toBe('video');
    });

    test('is "messages" for a Short from a chat', async () => {
        await openShortFromChat();

        expect(phone.device.visibleSection).toBe('messages');
    });

    test('follows a switch between two loaded tabs', async () => {
        await showPage('photo', PROFILE_URL);
        await pressControl('Video', 'tab');
        await showPage('video', WATCH_URL);
        await pressControl('Photo', 'tab');

        expect(phone.device.visibleSection).toBe('photo');
    });

    test('is "none" in Settings', async () => {
        await showPage('photo', PROFILE_URL);
        await pressControl('Settings', 'tab');

        expect(phone.device.visibleSection).toBe('none');
    });
});
