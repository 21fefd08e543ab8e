import { isolateCallback } from './health';

/** Edits `value` in place. `text` is its source, where the browser exposes it. */
type JsonFilter = (value: unknown, text?: string) => void;

/** Passes each result of `JSON.parse` and `Response.json` to `filter` first. An error in it never reaches the site. */
export function interceptJsonParsers(filter: JsonFilter): void {
    const filterValue = isolateCallback(filter);

    JSON.parse = new Proxy(JSON.parse, {
        apply(parse, receiver, args): unknown {
            const value: unknown = Reflect.apply(parse, receiver, args);
            filterValue(value, String(args[0]));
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
}

/** Also covers an XHR with `responseType = 'json'`, which calls neither parser. */
export function interceptJson(filter: JsonFilter): void {
    interceptJsonParsers(filter);

    const filterValue = isolateCallback(filter);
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
