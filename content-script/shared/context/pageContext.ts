import type { CommonRules } from '../../../src/filters/ruleFields';
import type { ScriptConfig } from '../../../src/filters/scriptConfig';
import type { RouteMatch } from '../navigation/routes';
import { createFailureLog, type FailureLog } from './failureLog';
import { createPageBlock, type PageBlock } from './pageBlock';
import { createPageStateStore, type PageStateStore } from './pageState';
import { createRouteTracker, type RouteTracker } from './routeTracker';
import { createStyleSheets, type StyleSheets } from './styleSheets';

/** The state that the features of one document share. */
export interface PageContext<Rules extends CommonRules = CommonRules, RouteName extends string = string> {
    config: ScriptConfig<Rules>;
    route: RouteTracker<RouteName>;
    state: PageStateStore;
    failures: FailureLog;
    styleSheets: StyleSheets;
    pageBlock: PageBlock;
}

export type RouteMatcher<Rules, RouteName extends string> = (rules: Rules, url: URL) => RouteMatch<RouteName>;

export function createPageContext<Rules extends CommonRules, RouteName extends string>(
    config: ScriptConfig<Rules>,
    matchServiceRoute: RouteMatcher<Rules, RouteName>,
): PageContext<Rules, RouteName> {
    const state = createPageStateStore(config);
    const failures = createFailureLog(config.rules.version, state);
    const route = createRouteTracker(url => matchServiceRoute(config.rules, url), failures);
    const styleSheets = createStyleSheets();
    return { config, route, state, failures, styleSheets, pageBlock: createPageBlock(route, state, styleSheets) };
}
