import type { CommonRules } from '../../src/filters/ruleFields';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { addCommandListener, postPageState, updatePageState } from './bridge';
import { isolateCallback } from './health';
import { startMarks } from './marks';
import { pauseMedia, preventPlayback } from './media';
import { type NavigationPolicy, startNavigationGuard } from './navigationGuard';
import { isPageHidden } from './pageBlock';
import { startRequiredElements } from './requiredElements';
import { startStyleRules } from './stylesheet';

function startPageControls(): void {
    let isMediaSuspended = false;
    addCommandListener('reportState', postPageState);
    addCommandListener('suspendMedia', () => {
        isMediaSuspended = true;
        pauseMedia();
    });
    addCommandListener('resumeMedia', () => {
        isMediaSuspended = false;
    });
    addCommandListener('exitFullscreen', () => document.fullscreenElement && document.exitFullscreen());
    addEventListener(
        'fullscreenchange',
        () => updatePageState({ isFullscreen: document.fullscreenElement !== null }),
        true,
    );
    preventPlayback(() => isMediaSuspended || isPageHidden());
}

/**
 * Starts the shared mechanisms, then each of the service's `features`, then the navigation guard, which sends the first
 * route event. One that throws is reported and the rest still start. A second injection only reports the state.
 */
export function runContentScript<Rules extends CommonRules>(
    config: ScriptConfig<Rules>,
    policy: NavigationPolicy,
    features: ((config: ScriptConfig<Rules>) => void)[],
): void {
    if (location.origin !== config.origin) {
        return;
    }
    if (window.plainfeedPostState) {
        window.plainfeedPostState();
        return;
    }
    window.plainfeedPostState = postPageState;

    for (const startFeature of [startPageControls, startMarks, startStyleRules, startRequiredElements, ...features]) {
        isolateCallback(startFeature)(config);
    }
    isolateCallback(startNavigationGuard)(config, policy);
}
