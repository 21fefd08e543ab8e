import type { RuleIdentity } from '../../src/filters/activeRules';
import type { SettingKey } from '../../src/filters/settings';
import { updatePageState } from './bridge';

const failures = new Map<string, SettingKey | null>();

/** Records or clears a failure of `rule`. The app shows its banner while any failure is recorded. */
export function setFailing(rule: RuleIdentity, isFailing: boolean): void {
    const failureKey = `${rule.id} ${rule.settingKey}`;
    if (failures.has(failureKey) === isFailing) {
        return;
    }
    if (isFailing) {
        failures.set(failureKey, rule.settingKey);
    } else {
        failures.delete(failureKey);
    }
    updatePageState({ failingSettingKeys: [...new Set(failures.values())] });
}

/** Keeps an error in `action` from reaching other rules or the site. `rule` is failing until a run succeeds. */
export function runIsolated(rule: RuleIdentity, action: () => void): void {
    const failure = { id: `error ${rule.id}`, settingKey: rule.settingKey };
    try {
        action();
        setFailing(failure, false);
    } catch {
        setFailing(failure, true);
    }
}

let isolatedCount = 0;

/** Wraps a callback that belongs to no single rule in `runIsolated`. */
export function isolateCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
    const identity = { id: String(isolatedCount++), settingKey: null };
    return (...args) => runIsolated(identity, () => callback(...args));
}
