import { createAppIndex, searchApps } from '../../src/utils/appSearch';

const APP_INDEX = createAppIndex(
    ['Zoom', 'Pokémon GO', 'eBay', 'C++ (Lite)', 'İşCep'].map(label => ({
        packageName: label,
        label,
        isSuggested: false,
    })),
    'en',
);

test.each([
    ['', ['C++ (Lite)', 'eBay', 'İşCep', 'Pokémon GO', 'Zoom']],
    [' EBAY ', ['eBay']],
    ['pokemongo', ['Pokémon GO']],
    ['iscep', ['İşCep']],
    ['++ (', ['C++ (Lite)']],
    ['.*', []],
])('the query %p finds %j', (query, expectedLabels) => {
    expect(searchApps(APP_INDEX, query).map(app => app.label)).toEqual(expectedLabels);
});
