/** Returns the id in a post's permalink. An ad has none. */
export function getPostCode(post: Element): string | null {
    const href = post.querySelector('a[href*="/p/"]')?.getAttribute('href');
    return href?.match(/\/p\/([\w-]+)/)?.[1] ?? null;
}
