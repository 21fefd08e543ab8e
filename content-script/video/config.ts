import type { ScriptConfig } from '../../src/filters/scriptConfig';
import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';

export type VideoConfig = ScriptConfig<VideoRuleFile>;
