import supertest, { type Response } from 'supertest';
import { expect } from 'vitest';
import { errorResponseSchema, type ErrorCode } from '../../src/errors.js';
import type { startSmtpServer } from './smtpServer.js';

/** Sent as X-Forwarded-For. */
export const DEFAULT_IP = '192.0.2.1';
export const NEW_THREAD = { subject: 'Reels are back', message: 'Reels show up on profile pages again.' };
/** The app's request timeout. */
export const APP_TIMEOUT_MS = 10_000;
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export function createApiClient(port: number, smtp: Awaited<ReturnType<typeof startSmtpServer>>) {
    const url = `http://127.0.0.1:${port}`;
    const guest = supertest.agent(url);

    function createAgent(token: string) {
        return supertest.agent(url).auth(token, { type: 'bearer' });
    }

    function postCode(email: string, clientIp = DEFAULT_IP) {
        return guest.post('/auth/code').set('X-Forwarded-For', clientIp).send({ email });
    }

    async function requestCode(email: string, clientIp = DEFAULT_IP) {
        await postCode(email, clientIp).expect(204);
        return smtp.findLatestCode(email.trim().toLowerCase()) ?? expect.unreachable(`No code was sent to ${email}.`);
    }

    function verifyCode(email: string, code: string, clientIp = DEFAULT_IP) {
        return guest.post('/auth/verify').set('X-Forwarded-For', clientIp).send({ email, code });
    }

    /** Returns an agent that sends the member's token. */
    async function signIn(email: string) {
        const { body } = await verifyCode(email, await requestCode(email)).expect(200);
        return Object.assign(createAgent(body.token), { token: body.token, profile: body.profile });
    }

    return { guest, createAgent, postCode, requestCode, verifyCode, signIn };
}

export type ApiClient = ReturnType<typeof createApiClient>;
export type Member = Awaited<ReturnType<ApiClient['signIn']>>;

export async function createThread(member: Member, fields = {}) {
    const { body } = await member
        .post('/support/threads')
        .send({ ...NEW_THREAD, ...fields })
        .expect(201);
    return body;
}

export function getWrongCode(code: string) {
    return code === '000000' ? '000001' : '000000';
}

export function expectError(response: Response, status: number, code: ErrorCode) {
    expect({ status: response.status, ...errorResponseSchema.parse(response.body) }).toMatchObject({ status, code });
}

/** Requests that wait 3 s for a database connection get a 503, so use `runSequentially` for a large `count`. */
export function runConcurrently<Result>(count: number, runTask: (index: number) => PromiseLike<Result>) {
    return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

export async function runSequentially(count: number, runTask: (index: number) => PromiseLike<unknown>) {
    for (let index = 0; index < count; index++) {
        await runTask(index);
    }
}

export function countStatuses(responses: Response[]) {
    const counts: Record<number, number> = {};
    for (const { status } of responses) {
        counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
}
