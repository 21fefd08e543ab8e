import type { LaunchableApp } from '../native/NativeBlocking';

interface SearchableApp extends LaunchableApp {
    searchKey: string;
}

/** Removes case, accents and spaces, so that "pokemongo" finds "Pokémon GO". */
function createSearchKey(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]|\s/g, '');
}

/** Sorts the suggested apps first, and each group by label in the order of `locale`. */
export function createAppIndex(apps: LaunchableApp[], locale: string): SearchableApp[] {
    const collator = new Intl.Collator(locale);
    return apps
        .map(app => ({ ...app, searchKey: createSearchKey(app.label) }))
        .sort(
            (first, second) =>
                Number(second.isSuggested) - Number(first.isSuggested) || collator.compare(first.label, second.label),
        );
}

export function searchApps(appIndex: SearchableApp[], query: string): SearchableApp[] {
    const searchKey = createSearchKey(query);
    return appIndex.filter(app => app.searchKey.includes(searchKey));
}
