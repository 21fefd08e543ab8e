import sharp from 'sharp';
import { FieldError } from '../../errors.js';
import { removeCompressedMetadata } from './png.js';

/** Twice the app's 768 px. It bounds memory use, because progressive and interlaced files are decoded whole. */
export const MAX_SIDE_PIXELS = 1_536;
const AVATAR_SIZE_PIXELS = 256;

// Only these three decoders ever see an upload. libvips would otherwise also parse SVG, TIFF, GIF and AVIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is decoded twice, and the operation cache would retain each decoder's memory.
sharp.cache(false);

/** Settles when the last queued image is done. Decoding one at a time bounds the memory of concurrent uploads. */
let resizeQueue: Promise<unknown> = Promise.resolve();

function rejectUnreadableImage(): never {
    throw new FieldError('validation_failed', 'avatar', t => t('avatar.unreadableImage'));
}

/** Returns an upright, square WebP image without metadata such as the location. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
    const file = removeCompressedMetadata(upload);
    if ((await readLongestSide(file).catch(rejectUnreadableImage)) > MAX_SIDE_PIXELS) {
        throw new FieldError('validation_failed', 'avatar', t =>
            t('avatar.dimensionsTooLarge', { width: MAX_SIDE_PIXELS, height: MAX_SIDE_PIXELS }),
        );
    }
    const avatar = resizeQueue.then(() => resizeImage(file));
    resizeQueue = Promise.allSettled([avatar]);
    return avatar.catch(rejectUnreadableImage);
}

function resizeImage(file: Buffer): Promise<Buffer> {
    // Some phone cameras write JPEG files that decode with warnings, which sharp rejects by default.
    return sharp(file, { autoOrient: true, failOn: 'error' })
        .resize(AVATAR_SIZE_PIXELS, AVATAR_SIZE_PIXELS)
        .webp()
        .toBuffer();
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function readLongestSide(file: Buffer): Promise<number> {
    const { width, height } = await sharp(file, { limitInputPixels: false }).metadata();
    return Math.max(width, height);
}
