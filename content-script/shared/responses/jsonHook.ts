import type { PageContext } from '../context/pageContext';

/** The text that `JSON.parse` received, or the object through which the browser parsed a response. */
export type JsonSource = string | Response | XMLHttpRequest;

/** Edits `value` in place. */
type JsonFilter = (value: unknown, source: JsonSource) => void;

function interceptJsonParse(filterValue: JsonFilter): void {
    JSON.parse = new Proxy(JSON.parse, {
        apply(parse, receiver, args): unknown {
            const value: unknown = Reflect.apply(parse, receiver, args);
            filterValue(value, String(args[0]));
            return value;
        },
    });
}

function interceptFetchJson(filterValue: JsonFilter): void {
    Response.prototype.json = new Proxy(Response.prototype.json, {
        async apply(readJson, response: Response): Promise<unknown> {
            const value: unknown = await readJson.call(response);
            filterValue(value, response);
            return value;
        },
    });
}

function interceptXhrJson(filterValue: JsonFilter): void {
    // Each read of `response` returns the same object.
    const filteredValues = new WeakSet<object>();
    const getResponse = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'response')?.get;
    Object.defineProperty(XMLHttpRequest.prototype, 'response', {
        get(this: XMLHttpRequest): unknown {
            const value: unknown = getResponse?.call(this);
            if (this.responseType === 'json' && value instanceof Object && !filteredValues.has(value)) {
                filteredValues.add(value);
                filterValue(value, this);
            }
            return value;
        },
    });
}

/**
 * Passes each result of `JSON.parse`, `Response.json` and an XHR with `responseType = 'json'` to `filter`, before the
 * site reads it. An error in `filter` never reaches the site.
 */
export function interceptJson({ failures }: PageContext, filter: JsonFilter): void {
    const filterValue = failures.isolateCallback('json-hook', filter);
    interceptJsonParse(filterValue);
    interceptFetchJson(filterValue);
    interceptXhrJson(filterValue);
}
