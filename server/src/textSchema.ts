import { z } from 'zod';
import { failWithMessage } from './validation.js';

/** PostgreSQL rejects NUL in text, and UTF-8 cannot encode an unpaired surrogate. */
function isStorable(text: string): boolean {
    return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** U+2800, the blank braille pattern, is listed apart because Unicode classifies it as a symbol. */
function hasVisibleCharacter(text: string): boolean {
    return /[^\p{White_Space}\p{Control}\p{Format}\p{Mark}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

function isSingleLine(text: string): boolean {
    return !/[\n\v\f\r\u0085\u2028\u2029]/.test(text);
}

/** Text that a person typed. It is trimmed, and its length is then counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
    return z
        .string(failWithMessage('fields.required'))
        .trim()
        .refine(isStorable, failWithMessage('fields.unstorableCharacter'))
        .refine(hasVisibleCharacter, failWithMessage('fields.required'))
        .min(minLength, failWithMessage('fields.tooShort'))
        .max(maxLength, failWithMessage('fields.tooLong'));
}

export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
    return createTextSchema(minLength, maxLength).refine(isSingleLine, failWithMessage('fields.lineBreak'));
}
