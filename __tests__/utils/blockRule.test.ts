import { parseLimitMinutes } from '../../src/utils/blockRule';

test.each([
    ['1', 1],
    ['600', 600],
    [' 30 ', 30],
    ['030', 30],
    ['４５', 45],
])('parseLimitMinutes accepts %p', (text, expectedMinutes) => {
    expect(parseLimitMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '0', '601', '-5', '1.5', '1,5', '1e2', '0x10', 'ten'])('parseLimitMinutes rejects %p', text => {
    expect(parseLimitMinutes(text)).toBeNull();
});
