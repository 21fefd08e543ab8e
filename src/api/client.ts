import createClient, { type Client } from 'openapi-fetch';
import type { Dependencies } from '../context/DependenciesContext';
import type { components, paths } from './schema';

export type ApiClient = Client<paths>;

export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 10_000;

/** The server refused a request. Every other error means that the server is unreachable. */
export class ApiError extends Error {
    readonly code: ApiSchemas['ErrorCode'];
    readonly fieldErrors: ApiSchemas['ErrorResponse']['fieldErrors'];

    constructor({ code, message, fieldErrors }: ApiSchemas['ErrorResponse']) {
        super(message);
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}

export function createApiClient({ apiBaseUrl, fetch }: Dependencies, headers: Record<string, string>): ApiClient {
    return createClient<paths>({
        baseUrl: apiBaseUrl,
        headers,
        fetch: request =>
            fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]) }),
        // React Native shares the WebView's cookie store.
        credentials: 'omit',
    });
}

export async function unwrapResponse<Data>(
    request: Promise<{ data?: Data; error?: ApiSchemas['ErrorResponse']; response: Response }>,
): Promise<Data> {
    const { data, error, response } = await request;
    if (response.ok) {
        return data as Data;
    }
    // A proxy's error page has no `code`.
    throw response.status < 500 && error?.code
        ? new ApiError(error)
        : new Error(`The API responded with status ${response.status}.`);
}
