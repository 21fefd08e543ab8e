export const PROFILE = {
    id: 'member-1',
    name: 'Ana',
    email: 'ana@example.com',
    avatarUrl: null,
    createdAt: '2027-01-01T10:00:00Z',
};

export const ROADMAP_ITEM = {
    id: 'item-1',
    title: 'Schedules',
    description: 'Block at set times.',
    status: 'planned',
    voteCount: 4,
    hasVoted: false,
};

export const THREAD_SUMMARY = {
    id: 'thread-1',
    subject: 'Stories still show',
    status: 'answered',
    createdAt: '2027-01-02T10:00:00Z',
    lastMessageAt: '2027-01-03T10:00:00Z',
};

export const THREAD = {
    ...THREAD_SUMMARY,
    messages: [
        { id: 'message-1', fromStaff: false, body: 'The row is still there.', createdAt: '2027-01-02T10:00:00Z' },
        { id: 'message-2', fromStaff: true, body: 'Please import the update.', createdAt: '2027-01-03T10:00:00Z' },
    ],
};

const REPLY = { id: 'message-3', fromStaff: false, body: 'Thanks', createdAt: '2027-01-04T10:00:00Z' };

export const TOKEN = 'token-of-ana';

// Node's own implementation ignores Jest's fake timers.
jest.spyOn(AbortSignal, 'timeout').mockImplementation(timeoutMs => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), timeoutMs);
    return controller.signal;
});

export function respondWithJson(body, status = 200) {
    return async () => new Response(JSON.stringify(body), { status });
}

export function respondWithError(status, code, message, fieldErrors = {}) {
    return respondWithJson({ code, message, fieldErrors }, status);
}

export async function respondWithNoContent() {
    return new Response(null, { status: 204 });
}

export const respondWithUnauthorized = respondWithError(401, 'unauthorized', 'Sign in.');

export const REQUEST_TIMEOUT_MS = 10_000;

export const RESPONSE_DELAY_MS = 5000;

export function delayResponse(handler) {
    return (signal, body) =>
        new Promise(resolve => setTimeout(() => resolve(handler(signal, body)), RESPONSE_DELAY_MS));
}

export function failConnection() {
    return Promise.reject(new TypeError('Network request failed'));
}

export function waitForAbort(signal) {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

function respondWithNewThread(_signal, body) {
    const { subject, message } = JSON.parse(body);
    const createdAt = '2027-01-04T10:00:00Z';
    const messages = [{ id: 'message-4', fromStaff: false, body: message, createdAt }];
    const thread = { id: 'thread-2', subject, status: 'open', createdAt, lastMessageAt: createdAt, messages };
    return respondWithJson(thread, 201)();
}

function respondWithReply(_signal, body) {
    return respondWithJson({ ...REPLY, ...JSON.parse(body) }, 201)();
}

/** Records each request and answers it from `handlers`, which a test can replace by route. */
export function createFakeApi() {
    const requests = [];
    const handlers = {
        'POST /auth/code': respondWithNoContent,
        'POST /auth/verify': respondWithJson({ token: TOKEN, profile: PROFILE }),
        'DELETE /auth/session': respondWithNoContent,
        'GET /me': respondWithJson(PROFILE),
        'DELETE /me': respondWithNoContent,
        'GET /roadmap': respondWithJson({ items: [ROADMAP_ITEM] }),
        'PUT /roadmap/item-1/vote': respondWithJson({ ...ROADMAP_ITEM, voteCount: 5, hasVoted: true }),
        'DELETE /roadmap/item-1/vote': respondWithJson(ROADMAP_ITEM),
        'GET /support/threads': respondWithJson({ threads: [THREAD_SUMMARY] }),
        'POST /support/threads': respondWithNewThread,
        'GET /support/threads/thread-1': respondWithJson(THREAD),
        'POST /support/threads/thread-1/messages': respondWithReply,
    };

    async function fetch(request, options) {
        if (typeof request === 'string') {
            return new Response(`content of ${request}`);
        }
        const route = `${request.method} ${new URL(request.url).pathname}`;
        const body = await request.text();
        requests.push({ route, headers: Object.fromEntries(request.headers), body });
        return handlers[route](options.signal, body);
    }

    return { fetch, handlers, requests, getRequests: route => requests.filter(request => request.route === route) };
}
