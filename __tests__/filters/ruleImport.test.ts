import { BUILT_IN_RULES } from '../../src/filters/builtInRules';
import { MAX_RULE_FILE_BYTES, readRuleFile, selectNewerRules } from '../../src/filters/ruleImport';
import videoRules from '../../src/filters/rules/video.json';
import { SERVICES } from '../../src/filters/settings';

const UPDATE = { ...BUILT_IN_RULES.video, version: BUILT_IN_RULES.video.version + 1 };

function readUpdate(changes: object) {
    return readRuleFile(JSON.stringify({ ...UPDATE, ...changes }), BUILT_IN_RULES);
}

describe('readRuleFile', () => {
    test.each(SERVICES)('accepts newer %s rules', service => {
        const rules = { ...BUILT_IN_RULES[service], version: BUILT_IN_RULES[service].version + 1 };
        expect(readRuleFile(JSON.stringify(rules), BUILT_IN_RULES)).toEqual({ ok: true, rules });
    });

    test('accepts a byte order mark and CRLF', () => {
        const text = `\uFEFF${JSON.stringify(UPDATE, null, 4).replace(/\n/g, '\r\n')}\r\n`;
        expect(readRuleFile(text, BUILT_IN_RULES)).toEqual({ ok: true, rules: UPDATE });
    });

    test('accepts a file of the maximum size and rejects one more byte', () => {
        const json = JSON.stringify(UPDATE);
        const text = json + ' '.repeat(MAX_RULE_FILE_BYTES - Buffer.byteLength(json));
        expect(readRuleFile(text, BUILT_IN_RULES).ok).toBe(true);
        expect(readRuleFile(`${text} `, BUILT_IN_RULES)).toMatchObject({ cause: 'tooLarge' });
    });

    test('measures the size in bytes, not characters', () => {
        expect(readRuleFile('シ'.repeat(MAX_RULE_FILE_BYTES / 2), BUILT_IN_RULES)).toMatchObject({ cause: 'tooLarge' });
    });

    test.each(['', '<!doctype html>', '{"formatVersion": 1,'])('rejects "%s" as not JSON', text => {
        expect(readRuleFile(text, BUILT_IN_RULES)).toMatchObject({ cause: 'notJson' });
    });

    test.each(['null', '[]', '7', '{"name": "other"}'])('rejects %s, which is JSON but no rule file', text => {
        expect(readRuleFile(text, BUILT_IN_RULES)).toMatchObject({ cause: 'invalidField', detail: 'formatVersion' });
    });

    test('names an unknown format version, not the fields of that format', () => {
        const result = readUpdate({ formatVersion: 2, service: 'audio' });
        expect(result).toEqual({ ok: false, cause: 'unknownFormatVersion', detail: '2' });
    });

    test.each([
        ['service', { service: 'audio' }],
        ['version', { version: 2.5 }],
        ['routes', { routes: undefined }],
        ['script', { script: 'alert(1)' }],
        ['styleRules.0.settingKey', { styleRules: [{ id: 'ad', settingKey: 'hideAll', selectors: ['a'] }] }],
    ])('names the invalid field %s', (fieldPath, changes) => {
        expect(readUpdate(changes)).toEqual({ ok: false, cause: 'invalidField', detail: fieldPath });
    });

    test.each(['__proto__', 'contents.constructor.prototype'])('rejects the JSON path %s', path => {
        const fieldRules = [{ id: 'ad', settingKey: 'hideAds', paths: [path] }];
        const result = readUpdate({ responses: { ...videoRules.responses, fieldRules } });
        expect(result).toMatchObject({ cause: 'invalidField', detail: 'responses.fieldRules.0.paths.0' });
    });

    test('truncates a long field name', () => {
        expect(readUpdate({ ['x'.repeat(5000)]: 1 })).toMatchObject({ detail: 'x'.repeat(80) });
    });

    test.each([6, 7])('rejects version %d when that service has version 7', version => {
        const currentRules = { ...BUILT_IN_RULES, video: { ...UPDATE, version: 7 } };
        const result = readRuleFile(JSON.stringify({ ...UPDATE, version }), currentRules);
        expect(result).toEqual({ ok: false, cause: 'notNewer', detail: '7' });
    });
});

describe('selectNewerRules', () => {
    test('selects the built-in rules without an import', () => {
        expect(selectNewerRules(BUILT_IN_RULES.video, undefined)).toBe(BUILT_IN_RULES.video);
    });

    test('selects a newer import', () => {
        expect(selectNewerRules(BUILT_IN_RULES.video, UPDATE)).toBe(UPDATE);
    });

    test.each([0, 1])('selects built-in rules that are %d versions ahead of the import', versionOffset => {
        const builtIn = { ...UPDATE, version: UPDATE.version + versionOffset };
        expect(selectNewerRules(builtIn, UPDATE)).toBe(builtIn);
    });
});
