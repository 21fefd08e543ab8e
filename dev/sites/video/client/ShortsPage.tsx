import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { getCyclicItem } from '../../shared/arrays';
import { BackButton, IconToggle } from '../../shared/buttons';
import { getRequiredElement } from '../../shared/dom';
import { navigateTo } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import { SnapScroller } from '../../shared/SnapScroller';
import { SHORTS, type Video } from '../content';
import { ChannelAvatar } from './cards';

function ShortSlide({ video }: { video: Video }): ReactElement {
    return (
        <div className="carousel-item slide">
            <shorts-video>
                <SampleVideo pictureUrl={video.pictureUrl} />
            </shorts-video>
            <div className="stack">
                <div className="row">
                    <ChannelAvatar channel={video.channel} />
                    <b className="grow">{video.channel.handle}</b>
                    <IconToggle icon="heart" label="Like" />
                </div>
                <span>{video.title}</span>
            </div>
        </div>
    );
}

export function ShortsPage({ videoId }: { videoId: string | undefined }): ReactElement {
    const [queue] = useState(() => [...new Set([...SHORTS.filter(video => video.videoId === videoId), ...SHORTS])]);
    return createPortal(
        <shorts-page className="viewer">
            <div className="row">
                <BackButton />
                <h2>Shorts</h2>
            </div>
            <shorts-carousel>
                <SnapScroller
                    id="carousel-scrollable-wrapper"
                    onIndexChange={index =>
                        navigateTo(`/shorts/${getCyclicItem(queue, index).videoId}`, 'replaceState')
                    }
                >
                    {queue.map(video => (
                        <ShortSlide key={video.videoId} video={video} />
                    ))}
                </SnapScroller>
            </shorts-carousel>
        </shorts-page>,
        getRequiredElement('player-shorts-container'),
    );
}
