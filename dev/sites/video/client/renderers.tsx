import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Icon } from '../../shared/Icon';
import type { Renderer } from '../api';
import { AdDetails, PostCard, ShortTile, VideoCard } from './cards';

type RendererData = Required<Renderer>;

function renderShortsShelf(tiles: Renderer[]): ReactElement {
    return (
        <>
            <h2 className="row">
                <Icon name="clip" />
                Shorts
            </h2>
            <div className="row shelf">{renderList(tiles)}</div>
        </>
    );
}

const TEMPLATES: { [Key in keyof RendererData]: (data: RendererData[Key]) => ReactElement } = {
    adSlotRenderer: ad => (
        <ad-slot-renderer>
            <div className="thumbnail">
                <img src={ad.pictureUrl} alt="" />
            </div>
            <AdDetails ad={ad} />
        </ad-slot-renderer>
    ),
    backstagePostThreadRenderer: post => <PostCard post={post} />,
    gridShelfViewModel: ({ contents }) => <grid-shelf-view-model>{renderShortsShelf(contents)}</grid-shelf-view-model>,
    itemSectionRenderer: ({ contents, sectionIdentifier }) => (
        <ytm-item-section-renderer section-identifier={sectionIdentifier}>
            <lazy-list>{renderList(contents)}</lazy-list>
        </ytm-item-section-renderer>
    ),
    lockupViewModel: video => (
        <yt-lockup-view-model>
            <VideoCard video={video} />
        </yt-lockup-view-model>
    ),
    reelShelfRenderer: ({ items }) => <ytm-reel-shelf-renderer>{renderShortsShelf(items)}</ytm-reel-shelf-renderer>,
    richGridRenderer: ({ contents }) => <div className="rich-grid-renderer-contents">{renderList(contents)}</div>,
    richItemRenderer: ({ content }) => <ytm-rich-item-renderer>{renderItem(content)}</ytm-rich-item-renderer>,
    richSectionRenderer: ({ content }) => (
        <ytm-rich-section-renderer>
            <div className="rich-section-content">{renderItem(content)}</div>
        </ytm-rich-section-renderer>
    ),
    sectionListRenderer: ({ contents }) => (
        <ytm-section-list-renderer>
            <lazy-list>{renderList(contents)}</lazy-list>
        </ytm-section-list-renderer>
    ),
    shortsLockupViewModel: video => <ShortTile video={video} />,
    videoWithContextRenderer: video => (
        <ytm-video-with-context-renderer>
            <ytm-media-item>
                <VideoCard video={video} isShort={'reelWatchEndpoint' in video.navigationEndpoint} />
            </ytm-media-item>
        </ytm-video-with-context-renderer>
    ),
};

function renderTemplate<Key extends keyof RendererData>(key: Key, data: RendererData[Key] | undefined): ReactNode {
    return data && TEMPLATES[key](data);
}

export function renderItem(renderer: Renderer): ReactNode {
    const [key] = Object.keys(renderer) as (keyof Renderer)[];
    return key && renderTemplate(key, renderer[key]);
}

export function renderList(renderers: Renderer[]): ReactNode {
    return renderers.map((renderer, index) => <Fragment key={index}>{renderItem(renderer)}</Fragment>);
}
