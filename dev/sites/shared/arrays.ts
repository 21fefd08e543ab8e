export function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
    return Array.from({ length }, (_, index) => createItem(index));
}

/** Wraps `index` around, so that a short sample list can fill an endless feed. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
    const item = items[index % items.length];
    if (item === undefined) {
        throw new RangeError(`No item at index ${index} in a list of length ${items.length}`);
    }
    return item;
}
