import { useEffect, useState } from 'react';

declare const window: Window & { ytInitialData: unknown; ytInitialPlayerResponse: unknown };

type Endpoint = 'browse' | 'search' | 'get_watch';

/** Read from the timing entry, because a filter can replace `location` before this script runs. */
const documentUrl = new URL(performance.getEntriesByType('navigation')[0]?.name ?? location.href);

/** The global is first a string and then an object, as on the real site. */
export function parseInitialData(): void {
    window.ytInitialData = JSON.parse(String(window.ytInitialData));
}

async function loadPageData<PageData>(endpoint: Endpoint, pageUrl: string): Promise<PageData> {
    if (pageUrl === documentUrl.pathname + documentUrl.search) {
        const watchData = [
            { playerResponse: window.ytInitialPlayerResponse },
            { watchNextResponse: window.ytInitialData },
        ];
        return (endpoint === 'get_watch' ? watchData : window.ytInitialData) as PageData;
    }
    const response = await fetch(`/youtubei/v1/${endpoint}`, { method: 'POST', body: pageUrl });
    return response.json();
}

/** Loads once: the router remounts a page when its URL changes. */
export function usePageData<PageData>(endpoint: Endpoint): PageData | undefined {
    const [pageData, setPageData] = useState<PageData>();

    useEffect(() => {
        void loadPageData<PageData>(endpoint, location.pathname + location.search).then(setPageData);
    }, [endpoint]);

    useEffect(() => {
        window.dispatchEvent(new Event(pageData ? 'state-navigateend' : 'state-navigatestart'));
    }, [pageData]);

    return pageData;
}
