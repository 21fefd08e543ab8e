import * as v from 'valibot';
import type { BlockRule, GroupRule, InstalledApp } from '../native/NativeBlocking';
import type { PermissionStatus } from '../native/NativePermissions';

export const BLOCK_MODES = ['off', 'always', 'limit'] as const;

export const LIMIT_MINUTES = { min: 1, max: 600, initial: 30 };

export const limitMinutesSchema = v.pipe(
    v.number(),
    v.integer(),
    v.minValue(LIMIT_MINUTES.min),
    v.maxValue(LIMIT_MINUTES.max),
);

export const limitTextSchema = v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.digits(),
    v.transform(Number),
    limitMinutesSchema,
);

export type AppIdentity = Pick<InstalledApp, 'packageName' | 'label'>;

export type AccessibilityServiceState = 'running' | 'stopped' | 'disabled';

/** Returns null unless `text` is a whole number within `LIMIT_MINUTES`. */
export function parseLimitMinutes(text: string): number | null {
    const result = v.safeParse(limitTextSchema, text);
    return result.success ? result.output : null;
}

export function createDefaultRule({ packageName, label }: AppIdentity): BlockRule {
    return { packageName, label, mode: 'off', limitMinutes: null, handoff: false };
}

export function isRuleActive(rule: BlockRule): boolean {
    return rule.mode !== 'off' || rule.handoff;
}

export function isAppCovered(rule: GroupRule, packageName: string): boolean {
    return rule.isEnabled && rule.packageNames.includes(packageName);
}

export function isSwitchingOn(rule: BlockRule, nextRule: BlockRule): boolean {
    return (rule.mode === 'off' && nextRule.mode !== 'off') || (!rule.handoff && nextRule.handoff);
}

export function isCoveringNewApp(rule: GroupRule | undefined, nextRule: GroupRule): boolean {
    return nextRule.isEnabled && nextRule.packageNames.some(packageName => !rule || !isAppCovered(rule, packageName));
}

export function getAccessibilityServiceState({
    accessibilityEnabled,
    serviceRunning,
}: PermissionStatus): AccessibilityServiceState {
    if (!accessibilityEnabled) {
        return 'disabled';
    }
    return serviceRunning ? 'running' : 'stopped';
}
