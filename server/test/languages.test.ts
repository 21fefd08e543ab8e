import { describe, expect } from 'vitest';
import { createThread, NEW_THREAD } from './helpers/apiClient.js';
import { spawnEntryPoint } from './helpers/entryPoint.js';
import { EMAIL, test } from './helpers/fixtures.js';

describe('error messages', () => {
    test.for([
        ['en-GB', 'Sign in to continue.'],
        ['es-419', 'Inicia sesión para continuar.'],
        ['pt-BR', 'Entre para continuar.'],
        ['pt-PT', 'Entre para continuar.'],
        ['FR-ca', 'Connectez-vous pour continuer.'],
        ['de-AT, en;q=0.9, de;q=0.8', 'Melde dich an, um fortzufahren.'],
        ['en;q=0.5, hi-IN', 'जारी रखने के लिए साइन इन करें।'],
        ['ja, id;q=0.1', 'Masuk untuk melanjutkan.'],
        ['ja, de;q=0', 'Sign in to continue.'],
        ['*', 'Sign in to continue.'],
        ['constructor, ;q=, -', 'Sign in to continue.'],
    ] as const)('follow Accept-Language: %s', async ([header, expectedMessage], { api }) => {
        const { body } = await api.guest.get('/me').set('Accept-Language', header).expect(401);

        expect(body.message).toBe(expectedMessage);
    });

    test('format numbers for the language', async ({ member }) => {
        const { body } = await member
            .post('/support/threads')
            .set('Accept-Language', 'de')
            .send({ ...NEW_THREAD, message: 'a'.repeat(2_001) });

        expect(body.fieldErrors).toEqual({ message: ['Verwende höchstens 2.000 Zeichen.'] });
    });

    test.for([
        { remainingMinutes: 1, expectedText: 'dans 1 minute.' },
        { remainingMinutes: 2, expectedText: 'dans 2 minutes.' },
        { remainingMinutes: 90, expectedText: 'dans 2 heures.' },
    ])('use the plural form in $expectedText', async ({ remainingMinutes, expectedText }, { api, database }) => {
        await api.requestCode(EMAIL);
        await database.runQuery('update rate_limits set points = 100, expire = $1', [
            Date.now() + remainingMinutes * 60_000,
        ]);

        const { body } = await api.postCode(EMAIL).set('Accept-Language', 'fr').expect(429);

        expect(body.message).toContain(expectedText);
    });

    test('replace the English default of a check that has no message', async ({ member }) => {
        const { body } = await member.patch('/me').set('Accept-Language', 'es').send([]);

        expect(body.fieldErrors).toEqual({ body: ['Este valor no es válido.'] });
    });
});

describe('mails', () => {
    test('a code is sent in the language of its request', async ({ api, smtp }) => {
        await api.postCode(EMAIL).set('Accept-Language', 'hi').expect(204);

        expect(smtp.mails).toMatchObject([
            {
                subject: `${smtp.findLatestCode(EMAIL)} आपका Plainfeed साइन-इन कोड है`,
                text: expect.stringContaining('10 मिनट'),
            },
        ]);
    });

    test('a support answer is sent in the language of the thread’s request', async ({ environment, member, smtp }) => {
        const { body: thread } = await member.post('/support/threads').set('Accept-Language', 'es-MX').send(NEW_THREAD);

        await spawnEntryPoint('admin', environment, ['threads', 'reply', thread.id, 'Hola']).result;

        expect(smtp.mails.at(-1)?.text).toContain('Hola\n\nPara responder, abre');
    });

    test('a support answer follows the language of a later reply', async ({ environment, member, smtp }) => {
        const { id } = await createThread(member);
        await member.post(`/support/threads/${id}/messages`).set('Accept-Language', 'fr').send({ body: 'Merci' });

        await spawnEntryPoint('admin', environment, ['threads', 'reply', id, 'Bonjour']).result;

        expect(smtp.mails.at(-1)?.text).toContain('Pour répondre');
    });

    test('a support answer follows the language of a later sign-in', async ({ environment, api, member, smtp }) => {
        const { id } = await createThread(member);
        await api.verifyCode(EMAIL, await api.requestCode(EMAIL)).set('Accept-Language', 'de');

        await spawnEntryPoint('admin', environment, ['threads', 'reply', id, 'Hallo']).result;

        expect(smtp.mails.at(-1)?.text).toContain('Öffne zum Antworten');
    });
});
