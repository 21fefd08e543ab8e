import * as v from 'valibot';
import { type FilterSwitches, SETTING_KEYS } from '../src/filters/settings';

const switchesSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.strictObject(v.entriesFromList(SETTING_KEYS, v.optional(v.boolean()))),
);

/** Parses a command's settings argument, such as `{"hideStories":true}`. */
export function parseSwitches(json: string): Partial<FilterSwitches> {
    const result = v.safeParse(switchesSchema, json);
    if (!result.success) {
        throw new Error(
            `Invalid settings: ${result.issues[0].message}\n` +
                `Expected a JSON object of booleans with any of these keys: ${SETTING_KEYS.join(', ')}`,
        );
    }
    return result.output;
}
