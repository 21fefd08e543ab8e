import { screen } from '@testing-library/react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { pressControl, restartApp, startAppAtSetting } from '../support/app';
import { getWebView } from '../support/FakeWebView';

const NEWER_RULES = { ...BUILT_IN_RULES.photo, version: 900 };

let phone;

async function importFile(text) {
    phone.fileSystem.read.mockImplementation(async (_uri, byteCount) => text.slice(0, byteCount));
    await pressControl('Import filter update');
}

beforeEach(async () => {
    phone = await startAppAtSetting('Filters');
});

test('an imported file reloads its tab with the new rules', async () => {
    await importFile(JSON.stringify(NEWER_RULES));

    expect(getWebView('photo').injectedJavaScript).toContain('"version":900');
    expect(getWebView('photo').reload).toHaveBeenCalledTimes(1);
});

test('imported rules apply after a restart', async () => {
    await importFile(JSON.stringify(NEWER_RULES));
    await restartApp(phone);

    expect(getWebView('photo').injectedJavaScript).toContain('"version":900');
});

test('"Restore built-in filters" undoes an import', async () => {
    await importFile(JSON.stringify(NEWER_RULES));
    await pressControl('Restore built-in filters');

    expect(screen.getByText(`Filter version ${BUILT_IN_RULES.photo.version}, built in`)).toBeOnTheScreen();
});

test.each([
    ['malformed', '{"formatVersion": 1,', /damaged/],
    ['oversized', ' '.repeat(300_000), /over 256 KB/],
    ['of an unknown format', JSON.stringify({ ...NEWER_RULES, formatVersion: 7 }), /format 7/],
    ['invalid', JSON.stringify({ ...NEWER_RULES, routes: 'none' }), /mistake in “routes”/],
    ['not newer', JSON.stringify(BUILT_IN_RULES.photo), /isn’t newer/],
])('a file that is %s is rejected with its cause', async (_kind, text, expectedMessage) => {
    await importFile(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getWebView('photo').reload).not.toHaveBeenCalled();
});

test('a read failure gets a message', async () => {
    phone.fileSystem.read.mockRejectedValue(new Error('ENOENT'));
    await pressControl('Import filter update');

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
});

test('cancelling the picker reads nothing', async () => {
    phone.fileSystem.pickFile.mockResolvedValue([]);
    await pressControl('Import filter update');

    expect(phone.fileSystem.read).not.toHaveBeenCalled();
});
