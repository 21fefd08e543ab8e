const POST_CODE_PATTERN = /\/p\/([\w-]+)/;

/** Returns the id in the permalink of `post`. An ad has none. */
export function getPostCode(post: Element): string | null {
    const href = post.querySelector('a[href*="/p/"]')?.getAttribute('href');
    return href?.match(POST_CODE_PATTERN)?.[1] ?? null;
}

/**
 * True if `post` is the subject of the page whose route has the id `code`: it links to `code`, or it is the page's
 * first post and its timestamp links to no other.
 */
export function isOpenedPost(post: Element, code: string | null, postSelector: string): boolean {
    if (code !== null && post.querySelector(`a[href*="/${CSS.escape(code)}/"]`)) {
        return true;
    }
    return document.querySelector(postSelector) === post && (code === null || !post.querySelector('a time'));
}
