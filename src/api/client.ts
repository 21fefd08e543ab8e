import createClient, { type Client } from 'openapi-fetch';
import type { Dependencies } from '../context/DependenciesContext';
import { i18n } from '../locales/i18n';
import { ApiError, ConnectionError, TimeoutError } from './errors';
import type { components, paths } from './schema';

export type ApiSchemas = components['schemas'];

/** Makes one request with `api`. */
export type ApiCall<Data> = (
    api: Client<paths>,
) => Promise<{ data?: Data; error?: ApiSchemas['ErrorResponse']; response: Response }>;

const REQUEST_TIMEOUT_MS = 10_000;

export function getAuthHeaders(token: string | null): Record<string, string> {
    return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Resolves to the response body, or rejects with an `ApiError` or a `ConnectionError`. */
export async function sendApiRequest<Data>(
    { apiBaseUrl, fetch }: Dependencies,
    token: string | null,
    callApi: ApiCall<Data>,
): Promise<Data> {
    const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const api = createClient<paths>({
        baseUrl: apiBaseUrl,
        headers: { ...getAuthHeaders(token), 'Accept-Language': i18n.language },
        fetch: request => fetch(request, { signal: AbortSignal.any([request.signal, timeoutSignal]) }),
        // React Native shares the WebView's cookie store.
        credentials: 'omit',
    });
    const { data, error, response } = await callApi(api).catch((cause: unknown) => {
        throw timeoutSignal.aborted
            ? new TimeoutError(`The API did not respond within ${REQUEST_TIMEOUT_MS} ms.`)
            : new ConnectionError('The connection to the API failed.', { cause });
    });
    if (response.ok) {
        return data as Data;
    }
    throw error?.code
        ? new ApiError(response.status, error)
        : new ConnectionError(`A proxy responded with status ${response.status}.`);
}
