import { isJsonObject, type JsonObject } from '../../src/filters/jsonPaths';
import { isolateCallback } from '../shared/health';
import { interceptJson } from '../shared/jsonHooks';
import type { VideoConfig } from './config';
import { createResponsePruner, type PruneResult } from './responsePruner';

type ResponseListener = (result: PruneResult, response: JsonObject) => void;

/** An inline script can assign these as object literals, which no JSON hook sees. */
const RESPONSE_GLOBALS = ['ytInitialPlayerResponse', 'ytInitialData'];

const listeners: ResponseListener[] = [];

/** Calls `listener` for each pruned response, before the site reads it. */
export function addResponseListener(listener: ResponseListener): void {
    listeners.push(isolateCallback(listener));
}

function interceptGlobal(name: string, filterValue: (value: unknown) => void): void {
    let currentValue: unknown = Reflect.get(window, name);
    const isIntercepted = Reflect.defineProperty(window, name, {
        configurable: true,
        enumerable: true,
        get: () => currentValue,
        set(value: unknown): void {
            filterValue(value);
            currentValue = value;
        },
    });
    filterValue(currentValue);
    // A global that the page has already declared with `var` cannot be redefined, and may not have its value yet.
    if (!isIntercepted) {
        document.addEventListener('readystatechange', () => filterValue(Reflect.get(window, name)));
    }
}

export function startResponsePruning({ rules, switches }: VideoConfig): void {
    const pruneResponse = createResponsePruner(rules.responses, switches);
    // The site assigns a parsed response to a global, so the same object can arrive twice.
    const prunedResponses = new WeakSet<JsonObject>();

    function isNewResponse(value: unknown): value is JsonObject {
        return (
            isJsonObject(value) &&
            rules.responses.rootKeys.some(key => Object.hasOwn(value, key)) &&
            !prunedResponses.has(value)
        );
    }

    /** `get_watch` returns an array of responses, which the site parses whole or as they stream in. */
    function filterValue(value: unknown): void {
        for (const response of (Array.isArray(value) ? value : [value]).filter(isNewResponse)) {
            prunedResponses.add(response);
            const result = pruneResponse(response);
            listeners.forEach(listener => listener(result, response));
        }
    }

    interceptJson(filterValue);
    RESPONSE_GLOBALS.forEach(name => interceptGlobal(name, isolateCallback(filterValue)));
}
