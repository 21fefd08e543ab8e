import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { IconToggle } from '../../shared/buttons';
import { getRequiredElement } from '../../shared/dom';
import type { WatchResponse } from '../api';
import { AD, COMMENTS } from '../content';
import { AdDetails, ChannelAvatar, SubscribeButton } from './cards';
import { Player, PLAYER_CONTAINER_ID } from './Player';
import { renderList } from './renderers';
import { usePageData } from './usePageData';

export function WatchPage(): ReactElement | null {
    const response = usePageData<WatchResponse>('get_watch');
    if (!response) {
        return null;
    }
    const [{ playerResponse }, { watchNextResponse }] = response;
    const { title, statisticsText, channel } = playerResponse.videoDetails;
    return (
        <ytm-watch>
            {createPortal(<Player response={playerResponse} />, getRequiredElement(PLAYER_CONTAINER_ID))}
            <div className="player-placeholder" />
            <ytm-single-column-watch-next-results-renderer>
                <ytm-companion-slot>
                    <ytm-companion-ad-renderer>
                        <AdDetails ad={AD} />
                    </ytm-companion-ad-renderer>
                </ytm-companion-slot>
                <ytm-slim-video-metadata-section-renderer>
                    <div className="stack watch-title">
                        <h2>{title}</h2>
                        <span className="muted">{statisticsText}</span>
                    </div>
                    <div className="row">
                        <ChannelAvatar channel={channel} />
                        <b className="grow">{channel.name}</b>
                        <IconToggle icon="heart" label="Like" />
                        <SubscribeButton channel={channel} />
                    </div>
                </ytm-slim-video-metadata-section-renderer>
                <ytm-item-section-renderer className="comments">
                    <h3 className="row">Comments</h3>
                    {COMMENTS.map(({ avatarUrl, text }) => (
                        <p key={text} className="row">
                            <img className="avatar" src={avatarUrl} alt="" />
                            {text}
                        </p>
                    ))}
                </ytm-item-section-renderer>
                <div className="related-items-container">
                    {renderList(watchNextResponse.contents.singleColumnWatchNextResults.results.results.contents)}
                </div>
            </ytm-single-column-watch-next-results-renderer>
        </ytm-watch>
    );
}
