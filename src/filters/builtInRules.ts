import * as v from 'valibot';
import photoRules from './rules/photo.json';
import videoRules from './rules/video.json';
import { type RuleFile, ruleFileSchema } from './ruleSchema';
import type { Service } from './settings';

export const BUILT_IN_RULES: Record<Service, RuleFile> = {
    photo: v.parse(ruleFileSchema, photoRules),
    video: v.parse(ruleFileSchema, videoRules),
};
