/** What a site can do to `sessionStorage`, as page scripts. */
export const STORAGE_SCRIPTS = {
    clears: 'sessionStorage.clear();',
    fills: `sessionStorage.clear();
        for (let length = 2 ** 23, index = 0; length >= 1; ) {
            try {
                sessionStorage.setItem(index++, 'x'.repeat(length));
            } catch {
                length /= 2;
            }
        }`,
};
