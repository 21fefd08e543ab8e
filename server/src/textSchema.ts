import { z } from 'zod';

/** PostgreSQL rejects NUL in text, and UTF-8 cannot encode an unpaired surrogate. */
function isStorable(text: string): boolean {
    return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Text that a person typed. It is trimmed, and its length is then counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
    const requiredMessage = 'Fill in this field.';
    return z
        .string(requiredMessage)
        .trim()
        .min(minLength, minLength === 1 ? requiredMessage : `Use at least ${minLength} characters.`)
        .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
        .refine(isStorable, 'This text has a character that can’t be saved. Try typing it again.');
}
