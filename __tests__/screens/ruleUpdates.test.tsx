import { screen } from '@testing-library/react-native';
import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { importRuleFile, pressControl, restartApp, startAppAtSetting } from '../support/app';
import { getSentCommands, getWebView, reportPageState } from '../support/FakeWebView';

const NEWER_RULES = { ...BUILT_IN_RULES.photo, version: 900 };
const NEWER_VIDEO_RULES = { ...BUILT_IN_RULES.video, version: 901 };

let phone;

function importRules(rules) {
    return importRuleFile(phone, JSON.stringify(rules));
}

beforeEach(async () => {
    phone = await startAppAtSetting('Filters');
    await reportPageState('photo');
});

test('an imported file reloads its tab with the new rules', async () => {
    await importRules(NEWER_RULES);

    expect(getWebView('photo').injectedJavaScript).toContain('"version":900');
    expect(getSentCommands('photo')).toContain('reloadPage');
});

test('imported rules apply after a restart', async () => {
    await importRules(NEWER_RULES);
    await restartApp(phone);

    expect(getWebView('photo').injectedJavaScript).toContain('"version":900');
});

test('characters outside ASCII reach the page unchanged', async () => {
    await importRules({ ...NEWER_RULES, loadingSelectors: ['[aria-label="Lädt… 読み込み中"]'] });

    expect(getWebView('photo').injectedJavaScript).toContain('Lädt… 読み込み中');
});

test('a file for the other site selects that site', async () => {
    await importRules(NEWER_VIDEO_RULES);

    expect(screen.getByRole('radio', { name: 'YouTube' })).toBeChecked();
});

test('"Restore built-in filters" undoes an import', async () => {
    await importRules(NEWER_RULES);
    await pressControl('Restore built-in filters');

    expect(screen.getByText(`Now using version ${BUILT_IN_RULES.photo.version}, built in`)).toBeOnTheScreen();
});

test('"Restore built-in filters" keeps the import of the other site', async () => {
    await importRules(NEWER_RULES);
    await importRules(NEWER_VIDEO_RULES);
    await pressControl('Restore built-in filters');

    expect(getWebView('photo').injectedJavaScript).toContain('"version":900');
});

test('a file that is older than the current import points to Restore', async () => {
    await importRules({ ...NEWER_RULES, version: 20270108 });
    await importRules(NEWER_RULES);

    expect(screen.getByText(/version 20270108 .* “Restore built-in filters”/)).toBeOnTheScreen();
});

test.each([
    ['empty', '', /is empty/],
    ['malformed', '{"formatVersion": 1,', /damaged/],
    ['oversized', ' '.repeat(300_000), /over 256 KB/],
    ['UTF-16', Buffer.from(JSON.stringify(NEWER_RULES), 'utf16le'), /Save it as UTF-8/],
    ['of an unknown format', JSON.stringify({ ...NEWER_RULES, formatVersion: 7 }), /format 7/],
    ['invalid', JSON.stringify({ ...NEWER_RULES, routes: 'none' }), /mistake in “routes”/],
    ['not newer', JSON.stringify(BUILT_IN_RULES.photo), /isn’t newer/],
])('a file that is %s is rejected with its cause', async (_kind, content, expectedMessage) => {
    await importRuleFile(phone, content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSentCommands('photo')).not.toContain('reloadPage');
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
