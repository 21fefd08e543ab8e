import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { MAX_RULE_FILE_BYTES, MAX_SELECTOR_COUNT, readRuleFile } from '../../src/filters/ruleImport';
import { SERVICES } from '../../src/filters/settings';

const RULES = BUILT_IN_RULES.video;

function readText(text, encoding = 'utf8') {
    return readRuleFile(Uint8Array.from(Buffer.from(text, encoding)));
}

function readChangedRules(changes) {
    return readText(JSON.stringify({ ...RULES, ...changes }));
}

test.each(SERVICES)('accepts the built-in %s rules', service => {
    expect(readText(JSON.stringify(BUILT_IN_RULES[service]))).toEqual({ ok: true, rules: BUILT_IN_RULES[service] });
});

test('accepts a byte order mark and CRLF', () => {
    const text = `\uFEFF${JSON.stringify(RULES, null, 4).replace(/\n/g, '\r\n')}\r\n`;
    expect(readText(text)).toEqual({ ok: true, rules: RULES });
});

test.each([
    [MAX_RULE_FILE_BYTES, { ok: true }],
    [MAX_RULE_FILE_BYTES + 1, { cause: 'tooLarge' }],
])('a file of %d bytes gives %j', (byteCount, expectedResult) => {
    const json = JSON.stringify(RULES);
    expect(readText(json + ' '.repeat(byteCount - Buffer.byteLength(json)))).toMatchObject(expectedResult);
});

test.each([
    ['Windows-1252', '{"label": "Sponsorisé"}', 'latin1'],
    ['UTF-16 with a byte order mark', '\uFEFF{"formatVersion": 1}', 'utf16le'],
    ['UTF-16 without a byte order mark', '{"formatVersion": 1}', 'utf16le'],
])('rejects %s', (_name, text, encoding) => {
    expect(readText(text, encoding)).toMatchObject({ cause: 'notUtf8' });
});

test.each(['', ' \r\n'])('rejects %j as empty', text => {
    expect(readText(text)).toMatchObject({ cause: 'empty' });
});

test.each(['<!doctype html>', '{"formatVersion": 1,'])('rejects "%s" as not JSON', text => {
    expect(readText(text)).toMatchObject({ cause: 'notJson' });
});

test.each(['null', '[]', '7', '{"name": "other", "version": 3}'])('rejects %s as unrelated JSON', text => {
    expect(readText(text)).toMatchObject({ cause: 'notRuleFile' });
});

test('names an unknown format version, not the fields of that format', () => {
    const result = readChangedRules({ formatVersion: 2, service: 'audio' });
    expect(result).toEqual({ ok: false, cause: 'unknownFormatVersion', detail: '2' });
});

test.each([
    ['missingField', 'formatVersion', { formatVersion: undefined }],
    ['missingField', 'service', { service: undefined }],
    ['missingField', 'routes', { routes: undefined }],
    ['missingField', 'routes.short', { routes: RULES.routes.filter(route => route.name !== 'short') }],
    ['invalidField', 'routeRules.0.routes.0', { routeRules: [{ id: 'a', settingKey: 'hideAds', routes: ['shorts'] }] }],
    ['unknownField', 'script', { script: 'alert(1)' }],
    ['invalidField', 'service', { service: 'audio' }],
    ['invalidField', 'version', { version: 2.5 }],
    ['invalidField', 'styleRules.0.settingKey', { styleRules: [{ id: 'ad', settingKey: 'all', selectors: ['a'] }] }],
])('reports %s at %s', (cause, fieldPath, changes) => {
    expect(readChangedRules(changes)).toEqual({ ok: false, cause, detail: fieldPath });
});

test.each(['__proto__', 'contents.constructor.prototype'])('rejects the JSON path %s', path => {
    const fieldRules = [{ id: 'ad', settingKey: 'hideAds', paths: [path] }];
    const result = readChangedRules({ responses: { ...RULES.responses, fieldRules } });
    expect(result).toMatchObject({ cause: 'invalidField', detail: 'responses.fieldRules.0.paths.0' });
});

test('rejects too many selectors, however they are spread over rules', () => {
    const styleRules = Array.from({ length: MAX_SELECTOR_COUNT + 1 }, (_, index) => ({
        id: `rule-${index}`,
        settingKey: 'hideAds',
        selectors: ['a'],
    }));
    expect(readChangedRules({ styleRules: [...RULES.styleRules, ...styleRules] })).toMatchObject({
        cause: 'tooManySelectors',
    });
});

test('truncates a long field name', () => {
    expect(readChangedRules({ ['x'.repeat(5000)]: 1 })).toMatchObject({ detail: 'x'.repeat(80) });
});
