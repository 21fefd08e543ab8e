export function createMemoryStorage(items = {}) {
    return {
        items,
        getItem: async key => items[key] ?? null,
        setItem: async (key, value) => {
            items[key] = value;
        },
        removeItem: async key => {
            delete items[key];
        },
    };
}
