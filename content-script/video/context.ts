import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import type { PageContext } from '../shared/context/pageContext';
import type { VideoRouteName } from './routes';

export type VideoContext = PageContext<VideoRuleFile, VideoRouteName>;
