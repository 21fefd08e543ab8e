import { getCyclicItem } from '../shared/arrays';
import { AD, findChannel, POST, SHORTS, VIDEOS, type Ad, type Post, type Video } from './content';

/** Exactly one field is set. The keys and their nesting follow the real site; the leaves are simplified. */
export interface Renderer {
    adSlotRenderer?: Ad;
    backstagePostThreadRenderer?: Post;
    gridShelfViewModel?: { contents: Renderer[] };
    itemSectionRenderer?: { contents: Renderer[]; sectionIdentifier?: string };
    lockupViewModel?: Video;
    reelShelfRenderer?: { items: Renderer[] };
    richGridRenderer?: { contents: Renderer[] };
    richItemRenderer?: { content: Renderer };
    richSectionRenderer?: { content: Renderer };
    sectionListRenderer?: { contents: Renderer[] };
    shortsLockupViewModel?: Video;
    videoWithContextRenderer?: Video & { navigationEndpoint: { watchEndpoint?: object; reelWatchEndpoint?: object } };
}

export interface Tab {
    title: string;
    tabIdentifier?: string;
    endpoint: { commandMetadata: { webCommandMetadata: { url: string } } };
    /** Only the selected tab has content. */
    content?: Renderer;
}

export interface BrowseResponse {
    contents: { singleColumnBrowseResultsRenderer: { tabs: { tabRenderer: Tab }[] } };
}

export interface SearchResponse {
    contents: Renderer;
}

export interface PlayerResponse {
    videoDetails: Video;
    microformat: { playerMicroformatRenderer: { canonicalUrl: string } };
    adPlacements?: { adPlacementRenderer: Ad }[];
}

interface WatchNextResponse {
    contents: { singleColumnWatchNextResults: { results: { results: { contents: Renderer[] } } } };
}

export type WatchResponse = [{ playerResponse: PlayerResponse }, { watchNextResponse: WatchNextResponse }];

function addResponseContext<Body>(body: Body): Body {
    return { responseContext: {}, ...body };
}

function createGridItem(video: Video): Renderer {
    return { richItemRenderer: { content: { lockupViewModel: video } } };
}

function createSection(content: Renderer): Renderer {
    return { richSectionRenderer: { content } };
}

function createShortTile(video: Video): Renderer {
    return { shortsLockupViewModel: video };
}

function createListItem(video: Video): Renderer {
    const endpointKey = SHORTS.includes(video) ? 'reelWatchEndpoint' : 'watchEndpoint';
    return {
        videoWithContextRenderer: { ...video, navigationEndpoint: { [endpointKey]: { videoId: video.videoId } } },
    };
}

function createTab(title: string, url: string, contents: Renderer[], tabIdentifier?: string): Tab {
    const endpoint = { commandMetadata: { webCommandMetadata: { url } } };
    return { title, tabIdentifier, endpoint, content: { richGridRenderer: { contents } } };
}

function createTabs(pathname: string): Tab[] {
    const channel = findChannel(pathname);
    if (channel) {
        const videos = VIDEOS.filter(video => video.channel === channel).map(createGridItem);
        const shorts = SHORTS.filter(video => video.channel === channel).map(createShortTile);
        return [
            createTab('Videos', `/${channel.handle}`, videos),
            createTab('Shorts', `/${channel.handle}/shorts`, shorts),
        ];
    }
    if (pathname === '/feed/subscriptions') {
        const contents = VIDEOS.filter(video => video.channel.isSubscribed).map(createGridItem);
        const items = SHORTS.filter(video => video.channel.isSubscribed).map(createShortTile);
        contents.splice(1, 0, createSection({ reelShelfRenderer: { items } }));
        return [createTab('Subscriptions', pathname, contents, 'FEsubscriptions')];
    }
    if (pathname === '/feed/you') {
        return [createTab('History', pathname, VIDEOS.slice(-3).map(createGridItem), 'FElibrary')];
    }
    const contents = VIDEOS.map(createGridItem);
    contents.splice(1, 0, createSection({ gridShelfViewModel: { contents: SHORTS.map(createShortTile) } }));
    contents.splice(2, 0, { richItemRenderer: { content: { adSlotRenderer: AD } } });
    contents.splice(5, 0, createSection({ backstagePostThreadRenderer: POST }));
    return [createTab('Home', pathname, contents, 'FEwhat_to_watch')];
}

export function getTabUrl(tab: Tab): string {
    return tab.endpoint.commandMetadata.webCommandMetadata.url;
}

export function createBrowseResponse({ pathname }: URL): BrowseResponse {
    const tabs = createTabs(pathname).map(tab => ({
        tabRenderer: getTabUrl(tab) === pathname ? tab : { ...tab, content: undefined },
    }));
    return addResponseContext({ contents: { singleColumnBrowseResultsRenderer: { tabs } } });
}

/** Lists the matches first and then every other video, so that no search is empty. */
export function createSearchResponse({ searchParams }: URL): SearchResponse {
    const query = searchParams.get('search_query')?.toLowerCase() ?? '';
    const matches = VIDEOS.filter(({ title, channel }) =>
        `${title} ${channel.name} ${channel.topic}`.toLowerCase().includes(query),
    );
    const contents = [...new Set([...matches, ...VIDEOS])].map(createListItem);
    contents.splice(1, 0, { gridShelfViewModel: { contents: SHORTS.slice(1).map(createShortTile) } });
    contents.splice(3, 0, { adSlotRenderer: AD }, createListItem(getCyclicItem(SHORTS, 0)));
    return addResponseContext({
        contents: { sectionListRenderer: { contents: [{ itemSectionRenderer: { contents } }] } },
    });
}

export function createWatchResponse({ searchParams }: URL): WatchResponse {
    const video =
        [...VIDEOS, ...SHORTS].find(({ videoId }) => videoId === searchParams.get('v')) ?? getCyclicItem(VIDEOS, 0);
    const relatedItems = VIDEOS.filter(other => other !== video).map(createListItem);
    relatedItems.splice(2, 0, { reelShelfRenderer: { items: SHORTS.map(createShortTile) } });
    const contents = [{ itemSectionRenderer: { sectionIdentifier: 'related-items', contents: relatedItems } }];
    const canonicalPath = SHORTS.includes(video) ? `/shorts/${video.videoId}` : `/watch?v=${video.videoId}`;
    const playerResponse = addResponseContext({
        videoDetails: video,
        microformat: { playerMicroformatRenderer: { canonicalUrl: `https://www.youtube.com${canonicalPath}` } },
        adPlacements: [{ adPlacementRenderer: AD }],
    });
    const watchNextResponse = addResponseContext({
        contents: { singleColumnWatchNextResults: { results: { results: { contents } } } },
    });
    return [addResponseContext({ playerResponse }), addResponseContext({ watchNextResponse })];
}
