import { expect } from 'vitest';
import { runConcurrently } from './helpers/apiClient.js';
import { test } from './helpers/fixtures.js';
import { createImage } from './helpers/records.js';

const MAX_INCREASE_MEGABYTES = 200;

/** The peak covers the whole process, so these tests have their own file. */
function getPeakMegabytes() {
    return process.resourceUsage().maxRSS / 1024;
}

/** Rewrites the frame header of a small file, because encoding 52 megapixels would itself raise the peak. */
async function createLargeProgressiveJpeg() {
    const jpeg = await createImage().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();
    const heightOffset = jpeg.indexOf('ffc2', 'hex') + 5;
    const widthOffset = heightOffset + 2;
    jpeg.writeUInt16BE(7_200, heightOffset);
    jpeg.writeUInt16BE(7_200, widthOffset);
    return jpeg;
}

async function createPngWithCompressedText() {
    const png = await createImage().withXmp('x'.repeat(7_000_000)).png().toBuffer();
    const chunkStart = png.toString('latin1').search(/[zi]TXt/) - 4;
    const chunkEnd = chunkStart + 12 + png.readUInt32BE(chunkStart);
    const textChunks = Array.from({ length: 50 }, () => png.subarray(chunkStart, chunkEnd));
    return Buffer.concat([png.subarray(0, chunkStart), ...textChunks, png.subarray(chunkEnd)]);
}

test.for([
    { kind: 'JPEGs of 52 megapixels', createFile: createLargeProgressiveJpeg, expectedStatus: 400 },
    { kind: 'PNGs with 350 MB of text', createFile: createPngWithCompressedText, expectedStatus: 200 },
])(
    `four concurrent $kind need under ${MAX_INCREASE_MEGABYTES} MB`,
    async ({ createFile, expectedStatus }, { member }) => {
        const file = await createFile();
        const initialMegabytes = getPeakMegabytes();

        await runConcurrently(4, () =>
            member.put('/me/avatar').attach('avatar', file, 'picture').expect(expectedStatus),
        );

        expect(getPeakMegabytes() - initialMegabytes).toBeLessThan(MAX_INCREASE_MEGABYTES);
    },
);
