import { useState, type ReactElement } from 'react';
import { Icon } from '../../shared/Icon';
import { Link, navigateTo } from '../../shared/router';
import { getTabUrl, type BrowseResponse, type Tab } from '../api';
import { CHANNELS, findChannel, type Channel } from '../content';
import { ChannelAvatar, SubscribeButton } from './cards';
import { renderItem } from './renderers';
import { getSearchUrl } from './search';
import { usePageData } from './usePageData';

function ChipBar(): ReactElement {
    const [isDrawerOpen, setIsDrawerOpen] = useState(false);
    return (
        <>
            <ytm-feed-filter-chip-bar-renderer className="row shelf">
                <ytm-chip-cloud-chip-renderer
                    role="tab"
                    className="button"
                    chip-style="STYLE_EXPLORE_LAUNCHER_CHIP"
                    onClick={() => setIsDrawerOpen(!isDrawerOpen)}
                >
                    <Icon name="compass" label="Explore" />
                </ytm-chip-cloud-chip-renderer>
                <ytm-chip-cloud-chip-renderer role="tab" className="button" aria-selected="true">
                    All
                </ytm-chip-cloud-chip-renderer>
                {CHANNELS.map(({ topic }) => (
                    <ytm-chip-cloud-chip-renderer
                        key={topic}
                        role="tab"
                        className="button"
                        onClick={() => navigateTo(getSearchUrl(topic))}
                    >
                        {topic}
                    </ytm-chip-cloud-chip-renderer>
                ))}
            </ytm-feed-filter-chip-bar-renderer>
            {isDrawerOpen && (
                <drawer-layout-container className="stack">
                    <Link href="/gaming">Gaming</Link>
                    <Link href="/podcasts">Podcasts</Link>
                </drawer-layout-container>
            )}
        </>
    );
}

function ChannelHeader({ channel, tabs }: { channel: Channel; tabs: Tab[] }): ReactElement {
    return (
        <>
            <div className="row channel-header">
                <ChannelAvatar channel={channel} />
                <div className="grow">
                    <h2>{channel.name}</h2>
                    <span className="muted">{channel.handle}</span>
                </div>
                <SubscribeButton channel={channel} />
            </div>
            <div role="tablist" className="row">
                {tabs.map(tab => (
                    <yt-tab-shape
                        key={tab.title}
                        role="tab"
                        tab-title={tab.title}
                        aria-selected={tab.content ? 'true' : 'false'}
                        onClick={() => navigateTo(getTabUrl(tab))}
                    >
                        {tab.title}
                    </yt-tab-shape>
                ))}
            </div>
        </>
    );
}

export function BrowsePage({ pathname }: { pathname: string }): ReactElement {
    const response = usePageData<BrowseResponse>('browse');
    const tabs = response?.contents.singleColumnBrowseResultsRenderer.tabs.map(tab => tab.tabRenderer) ?? [];
    const selectedTab = tabs.find(tab => tab.content);
    const channel = findChannel(pathname);
    return (
        <ytm-browse>
            {channel && <ChannelHeader channel={channel} tabs={tabs} />}
            {selectedTab?.content && (
                <ytm-single-column-browse-results-renderer>
                    <div className="tab-content" tab-identifier={selectedTab.tabIdentifier}>
                        <ytm-rich-grid-renderer>
                            {pathname === '/' && <ChipBar />}
                            {pathname.startsWith('/feed/') && <h2 className="row">{selectedTab.title}</h2>}
                            {renderItem(selectedTab.content)}
                        </ytm-rich-grid-renderer>
                    </div>
                </ytm-single-column-browse-results-renderer>
            )}
        </ytm-browse>
    );
}
