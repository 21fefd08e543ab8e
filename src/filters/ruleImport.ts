import * as v from 'valibot';
import { RULE_FORMAT_VERSION } from './ruleFields';
import { type RuleFile, ruleFileSchema } from './ruleSchema';

export const MAX_RULE_FILE_BYTES = 256 * 1024;

/** The browser matches every selector against each element that a page adds. */
export const MAX_SELECTOR_COUNT = 500;

/** A field path can hold a key of any length, and it ends up in a message on screen. */
const MAX_DETAIL_LENGTH = 80;

type RejectionCause =
    | 'tooLarge'
    | 'notUtf8'
    | 'empty'
    | 'notJson'
    | 'notRuleFile'
    | 'unknownFormatVersion'
    | 'missingField'
    | 'unknownField'
    | 'invalidField'
    | 'tooManySelectors';

type RuleFileResult =
    | { ok: true; rules: RuleFile }
    /** `detail` is the field path or the file's format version; otherwise it is empty. */
    | { ok: false; cause: RejectionCause; detail: string };

const jsonTextSchema = v.pipe(v.string(), v.parseJson());

/** Tells a rule file with mistakes from unrelated JSON. */
const ruleFileOutlineSchema = v.union([
    v.object({ formatVersion: v.unknown() }),
    v.object({ styleRules: v.unknown() }),
]);

/** Read first, because the other fields of another format mean something else. */
const formatHeaderSchema = v.object({ formatVersion: v.number() });

function buildRejection(cause: RejectionCause, detail: string | number = ''): RuleFileResult {
    return { ok: false, cause, detail: String(detail).slice(0, MAX_DETAIL_LENGTH) };
}

/** Returns null for any other encoding. UTF-16 without a byte order mark decodes, but holds NUL characters. */
function decodeUtf8(bytes: Uint8Array): string | null {
    try {
        const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
        return text.includes('\0') ? null : text;
    } catch {
        return null;
    }
}

function getFieldCause(issue: v.BaseIssue<unknown>): RejectionCause {
    if (issue.input === undefined) {
        return 'missingField';
    }
    return issue.expected === 'never' ? 'unknownField' : 'invalidField';
}

/** Counts the strings below each key whose name ends in "selector" or "selectors". */
function countSelectors(value: unknown, isSelectorField = false): number {
    if (typeof value !== 'object' || value === null) {
        return isSelectorField ? 1 : 0;
    }
    return Object.entries(value)
        .map(([key, child]) => countSelectors(child, isSelectorField || /selectors?$/i.test(key)))
        .reduce((total, count) => total + count, 0);
}

function parseRules(json: unknown): RuleFileResult {
    if (!v.is(ruleFileOutlineSchema, json)) {
        return buildRejection('notRuleFile');
    }
    if (v.is(formatHeaderSchema, json) && json.formatVersion !== RULE_FORMAT_VERSION) {
        return buildRejection('unknownFormatVersion', json.formatVersion);
    }
    const result = v.safeParse(ruleFileSchema, json, { abortEarly: true });
    if (!result.success) {
        const [issue] = result.issues;
        return buildRejection(getFieldCause(issue), v.getDotPath(issue) ?? '');
    }
    const rules = result.output;
    return countSelectors(rules) > MAX_SELECTOR_COUNT ? buildRejection('tooManySelectors') : { ok: true, rules };
}

export function readRuleFile(bytes: Uint8Array): RuleFileResult {
    if (bytes.length > MAX_RULE_FILE_BYTES) {
        return buildRejection('tooLarge');
    }
    const text = decodeUtf8(bytes)?.trim();
    if (text === undefined) {
        return buildRejection('notUtf8');
    }
    if (text === '') {
        return buildRejection('empty');
    }
    const json = v.safeParse(jsonTextSchema, text);
    return json.success ? parseRules(json.output) : buildRejection('notJson');
}
