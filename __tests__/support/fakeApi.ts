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

export const THREAD = {
    id: 'thread-1',
    subject: 'Stories still show',
    status: 'answered',
    createdAt: '2027-01-02T10:00:00Z',
    lastMessageAt: '2027-01-03T10:00:00Z',
    messages: [
        { id: 'message-1', fromStaff: false, body: 'The row is still there.', createdAt: '2027-01-02T10:00:00Z' },
        { id: 'message-2', fromStaff: true, body: 'Please import the update.', createdAt: '2027-01-03T10:00:00Z' },
    ],
};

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

export const RESPONSE_DELAY_MS = 5000;

export function delayResponse(handler) {
    return () => new Promise(resolve => setTimeout(() => resolve(handler()), RESPONSE_DELAY_MS));
}

export function failConnection() {
    return Promise.reject(new TypeError('Network request failed'));
}

export function waitForAbort(signal) {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Records each request and answers it from `handlers`, which a test can replace by route. */
export function createFakeApi() {
    const requests = [];
    const handlers = {
        'POST /auth/code': respondWithJson({}),
        'POST /auth/verify': respondWithJson({ token: TOKEN, profile: PROFILE }),
        'DELETE /auth/session': respondWithJson({}),
        'GET /me': respondWithJson(PROFILE),
        'DELETE /me': respondWithJson({}),
        'GET /roadmap': respondWithJson({ items: [ROADMAP_ITEM] }),
        'PUT /roadmap/item-1/vote': respondWithJson({ ...ROADMAP_ITEM, voteCount: 5, hasVoted: true }),
        'DELETE /roadmap/item-1/vote': respondWithJson(ROADMAP_ITEM),
        'GET /support/threads': respondWithJson({ threads: [THREAD] }),
        'POST /support/threads': respondWithJson(THREAD, 201),
        'GET /support/threads/thread-1': respondWithJson(THREAD),
        'POST /support/threads/thread-1/messages': respondWithJson(
            { ...THREAD.messages[0], id: 'message-3', body: 'Thanks' },
            201,
        ),
    };

    async function fetch(request, options) {
        if (typeof request === 'string') {
            return new Response(`content of ${request}`);
        }
        const route = `${request.method} ${new URL(request.url).pathname}`;
        requests.push({ route, headers: Object.fromEntries(request.headers), body: await request.text() });
        return handlers[route](options.signal);
    }

    return { fetch, handlers, requests, getRequests: route => requests.filter(request => request.route === route) };
}
