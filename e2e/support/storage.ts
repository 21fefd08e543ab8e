/** What a site can do to `sessionStorage`, as page scripts. */
export const STORAGE_SCRIPTS = {
    clears: 'sessionStorage.clear();',
    fills: `let index = sessionStorage.length;
        for (let length = 2 ** 23; length >= 1; ) {
            try {
                sessionStorage.setItem(index++, 'x'.repeat(length));
            } catch {
                length /= 2;
            }
        }`,
};
