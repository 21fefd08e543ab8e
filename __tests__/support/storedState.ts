/** redux-persist serialises each field, and then the object of fields. */
export function serializeSlice(state, version = 1) {
    const fields = Object.entries({ ...state, _persist: { version, rehydrated: true } });
    return JSON.stringify(Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)])));
}
