import type { PhotoRuleFile } from '../../src/filters/photoRuleSchema';
import type { PageContext } from '../shared/context/pageContext';
import type { PhotoRouteName } from './routes';

export type PhotoContext = PageContext<PhotoRuleFile, PhotoRouteName>;
