import { createHash, createHmac } from 'node:crypto';

/** For values with little entropy (codes, addresses), whose unkeyed hash could be reversed by enumeration. */
export function computeHmac(secret: string, value: string): Buffer {
    return createHmac('sha256', secret).update(value).digest();
}

export function computeSha256(value: string): Buffer {
    return createHash('sha256').update(value).digest();
}
