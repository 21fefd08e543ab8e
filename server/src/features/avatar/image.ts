import sharp from 'sharp';
import { FieldError } from '../../errors.js';

/** Admits the full resolution of a "50 MP" phone camera, which is slightly above 50 million pixels. */
export const MAX_MEGAPIXELS = 52;
const AVATAR_SIZE_PIXELS = 256;

// Only these three decoders ever see an upload. libvips would otherwise also parse SVG, TIFF, GIF and AVIF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

function rejectUnreadableImage(): never {
    throw new FieldError(
        'validation_failed',
        'avatar',
        'We couldn’t open that file. Choose a JPEG, PNG or WebP picture.',
    );
}

/** Returns an upright, square WebP image without metadata such as the location. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
    const pixelCount = await readPixelCount(upload).catch(rejectUnreadableImage);
    if (pixelCount > MAX_MEGAPIXELS * 1_000_000) {
        throw new FieldError('validation_failed', 'avatar', `Choose a picture of up to ${MAX_MEGAPIXELS} megapixels.`);
    }
    // Some phone cameras write JPEG files that decode with warnings, which sharp rejects by default.
    return sharp(upload, { autoOrient: true, failOn: 'error' })
        .resize(AVATAR_SIZE_PIXELS, AVATAR_SIZE_PIXELS)
        .webp()
        .toBuffer()
        .catch(rejectUnreadableImage);
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function readPixelCount(upload: Buffer): Promise<number> {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    return width * height;
}
