import * as v from 'valibot';
import { blockRuleSchema } from '../blockRules';
import { groupRuleSchema } from '../groupRules';

/** The value of one setting that the lock guards. */
export const guardedSettingSchema = v.variant('type', [
    /** A switch that is on, or that turns on again at the monotonic time `restoresAt`. */
    v.object({ type: v.literal('filter'), restoresAt: v.nullable(v.number()) }),
    v.object({ type: v.literal('blockRule'), rule: blockRuleSchema }),
    /** An enabled schedule or shared limit. */
    v.object({ type: v.literal('groupRule'), rule: groupRuleSchema }),
    v.object({ type: v.literal('ruleFile'), version: v.number() }),
    v.object({ type: v.literal('lock'), confirmationDelayMs: v.number() }),
]);

export type GuardedSetting = v.InferOutput<typeof guardedSettingSchema>;
