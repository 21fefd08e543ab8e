import * as v from 'valibot';
import { commonRulesSchema } from './ruleFields';

export const photoRuleFileSchema = v.strictObject({
    ...commonRulesSchema.entries,
    service: v.literal('photo'),
});

export type PhotoRuleFile = v.InferOutput<typeof photoRuleFileSchema>;
