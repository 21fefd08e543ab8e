import { screen } from '@testing-library/react-native';
import { SERVICE_ORIGINS } from '../../src/filters/origins';
import { pressControl, startApp } from '../support/app';
import { getSentCommands, postPageMessage, reportPageState } from '../support/FakeWebView';
import { PROFILE_URL, SHORT_URL, showChat, showPage, tapPhotoLink } from '../support/pages';

let phone;

beforeEach(async () => {
    phone = await startApp();
});

test('Share in the toolbar asks the page for its URL', async () => {
    await showPage('photo', PROFILE_URL);
    await pressControl('Share');

    expect(getSentCommands('photo').at(-1)).toBe('sharePage');
});

test('Share in the viewer asks the page for its URL', async () => {
    await showChat();
    await tapPhotoLink(SHORT_URL);
    await reportPageState('viewer', { url: SHORT_URL, pageKind: 'messageItem' }, SERVICE_ORIGINS.video);
    await pressControl('Share');

    expect(getSentCommands('viewer').at(-1)).toBe('sharePage');
});

test.each([{ pageKind: 'messages' }, { pageKind: 'signIn' }, { blockedBy: 'hideShortVideo' }])(
    'Share is absent with %j',
    async pageState => {
        await showPage('photo', PROFILE_URL, pageState);

        expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    },
);

test('a URL from the page reaches Android’s sheet without tracking parameters', async () => {
    await postPageMessage('photo', { type: 'share', url: `${PROFILE_URL}?igsh=x` });

    expect(phone.device.onSystemCall).toHaveBeenCalledWith(`share ${PROFILE_URL}`);
});

test('a hidden page cannot open the sheet', async () => {
    await pressControl('Settings', 'tab');
    await postPageMessage('photo', { type: 'share', url: PROFILE_URL });

    expect(phone.device.onSystemCall).not.toHaveBeenCalled();
});
