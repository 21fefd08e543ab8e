import type { CheckResult, FailureCause } from '../../../src/filters/ruleChecks';
import type { RuleIdentity } from '../rules/activeRules';
import { postPageMessage } from './bridge';
import type { PageStateStore } from './pageState';

/** A result has at most 160 characters of JSON, and the app accepts 16,384 per message. */
const MAX_RESULTS_PER_MESSAGE = 80;

/** A later success does not disprove a failure of these causes, so it lasts until the next document. */
const DOCUMENT_WIDE_CAUSES: FailureCause[] = ['invalidSelector', 'scriptError'];

export interface FailureLog {
    /**
     * Records the result of the check (`rule.id`, `cause`). The app stores a failure until the same check passes,
     * across documents, so pass `isFailing: false` only when the check ran and found the filter working.
     */
    setRuleFailure(rule: RuleIdentity, cause: FailureCause, isFailing: boolean): void;
    /** Runs `action`, and records an error as a `scriptError` of `rule` instead of throwing it into the site's code. */
    runIsolated(rule: RuleIdentity, action: () => void): void;
    /** Wraps `callback` in `runIsolated`, as the check `id`, which belongs to no switch. */
    isolateCallback<Args extends unknown[]>(id: string, callback: (...args: Args) => void): (...args: Args) => void;
}

/** Posts the first result of each check and each later change, and maintains `failingSettingKeys` in `state`. */
export function createFailureLog(rulesVersion: number, state: PageStateStore): FailureLog {
    const resultsByRuleId = new Map<string, Partial<Record<FailureCause, CheckResult>>>();
    const pendingResults: CheckResult[] = [];

    function postPendingResults(): void {
        while (pendingResults.length > 0) {
            const results = pendingResults.splice(0, MAX_RESULTS_PER_MESSAGE);
            postPageMessage({
                type: 'checkResults',
                rulesVersion,
                siteLanguage: document.documentElement?.lang,
                results,
            });
        }
    }

    function updateFailingSettingKeys(): void {
        const results = [...resultsByRuleId.values()].flatMap(ruleResults => Object.values(ruleResults));
        const settingKeys = results.filter(result => result.isFailing).map(result => result.settingKey);
        state.update({ failingSettingKeys: [...new Set(settingKeys)] });
    }

    function setRuleFailure({ id, settingKey }: RuleIdentity, cause: FailureCause, isFailing: boolean): void {
        const ruleResults = resultsByRuleId.get(id) ?? {};
        const wasFailing = ruleResults[cause]?.isFailing;
        if (wasFailing === isFailing || (wasFailing && DOCUMENT_WIDE_CAUSES.includes(cause))) {
            return;
        }
        const result = { ruleId: id, settingKey, cause, isFailing };
        ruleResults[cause] = result;
        resultsByRuleId.set(id, ruleResults);
        if (pendingResults.length === 0) {
            queueMicrotask(postPendingResults);
        }
        pendingResults.push(result);
        if (isFailing || wasFailing) {
            updateFailingSettingKeys();
        }
    }

    function runIsolated(rule: RuleIdentity, action: () => void): void {
        try {
            action();
            setRuleFailure(rule, 'scriptError', false);
        } catch {
            setRuleFailure(rule, 'scriptError', true);
        }
    }

    return {
        setRuleFailure,
        runIsolated,
        isolateCallback(id, callback): typeof callback {
            return (...args) => runIsolated({ id, settingKey: null }, () => callback(...args));
        },
    };
}
