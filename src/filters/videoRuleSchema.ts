import * as v from 'valibot';
import { commonRulesSchema } from './ruleFields';

export const videoRuleFileSchema = v.strictObject({
    ...commonRulesSchema.entries,
    service: v.literal('video'),
});

export type VideoRuleFile = v.InferOutput<typeof videoRuleFileSchema>;
