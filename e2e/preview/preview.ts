import { PREVIEW_URL } from '../../dev/metro';

/** The last match belongs to the topmost screen or dialog. */
export async function tapControl(page, name, role = 'button') {
    await page.getByRole(role, { name, exact: true }).last().click();
}

export async function startPreview(page, query = {}) {
    await page.goto(`${PREVIEW_URL}?${new URLSearchParams(query)}`);
    await tapControl(page, 'Start');
    page.setDefaultTimeout(30_000);
}

export function getSiteFrame(page, service) {
    return page.getByTestId(`${service}-webview`).frameLocator('iframe');
}
