/** Returns the URL of the link that is or contains `target`, or null if there is none on this origin. */
export function getLinkUrl(target: EventTarget | null): URL | null {
    const link = target instanceof Element ? target.closest('a') : null;
    return link?.origin === location.origin ? new URL(link.href) : null;
}
