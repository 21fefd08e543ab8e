import { BUILT_IN_RULES } from '../src/filters/builtInRules';
import { buildInjectedScript } from '../src/filters/injectedScript';
import { SERVICE_ORIGINS } from '../src/filters/origins';
import type { RuleFile } from '../src/filters/ruleSchema';
import { DEFAULT_SWITCHES, type FilterSwitches, type Service } from '../src/filters/settings';
import pageText from '../src/locales/en/page.json';

export interface ScriptOverrides {
    switches?: Partial<FilterSwitches>;
    rules?: RuleFile;
    /** Selects the single-video viewer. Null stands for a `/share/` link. */
    allowedVideoId?: string | null;
}

/** Returns the script that a fresh install injects into `service`, with `overrides` applied. */
export function buildPhoneScript(service: Service, overrides: ScriptOverrides = {}): string {
    return buildInjectedScript({
        service,
        origin: SERVICE_ORIGINS[service],
        switches: { ...DEFAULT_SWITCHES, ...overrides.switches },
        rules: overrides.rules ?? BUILT_IN_RULES[service],
        text: pageText,
        isSingleVideoViewer: overrides.allowedVideoId !== undefined,
        allowedVideoId: overrides.allowedVideoId ?? null,
    });
}
