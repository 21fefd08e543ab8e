// A model-written player of m.youtube.com, which plays ads and videos in one element.
import type { Page } from '@playwright/test';
import { MEDIA_URL } from '../support/media';
import { buildPage } from './markup';

const WAVE_HEADER_BYTES = 44;

export const PLAYER_PAGE = buildPage('', '<div id="movie_player"><video></video></div>');

/** Repeats the one second of `MEDIA_URL`. */
export function buildMediaUrl(durationSeconds: number) {
    const [urlPrefix, base64] = MEDIA_URL.split(',');
    const source = Buffer.from(base64!, 'base64');
    const file = Buffer.concat([source, ...Array(durationSeconds - 1).fill(source.subarray(WAVE_HEADER_BYTES))]);
    file.writeUInt32LE(file.length - 8, 4); // RIFF chunk size
    file.writeUInt32LE(file.length - WAVE_HEADER_BYTES, 40); // Data chunk size
    return `${urlPrefix},${file.toString('base64')}`;
}

/** Loads a stream into `PLAYER_PAGE` and tries to play it. `playerClass` is `ad-showing` for an ad. */
export async function playStream(page: Page, durationSeconds: number, playerClass = '') {
    await page.locator('video').evaluate(
        (video: HTMLVideoElement, { url, className }) => {
            video.parentElement!.className = className;
            video.src = url;
            return video.play().catch(() => undefined);
        },
        { url: buildMediaUrl(durationSeconds), className: playerClass },
    );
}

export async function pauseAt(page: Page, seconds: number) {
    await page.locator('video').evaluate((video: HTMLVideoElement, time) => {
        video.pause();
        video.currentTime = time;
        return new Promise(resolve => video.addEventListener('seeked', () => resolve(null)));
    }, seconds);
}

/** Resolves after the stream's `ended` event. */
export async function playToEnd(page: Page) {
    await page.locator('video').evaluate((video: HTMLVideoElement) => {
        video.currentTime = video.duration;
        return new Promise(resolve => video.addEventListener('ended', () => resolve(null)));
    });
}

/** Resolves after `count` `timeupdate` events, or at the end of the stream. */
export async function waitForTimeUpdates(page: Page, count: number) {
    await page.locator('video').evaluate(async (video: HTMLVideoElement, eventCount) => {
        for (let index = 0; index < eventCount && !video.ended; index++) {
            await new Promise(resolve => video.addEventListener('timeupdate', resolve, { once: true }));
        }
    }, count);
}
