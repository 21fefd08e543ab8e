import { screen } from '@testing-library/react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { advanceTime, importRuleFile, openSetting, pressControl, startApp } from '../support/app';
import { getLoadedUrls, getSentCommands, getWebView } from '../support/FakeWebView';
import { PROFILE_URL, showChat, showInbox, tapPhotoLink } from '../support/pages';

let phone;

beforeEach(async () => {
    phone = await startApp();
    await showChat({ hasDraft: true });
});

describe('a changed switch', () => {
    beforeEach(async () => {
        await pressControl('Open filters');
        await pressControl('Hide stories', 'switch');
        await pressControl('Close');
        await advanceTime(10_000);
    });

    test('does not reload the chat', () => {
        expect(getSentCommands('photo')).not.toContain('reloadPage');
    });

    test('says when it will apply', () => {
        expect(screen.getByText('Your filters change once you’ve sent or cleared your text.')).toBeOnTheScreen();
    });

    test('applies as soon as the chat is left', async () => {
        await showInbox();

        expect(getSentCommands('photo')).toContain('reloadPage');
    });

    test('leaves the site time to send the message', async () => {
        await showChat({ hasDraft: false });
        await advanceTime(1000);

        expect(getSentCommands('photo')).not.toContain('reloadPage');
    });

    test('applies shortly after the field is empty', async () => {
        await showChat({ hasDraft: false });
        await advanceTime(2000);

        expect(getSentCommands('photo')).toContain('reloadPage');
    });
});

test('imported rules do not reload the chat', async () => {
    await openSetting('Filters');
    await importRuleFile(phone, JSON.stringify({ ...BUILT_IN_RULES.photo, version: 900 }));
    await advanceTime(10_000);

    expect(getSentCommands('photo')).not.toContain('reloadPage');
});

test('the reload button does not reload the chat', async () => {
    await pressControl('Reload');

    expect(getWebView('photo').reload).not.toHaveBeenCalled();
});

test('a link to the same site loads only once the draft is gone', async () => {
    await tapPhotoLink(PROFILE_URL);
    expect(getLoadedUrls('photo')).toEqual([]);

    await showInbox();

    expect(getLoadedUrls('photo')).toEqual([PROFILE_URL]);
});
