import type { CommonRules } from '../../src/filters/ruleFields';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { CONTROL_FEATURES } from '../controls';
import { startSelectorChecks } from './checks/selectorChecks';
import { createPageContext, type PageContext, type RouteMatcher } from './context/pageContext';
import { startMarks } from './dom/marks';
import { startSheetRestoration } from './dom/sheetRestoration';
import { startUrlTracking } from './navigation/urlTracking';
import { startStyleRules } from './rules/styleRules';

/** Start functions by id. Their order has no effect: a feature receives what it depends on as a parameter. */
export type Features<Context = PageContext> = Record<string, (context: Context) => void>;

const SHARED_FEATURES: Features = {
    'url-tracking': startUrlTracking,
    'sheet-restoration': startSheetRestoration,
    marks: startMarks,
    'style-rules': startStyleRules,
    'selector-checks': startSelectorChecks,
};

function isBrowserSupported(): boolean {
    return typeof navigation !== 'undefined' && CSS.supports('selector(:has(a))');
}

/** A feature that throws is recorded as the check `start-<id>`, and the others still start. */
function startFeatures<Context extends PageContext>(context: Context, features: Features<Context>): void {
    for (const [id, startFeature] of Object.entries(features)) {
        context.failures.isolateCallback(`start-${id}`, startFeature)(context);
    }
}

/** Starts the controls, the shared filters and the service's features. A second injection only posts the state. */
export function runContentScript<Rules extends CommonRules, RouteName extends string>(
    config: ScriptConfig<Rules>,
    matchServiceRoute: RouteMatcher<Rules, RouteName>,
    createServiceFeatures: (context: PageContext<Rules, RouteName>) => Features<PageContext<Rules, RouteName>>,
): void {
    if (location.origin !== config.origin) {
        return;
    }
    if (window.plainfeedPostState) {
        window.plainfeedPostState();
        return;
    }
    const context = createPageContext(config, matchServiceRoute);
    window.plainfeedPostState = context.state.post;
    startFeatures(context, CONTROL_FEATURES);

    const isSupported = isBrowserSupported();
    context.failures.setRuleFailure({ id: 'browser-apis', settingKey: null }, 'unsupportedBrowser', !isSupported);
    if (isSupported) {
        startFeatures(context, SHARED_FEATURES);
        context.failures.runIsolated({ id: 'start-service', settingKey: null }, () =>
            startFeatures(context, createServiceFeatures(context)),
        );
    }
}
