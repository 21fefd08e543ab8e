import { matchRoute } from '../../content-script/shared/navigation/routes';

function matchPattern(pattern: string, path: string) {
    return matchRoute([{ name: 'expected', patterns: [pattern] }], new URL(`https://example.com${path}`));
}

test.each([
    ['/reels', '/reels/', null],
    ['/reels', '/REELS', null],
    ['/reels', '//reels//?next=1#top', null],
    ['/*/reels', '/maya/reels/', null],
    ['/reel/:id', '/reel/AbC-1/', 'AbC-1'],
    ['/direct/**', '/direct', null],
    ['/p/:id/**', '/p/AbC/c/1/', 'AbC'],
    ['/?variant=reels', '/?hl=fr&variant=reels', null],
    ['/**/reels/:id/**', '/reels/AbC/', 'AbC'],
    ['/**/reels/:id/**', '/popular/cats/reels/AbC/1', 'AbC'],
    ['/**/reels', '/popular/cats/reels/', null],
    ['/watch?v=:id', '/watch?v=AbC', 'AbC'],
])('%s matches %s with id %s', (pattern, path, id) => {
    expect(matchPattern(pattern, path)).toEqual({ name: 'expected', id });
});

test.each([
    ['/reels', '/reelsmith/'],
    ['/reels', '/reels/AbC/'],
    ['/reel/:id/**', '/reel/'],
    ['/?variant=reels', '/?variant=following'],
    ['/watch?v=:id', '/watch'],
    ['/**/reels', '/maya/reels/AbC/'],
    ['/**/reels/:id', '/reels/'],
])('%s does not match %s', (pattern, path) => {
    expect(matchPattern(pattern, path)).toEqual({ name: 'other', id: null });
});

test('the first matching route wins', () => {
    const routes = [
        { name: 'first', patterns: ['/*'] },
        { name: 'second', patterns: ['/reels'] },
    ];

    expect(matchRoute(routes, new URL('https://example.com/reels')).name).toBe('first');
});
