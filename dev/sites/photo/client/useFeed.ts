import { useEffect, useState } from 'react';
import { FEED_KEY, type FeedNode } from '../feed';
import { loadFeedPage } from './feedApi';

const PREFETCH_VIEWPORT_COUNT = 3;

/** Loads a later page only on a scroll event, as the real site does on phones. */
export function useFeed(variant: string | null): FeedNode[] {
    const [nodes, setNodes] = useState<FeedNode[]>([]);

    useEffect(() => {
        let nextCursor: string | null = null;

        async function appendPage(after?: string): Promise<void> {
            nextCursor = null;
            const response = await loadFeedPage({ after, variant });
            const { edges, page_info: pageInfo } = response.data[FEED_KEY];
            setNodes(previousNodes => [...previousNodes, ...edges.map(edge => edge.node)]);
            nextCursor = pageInfo.has_next_page ? pageInfo.end_cursor : null;
        }

        function handleScroll(): void {
            if (nextCursor && document.body.scrollHeight - scrollY < innerHeight * PREFETCH_VIEWPORT_COUNT) {
                void appendPage(nextCursor);
            }
        }

        void appendPage();
        window.addEventListener('scroll', handleScroll);
        return () => window.removeEventListener('scroll', handleScroll);
    }, [variant]);

    return nodes;
}
