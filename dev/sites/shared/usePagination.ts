import { useEffect, useState } from 'react';

export interface Page<Item> {
    items: Item[];
    nextCursor: string | undefined;
}

const PREFETCH_VIEWPORT_COUNT = 4;

/** Loads the first page, and the next one whenever a scroll event comes near the end. */
export function usePagination<Item>(loadPage: (cursor?: string) => Promise<Page<Item>>): Item[] {
    const [items, setItems] = useState<Item[]>([]);

    useEffect(() => {
        let nextCursor: string | undefined;

        async function appendPage(cursor?: string): Promise<void> {
            nextCursor = undefined;
            const page = await loadPage(cursor);
            setItems(previousItems => [...previousItems, ...page.items]);
            nextCursor = page.nextCursor;
        }

        function handleScroll(): void {
            if (nextCursor && document.body.scrollHeight - scrollY < innerHeight * PREFETCH_VIEWPORT_COUNT) {
                void appendPage(nextCursor);
            }
        }

        void appendPage();
        window.addEventListener('scroll', handleScroll);
        return () => window.removeEventListener('scroll', handleScroll);
    }, [loadPage]);

    return items;
}
