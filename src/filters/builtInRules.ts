import * as v from 'valibot';
import { type PhotoRuleFile, photoRuleFileSchema } from './photoRuleSchema';
import photoRules from './rules/photo.json';
import videoRules from './rules/video.json';
import { type VideoRuleFile, videoRuleFileSchema } from './videoRuleSchema';

export const BUILT_IN_RULES: { photo: PhotoRuleFile; video: VideoRuleFile } = {
    photo: v.parse(photoRuleFileSchema, photoRules),
    video: v.parse(videoRuleFileSchema, videoRules),
};
