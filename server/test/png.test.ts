import sharp from 'sharp';
import { expect, test } from 'vitest';
import { removeCompressedMetadata } from '../src/features/avatar/png.js';
import { createImage } from './helpers/records.js';

const png = await createImage().png().toBuffer();

test('a compressed text chunk is removed, and nothing else', async () => {
    const pngWithText = await createImage().withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>').png().toBuffer();
    expect(pngWithText.toString('latin1')).toMatch(/[zi]TXt/);

    expect(removeCompressedMetadata(pngWithText)).toEqual(png);
});

test('a colour profile is removed', async () => {
    const pngWithProfile = await createImage().withIccProfile('p3').png().toBuffer();

    expect(await sharp(removeCompressedMetadata(pngWithProfile)).metadata()).toMatchObject({ hasProfile: false });
});
