import { normalizeLabel } from '../../content-script/photo/labels';

test.each([
    ['a decomposed accent', 'Sponsorise\u0301', 'Sponsoris\u00e9'],
    ['decomposed Hangul', '광고'.normalize('NFD'), '광고'],
    ['a no-break space', 'Suggested\u00a0for\u202fyou', 'Suggested for you'],
    ['a curly apostrophe', 'You’re all caught up', "You're all caught up"],
    ['upper case', 'SPONSORED', 'Sponsored'],
])('a label with %s equals its plain form', (_name, label, plainLabel) => {
    expect(normalizeLabel(label)).toBe(normalizeLabel(plainLabel));
});

test('labels that differ in an accent stay different', () => {
    expect(normalizeLabel('Ád')).not.toBe(normalizeLabel('Ad'));
});
