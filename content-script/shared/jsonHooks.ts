import { isolateCallback } from './health';

/** Edits `value` in place. `text` is its source, where the browser exposes it. */
export type JsonFilter = (value: unknown, text?: string) => void;

/**
 * Passes every JSON value to `filter` before the site sees it. `Response.json` and an XHR with `responseType = 'json'`
 * do not call `JSON.parse`, so each has its own hook. An error in `filter` never reaches the site.
 */
export function interceptJson(filter: JsonFilter): void {
    const filterValue = isolateCallback(filter);

    JSON.parse = new Proxy(JSON.parse, {
        apply(parse, receiver, args): unknown {
            const value: unknown = Reflect.apply(parse, receiver, args);
            filterValue(value, typeof args[0] === 'string' ? args[0] : undefined);
            return value;
        },
    });

    Response.prototype.json = new Proxy(Response.prototype.json, {
        async apply(readJson, response): Promise<unknown> {
            const value: unknown = await readJson.call(response);
            filterValue(value);
            return value;
        },
    });

    const filteredValues = new WeakSet<object>();
    const getResponse = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'response')?.get;
    Object.defineProperty(XMLHttpRequest.prototype, 'response', {
        get(this: XMLHttpRequest): unknown {
            const value: unknown = getResponse?.call(this);
            if (this.responseType === 'json' && value instanceof Object && !filteredValues.has(value)) {
                filteredValues.add(value);
                filterValue(value);
            }
            return value;
        },
    });
}
