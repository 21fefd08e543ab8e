import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { startTestApi } from '../../dev/api/testApi';
import { startPreview, tapControl } from './preview';

/** Each worker has one real API. Each test starts signed out, in Settings. */
export const test = baseTest.extend({
    api: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
        async ({}, use) => {
            const api = await startTestApi();
            await use(api);
            await api.stop();
        },
        { scope: 'worker' },
    ],
    page: async ({ page, api }, use) => {
        await startPreview(page, { api: api.baseUrl });
        await tapControl(page, 'Settings', 'tab');
        await use(page);
    },
});

export function getField(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

/** Returns the new address that the code was sent to. */
export async function requestCode(page) {
    const email = `${randomUUID()}@example.com`;
    await getField(page, 'E-mail address').fill(email);
    await tapControl(page, 'Send code');
    await expect(getField(page, 'Code')).toBeVisible();
    return email;
}

/** Returns a function that sends a request as the member and resolves to the response body. */
export async function enterCode(page, api, email) {
    await getField(page, 'Code').fill(api.findSignInCode(email));
    const verifyResponse = page.waitForResponse(`${api.baseUrl}/auth/verify`);
    await tapControl(page, 'Sign in');
    const { token } = await (await verifyResponse).json();
    await expect(getField(page, 'Code')).toBeHidden();

    const headers = { Authorization: `Bearer ${token}` };
    return async (method, path, data) => {
        const response = await page.request.fetch(api.baseUrl + path, { method, headers, data });
        return response.json();
    };
}

export async function signIn(page, api) {
    return enterCode(page, api, await requestCode(page));
}

export async function restartAtSetting(page, title) {
    await page.reload();
    await tapControl(page, 'Settings', 'tab');
    await tapControl(page, title);
}

/** The server processes the next request with `method` and `url`, and the app gets a network error. */
export async function loseNextResponse(page, method, url) {
    let isLost = false;
    await page.route(url, async route => {
        if (isLost || route.request().method() !== method) {
            return route.continue();
        }
        isLost = true;
        await route.fetch();
        return route.abort();
    });
}

export function makeApiUnreachable(page, api) {
    return page.route(`${api.baseUrl}/**`, route => route.abort());
}
