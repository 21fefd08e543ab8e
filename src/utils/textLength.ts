import type { TFunction } from 'i18next';
import * as v from 'valibot';

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text: string): number {
    return [...text.trim()].length;
}

export function createTextSchema(
    { minLength, maxLength }: { minLength: number; maxLength: number },
    t: TFunction,
): v.GenericSchema<string> {
    return v.pipe(
        v.string(),
        v.trim(),
        v.check(text => countCharacters(text) >= minLength, t('common.form.tooShort', { count: minLength })),
        v.check(text => countCharacters(text) <= maxLength, t('common.form.tooLong', { maxLength })),
    );
}
