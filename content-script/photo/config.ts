import type { PhotoRuleFile } from '../../src/filters/photoRuleSchema';
import type { ScriptConfig } from '../../src/filters/scriptConfig';

export type PhotoConfig = ScriptConfig<PhotoRuleFile>;
