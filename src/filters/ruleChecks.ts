import * as v from 'valibot';
import { ruleIdSchema, settingKeySchema } from './ruleFields';

const FAILURE_CAUSES = [
    /** A page has rendered without an element that the filter depends on. */
    'missingElement',
    /** The site always shows the target, but no rule pruned or hid it. */
    'missingMatch',
    /** Filtered content is visible or playing. */
    'leak',
    /** A response has a structure that the rules do not describe. */
    'unknownResponse',
    /** The browser cannot parse one of the rule's selectors. */
    'invalidSelector',
    /** A feature of the content script threw an error. */
    'scriptError',
    /** The WebView lacks an API that the content script needs, or did not run the script. */
    'unsupportedBrowser',
] as const;

/** Identifies one check of one rule. */
export const ruleCheckSchema = v.object({
    ruleId: ruleIdSchema,
    /** Null for a check that belongs to no switch. */
    settingKey: v.nullable(settingKeySchema),
    cause: v.picklist(FAILURE_CAUSES),
});

export const checkResultSchema = v.object({ ...ruleCheckSchema.entries, isFailing: v.boolean() });

export type RuleCheck = v.InferOutput<typeof ruleCheckSchema>;

export type FailureCause = RuleCheck['cause'];

export type CheckResult = v.InferOutput<typeof checkResultSchema>;

const SITE_CAUSES: FailureCause[] = ['missingElement', 'missingMatch', 'leak', 'unknownResponse'];

export function isSameCheck(first: RuleCheck, second: RuleCheck): boolean {
    return first.ruleId === second.ruleId && first.settingKey === second.settingKey && first.cause === second.cause;
}

/** True for a check that compares the rules with the site. The others can pass on an empty page. */
export function isSiteCheck(check: RuleCheck): boolean {
    return SITE_CAUSES.includes(check.cause);
}

/** Names what has to be updated to repair `failures`. */
export function findFaultyPart(failures: RuleCheck[], areRulesImported: boolean): 'webView' | 'importedFile' | 'site' {
    const causes = failures.map(failure => failure.cause);
    if (causes.includes('unsupportedBrowser')) {
        return 'webView';
    }
    if (causes.includes('invalidSelector')) {
        // The tests parse every built-in selector, so only an old WebView rejects one.
        return areRulesImported ? 'importedFile' : 'webView';
    }
    return 'site';
}
