import sharp from 'sharp';
import { FieldError } from '../../errors.js';

/** Twice the 768 px that the app sends. Progressive and interlaced files are decoded whole, at up to 8 bytes a pixel. */
export const MAX_SIDE_PIXELS = 1_536;
const AVATAR_SIZE_PIXELS = 256;

// Only these three decoders ever see an upload. libvips would otherwise also parse SVG, TIFF, GIF and AVIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is decoded twice, and the operation cache would retain each decoder's memory.
sharp.cache(false);

function rejectUnreadableImage(): never {
    throw new FieldError('validation_failed', 'avatar', t => t('avatar.unreadableImage'));
}

/** Returns an upright, square WebP image without metadata such as the location. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
    if ((await readLongestSide(upload).catch(rejectUnreadableImage)) > MAX_SIDE_PIXELS) {
        throw new FieldError('validation_failed', 'avatar', t =>
            t('avatar.dimensionsTooLarge', { width: MAX_SIDE_PIXELS, height: MAX_SIDE_PIXELS }),
        );
    }
    // Some phone cameras write JPEG files that decode with warnings, which sharp rejects by default.
    return sharp(upload, { autoOrient: true, failOn: 'error' })
        .resize(AVATAR_SIZE_PIXELS, AVATAR_SIZE_PIXELS)
        .webp()
        .toBuffer()
        .catch(rejectUnreadableImage);
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function readLongestSide(upload: Buffer): Promise<number> {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    return Math.max(width, height);
}
