import type { Page } from '@playwright/test';

export async function appendHtml(page: Page, parentSelector: string, html: string) {
    await page.locator(parentSelector).evaluate((parent, text) => parent.insertAdjacentHTML('beforeend', text), html);
}

/** Lets the content script act on a change, so that a test can assert that nothing followed. */
export async function waitForFrames(page: Page, frameCount = 3) {
    for (let frame = 0; frame < frameCount; frame++) {
        await page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
    }
}

export async function scrollToEnd(page: Page) {
    await page.evaluate(
        () =>
            new Promise(resolve => {
                document.addEventListener('scrollend', () => resolve(null), { once: true });
                scrollTo(0, document.documentElement.scrollHeight);
            }),
    );
}
