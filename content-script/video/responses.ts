import type { EventChannel } from '../shared/context/eventChannel';
import { interceptJson } from '../shared/responses/jsonHook';
import { isJsonObject, type JsonObject } from '../shared/responses/jsonPaths';
import type { VideoContext } from './context';
import { createResponsePruner, type PrunedResponse } from './responsePruner';

/** Fires for each pruned response, before the site reads it. */
export type ResponseEvents = EventChannel<PrunedResponse>;

/** An inline script can assign these as object literals, which no JSON hook sees. */
const RESPONSE_GLOBALS = ['ytInitialPlayerResponse', 'ytInitialData'];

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
    // After a late injection the global has a value. A microtask runs once every feature has added its listeners.
    queueMicrotask(() => filterValue(currentValue));
    // A global that the page has already declared with `var` cannot be redefined, and may not have its value yet.
    if (!isIntercepted) {
        document.addEventListener('readystatechange', () => filterValue(Reflect.get(window, name)));
    }
}

export function startResponsePruning(context: VideoContext, responses: ResponseEvents): void {
    const { rules, switches } = context.config;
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
            responses.emit(pruneResponse(response));
        }
    }

    interceptJson(context, filterValue);
    RESPONSE_GLOBALS.forEach(name =>
        interceptGlobal(name, context.failures.isolateCallback('response-globals', filterValue)),
    );
}
