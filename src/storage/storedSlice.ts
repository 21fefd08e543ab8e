import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { KEY_PREFIX } from 'redux-persist';
import * as v from 'valibot';
import { recoverValidEntries } from './recoverValidEntries';

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;

type StoredFields = Record<string, unknown>;

/** A slice with its own storage key and format version, so that a corrupt value affects no other slice. */
export interface StoredSlice<State> {
    name: string;
    /** Describes the current format version. */
    schema: v.GenericSchema<unknown, State>;
    /** Index 0 converts format version 1 to 2, index 1 converts 2 to 3, and so on. */
    migrations: ((fields: StoredFields) => StoredFields)[];
    reducer: Reducer<State>;
    getInitialState: () => State;
}

export type SliceFormat = Omit<StoredSlice<unknown>, 'reducer'>;

interface SliceReadResult {
    state: unknown;
    /** True when all or part of the stored value was invalid and has been replaced by its default. */
    isDamaged: boolean;
}

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** redux-persist serialises each field, and then the object of fields. */
const serializedSliceSchema = v.pipe(
    jsonSchema,
    v.record(v.string(), v.fallback(jsonSchema, undefined)),
    v.looseObject({ _persist: v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) }) }),
);

export function getFormatVersion(slice: SliceFormat): number {
    return slice.migrations.length + 1;
}

export function getStorageKey(slice: SliceFormat): string {
    return KEY_PREFIX + slice.name;
}

/** Reads, migrates and validates a slice. Rejects when the stored value may be intact but cannot be read. */
export async function readSlice(slice: SliceFormat, storage: KeyValueStorage): Promise<SliceReadResult> {
    const serializedSlice = await storage.getItem(getStorageKey(slice));
    const parsedSlice = v.safeParse(serializedSliceSchema, serializedSlice);
    if (!parsedSlice.success) {
        return { state: slice.getInitialState(), isDamaged: serializedSlice !== null };
    }
    const { _persist, ...storedFields } = parsedSlice.output;
    if (_persist.version > getFormatVersion(slice)) {
        throw new Error(`Slice "${slice.name}" has the unknown format version ${_persist.version}.`);
    }
    const fields = slice.migrations
        .slice(_persist.version - 1)
        .reduce<StoredFields>((olderFields, migrateFields) => migrateFields(olderFields), storedFields);
    return {
        state: recoverValidEntries(slice.schema, fields, slice.getInitialState()),
        isDamaged: !v.is(slice.schema, fields),
    };
}
