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
    const tooShortMessage = minLength > 1 ? t('common.form.tooShort', { count: minLength }) : t('common.form.required');
    return v.pipe(
        v.string(),
        v.trim(),
        v.check(text => countCharacters(text) >= minLength, tooShortMessage),
        v.check(text => countCharacters(text) <= maxLength, t('common.form.tooLong', { count: maxLength })),
    );
}
