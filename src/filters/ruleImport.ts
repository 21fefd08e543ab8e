import * as v from 'valibot';
import { RULE_FORMAT_VERSION } from './ruleFields';
import { type RuleFile, ruleFileSchema } from './ruleSchema';
import type { Service } from './settings';

export const MAX_RULE_FILE_BYTES = 256 * 1024;

/** A field path can hold a key of any length, and it ends up in a message on screen. */
const MAX_DETAIL_LENGTH = 80;

type RuleImportCause = 'tooLarge' | 'notJson' | 'unknownFormatVersion' | 'invalidField' | 'notNewer';

type RuleImportResult =
    | { ok: true; rules: RuleFile }
    /** `detail` is the field path, the file's format version or the current version; otherwise it is empty. */
    | { ok: false; cause: RuleImportCause; detail: string };

/** `trim` also removes a byte order mark. */
const jsonTextSchema = v.pipe(v.string(), v.trim(), v.parseJson());

/** Read first, because the other fields of another format mean something else. */
const formatHeaderSchema = v.object({ formatVersion: v.number() });

function buildRejection(cause: RuleImportCause, detail: string | number = ''): RuleImportResult {
    return { ok: false, cause, detail: String(detail).slice(0, MAX_DETAIL_LENGTH) };
}

/** Validates an imported rule file, which must be newer than the current rules of the service that it names. */
export function readRuleFile(text: string, currentRules: Record<Service, RuleFile>): RuleImportResult {
    if (new TextEncoder().encode(text).length > MAX_RULE_FILE_BYTES) {
        return buildRejection('tooLarge');
    }
    const json = v.safeParse(jsonTextSchema, text);
    if (!json.success) {
        return buildRejection('notJson');
    }
    if (!v.is(formatHeaderSchema, json.output)) {
        return buildRejection('invalidField', 'formatVersion');
    }
    if (json.output.formatVersion !== RULE_FORMAT_VERSION) {
        return buildRejection('unknownFormatVersion', json.output.formatVersion);
    }
    const result = v.safeParse(ruleFileSchema, json.output, { abortEarly: true });
    if (!result.success) {
        return buildRejection('invalidField', v.getDotPath(result.issues[0]) ?? '');
    }
    const rules = result.output;
    const currentVersion = currentRules[rules.service].version;
    return rules.version > currentVersion ? { ok: true, rules } : buildRejection('notNewer', currentVersion);
}

/** An app update that ships the same or a later version supersedes the imported rules. */
export function selectNewerRules(builtIn: RuleFile, imported: RuleFile | undefined): RuleFile {
    return imported && imported.version > builtIn.version ? imported : builtIn;
}
