import type { RuleIdentity } from '../../src/filters/activeRules';
import type { SettingKey } from '../../src/filters/settings';
import { updatePageState } from './bridge';

const failures = new Map<string, SettingKey | null>();
let isolatedCount = 0;

/** Records or clears a failure of a rule. The app shows its banner while any failure is recorded. */
export function setFailing({ id, settingKey }: RuleIdentity, isFailing: boolean, cause = ''): void {
    const failureKey = id + settingKey + cause;
    if (failures.has(failureKey) === isFailing) {
        return;
    }
    if (isFailing) {
        failures.set(failureKey, settingKey);
    } else {
        failures.delete(failureKey);
    }
    updatePageState({ failingSettingKeys: [...new Set(failures.values())] });
}

/** Keeps an error in `action` from reaching other rules or the site. `rule` is failing until a run succeeds. */
export function runIsolated(rule: RuleIdentity, action: () => void): void {
    try {
        action();
        setFailing(rule, false, 'error');
    } catch {
        setFailing(rule, true, 'error');
    }
}

/** Wraps a callback that belongs to no single rule in `runIsolated`. */
export function isolateCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
    const identity = { id: `${isolatedCount++}`, settingKey: null };
    return (...args) => runIsolated(identity, () => callback(...args));
}
