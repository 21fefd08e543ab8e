import sharp from 'sharp';
import { expect } from 'vitest';
import { countStatuses, expectError, runConcurrently, type Member } from './helpers/apiClient.js';
import { test } from './helpers/fixtures.js';
import { createImage } from './helpers/records.js';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;
const jpeg = await createImage().jpeg().toBuffer();

function uploadAvatar(member: Member, file: Buffer) {
    return member.put('/me/avatar').attach('avatar', file, 'picture.jpg');
}

async function downloadAvatar(member: Member) {
    const { body: profile } = await member.get('/me').expect(200);
    const { body } = await member.get(profile.avatarUrl).expect(200).expect('Content-Type', 'image/webp');
    return sharp(body);
}

test.for(['jpeg', 'png', 'webp'] as const)('a %s upload becomes a square WebP image', async (format, { member }) => {
    await uploadAvatar(member, await createImage().toFormat(format).toBuffer()).expect(200);

    const avatar = await downloadAvatar(member);
    expect(await avatar.metadata()).toMatchObject({ format: 'webp', width: 256, height: 256 });
});

test('metadata is removed', async ({ member }) => {
    await uploadAvatar(
        member,
        await createImage()
            .withExif({ IFD0: { Artist: 'Ana' } })
            .jpeg()
            .toBuffer(),
    );

    const avatar = await downloadAvatar(member);
    expect(await avatar.metadata()).not.toHaveProperty('exif');
});

test('the EXIF orientation is applied', async ({ member }) => {
    const whiteLeftHalf = createImage(200, 400, 'black').extend({ left: 200, background: 'white' });
    await uploadAvatar(member, await whiteLeftHalf.withMetadata({ orientation: 6 }).jpeg().toBuffer());

    const avatar = await downloadAvatar(member);
    const [topRightRed] = await avatar.extract({ left: 255, top: 0, width: 1, height: 1 }).raw().toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
});

test('avatarUrl changes with the picture', async ({ member }) => {
    const first = await uploadAvatar(member, jpeg).expect(200);
    const second = await uploadAvatar(member, await createImage(50, 50, 'blue').png().toBuffer()).expect(200);

    expect(second.body.avatarUrl).not.toBe(first.body.avatarUrl);
});

test('avatarUrl does not show the picture to another member', async ({ api, member }) => {
    const { body } = await uploadAvatar(member, jpeg).expect(200);
    const otherMember = await api.signIn('ben@example.com');

    expectError(await otherMember.get(body.avatarUrl), 404, 'not_found');
});

test('the picture can be removed', async ({ member }) => {
    await uploadAvatar(member, jpeg).expect(200);

    await member.delete('/me/avatar').expect(200, { ...member.profile, avatarUrl: null });

    expectError(await member.get('/me/avatar'), 404, 'not_found');
});

test.for([
    { kind: 'text', file: Buffer.from('This is not an image.') },
    { kind: 'empty', file: Buffer.alloc(0) },
    { kind: 'truncated', file: jpeg.subarray(0, jpeg.length / 2) },
    { kind: 'truncated PNG', file: (await createImage().png().toBuffer()).subarray(0, 200) },
    { kind: 'SVG', file: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
    { kind: 'GIF', file: await createImage().gif().toBuffer() },
])('a file of kind $kind is rejected', async ({ file }, { member }) => {
    const response = await uploadAvatar(member, file);

    expectError(response, 400, 'validation_failed');
    expect(response.body.fieldErrors).toEqual({ avatar: [expect.stringContaining('JPEG, PNG or WebP')] });
});

test('a file of exactly 5 MB is accepted', async ({ member }) => {
    await uploadAvatar(member, Buffer.concat([jpeg], MAX_BYTE_COUNT)).expect(200);
});

test('a file over 5 MB is rejected', async ({ member }) => {
    expectError(await uploadAvatar(member, Buffer.concat([jpeg], MAX_BYTE_COUNT + 1)), 413, 'payload_too_large');
});

test('a picture of 1,536 pixels a side is accepted', async ({ member }) => {
    await uploadAvatar(member, await createImage(1_536, 1_536).jpeg({ progressive: true }).toBuffer()).expect(200);
});

test.for([
    { width: 1_537, height: 1 },
    { width: 1, height: 1_537 },
])('a picture of $width x $height pixels is rejected', async ({ width, height }, { member }) => {
    const response = await uploadAvatar(member, await createImage(width, height).jpeg().toBuffer());

    expectError(response, 400, 'validation_failed');
    expect(response.body.message).toBe('Choose a picture of up to 1,536 × 1,536 pixels.');
});

test('a member can upload 10 pictures an hour', async ({ member }) => {
    const responses = await runConcurrently(11, () => uploadAvatar(member, jpeg));

    expect(countStatuses(responses)).toEqual({ 200: 10, 429: 1 });
});

test('rejected files count toward the upload limit', async ({ member }) => {
    await runConcurrently(10, () => uploadAvatar(member, Buffer.from('This is not an image.')).expect(400));

    expectError(await uploadAvatar(member, jpeg), 429, 'rate_limited');
});

test('a request without a file is rejected', async ({ member }) => {
    const response = await member.put('/me/avatar').send({ avatar: 'file:///picture.jpg' });

    expectError(response, 400, 'validation_failed');
    expect(response.body.fieldErrors).toEqual({ avatar: ['Choose a picture.'] });
});

test('a malformed multipart body is rejected', async ({ member }) => {
    const response = await member.put('/me/avatar').type('multipart/form-data; boundary=x').send('--x\r\nbroken');

    expectError(response, 400, 'malformed_request');
});
