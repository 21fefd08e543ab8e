import type { Page } from '@playwright/test';

interface Point {
    x: number;
    y: number;
}

const STEP_COUNT = 8;

/** Sends trusted touch input, which scrolls the page unless a listener cancels it. */
export async function swipeBetween(page: Page, from: Point, to: Point) {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    for (let step = 1; step <= STEP_COUNT; step++) {
        const progress = step / STEP_COUNT;
        const point = { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
}

export async function swipeUp(page: Page) {
    await swipeBetween(page, { x: 200, y: 600 }, { x: 200, y: 150 });
}

export async function swipeDown(page: Page) {
    await swipeBetween(page, { x: 200, y: 150 }, { x: 200, y: 600 });
}
