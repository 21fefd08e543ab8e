import { useEffect, useLayoutEffect, useState } from 'react';

export interface Page<Item> {
    items: Item[];
    nextCursor: string | undefined;
}

const PREFETCH_VIEWPORT_COUNT = 4;

/** Loads the first page, and the next one whenever a scroll event comes near the end. */
export function usePagination<Item>(loadPage: (cursor?: string) => Promise<Page<Item>>): Item[] {
    const [feed, setFeed] = useState<Page<Item>>({ items: [], nextCursor: undefined });

    useEffect(() => {
        void loadPage().then(setFeed);
    }, [loadPage]);

    // A passive effect can run after the last scroll event, and the next page would never load.
    useLayoutEffect(() => {
        async function handleScroll(): Promise<void> {
            if (feed.nextCursor && document.body.scrollHeight - scrollY < innerHeight * PREFETCH_VIEWPORT_COUNT) {
                window.removeEventListener('scroll', handleScroll);
                const { items, nextCursor } = await loadPage(feed.nextCursor);
                setFeed({ items: [...feed.items, ...items], nextCursor });
            }
        }

        window.addEventListener('scroll', handleScroll);
        return () => window.removeEventListener('scroll', handleScroll);
    }, [feed, loadPage]);

    return feed.items;
}
