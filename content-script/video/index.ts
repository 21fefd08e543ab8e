import type { VideoRuleFile } from '../../src/filters/videoRuleSchema';
import { applyRouteRules, matchRoute } from '../../src/filters/routes';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { postPageMessage } from '../shared/bridge';
import { runContentScript } from '../shared/runContentScript';

/** The parameter of the function that `buildInjectedScript` wraps around this bundle. */
declare const SCRIPT_CONFIG: ScriptConfig<VideoRuleFile>;

const { rules, switches } = SCRIPT_CONFIG;

runContentScript(
    SCRIPT_CONFIG,
    {
        decideRoute: url => applyRouteRules(rules.routeRules, switches, matchRoute(rules.routes, url).name),
        returnToChat: () => postPageMessage({ type: 'returnToChat' }),
    },
    [],
);
