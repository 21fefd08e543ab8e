import * as v from 'valibot';
import { photoRuleFileSchema } from './photoRuleSchema';
import { videoRuleFileSchema } from './videoRuleSchema';

export const ruleFileSchema = v.variant('service', [photoRuleFileSchema, videoRuleFileSchema]);

export type RuleFile = v.InferOutput<typeof ruleFileSchema>;
