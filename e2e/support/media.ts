import { expect, type Locator } from '@playwright/test';

const SAMPLE_RATE = 8000;

/** One second of 8-bit mono PCM. */
function buildWaveFile() {
    const samples = Buffer.alloc(SAMPLE_RATE, Buffer.from([120, 128, 136, 128]));
    const header = Buffer.from('RIFF____WAVEfmt ____________________data____');
    header.writeUInt32LE(36 + samples.length, 4);
    header.writeUInt32LE(16, 16); // Format chunk size
    header.writeUInt16LE(1, 20); // PCM
    header.writeUInt16LE(1, 22); // Channels
    header.writeUInt32LE(SAMPLE_RATE, 24);
    header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
    header.writeUInt16LE(1, 32); // Bytes per frame
    header.writeUInt16LE(8, 34); // Bits per sample
    header.writeUInt32LE(samples.length, 40);
    return Buffer.concat([header, samples]);
}

/** A source with an audio track that a `video` element plays without any codec. Add `loop` to keep it playing. */
export const MEDIA_URL = `data:audio/wav;base64,${buildWaveFile().toString('base64')}`;

export async function expectPlaying(video: Locator) {
    await expect
        .poll(() => video.evaluate((media: HTMLMediaElement) => !media.paused && !media.muted && media.currentTime > 0))
        .toBe(true);
}

/** Starts `video` as the site would, and expects the content script to pause it. */
export async function expectPlaybackPrevented(video: Locator) {
    await video.evaluate((media: HTMLMediaElement) => void media.play().catch(() => undefined));
    await expect(video).toHaveJSProperty('paused', true);
}
