import type { ReactElement } from 'react';
import { TextToggle } from '../../shared/buttons';
import { Link } from '../../shared/router';
import type { Ad, Channel, Post, Video } from '../content';

export function ChannelAvatar({ channel }: { channel: Channel }): ReactElement {
    return (
        <Link href={`/${channel.handle}`}>
            <img className="avatar" src={channel.avatarUrl} alt={`Go to channel ${channel.name}`} />
        </Link>
    );
}

export function SubscribeButton({ channel }: { channel: Channel }): ReactElement {
    return <TextToggle offLabel="Subscribe" onLabel="Subscribed" isInitiallyOn={channel.isSubscribed} />;
}

export function VideoCard({ video, isShort = false }: { video: Video; isShort?: boolean }): ReactElement {
    const href = isShort ? `/shorts/${video.videoId}` : `/watch?v=${video.videoId}`;
    return (
        <>
            <Link href={href} className="thumbnail" aria-hidden>
                <img src={video.pictureUrl} alt="" />
                <badge-shape data-style={isShort ? 'SHORTS' : 'DEFAULT'}>
                    {isShort ? 'SHORTS' : video.durationText}
                </badge-shape>
            </Link>
            <div className="row card-details">
                <ChannelAvatar channel={video.channel} />
                <Link href={href}>
                    <h3>{video.title}</h3>
                    <span className="muted">
                        {video.channel.name} · {video.statisticsText}
                    </span>
                </Link>
            </div>
        </>
    );
}

export function ShortTile({ video }: { video: Video }): ReactElement {
    return (
        <ytm-shorts-lockup-view-model>
            <Link href={`/shorts/${video.videoId}`}>
                <img src={video.pictureUrl} alt="" />
                <h3>{video.title}</h3>
            </Link>
        </ytm-shorts-lockup-view-model>
    );
}

export function AdDetails({ ad }: { ad: Ad }): ReactElement {
    return (
        <div className="row card-details">
            <div className="grow">
                <h3>{ad.headline}</h3>
                <span className="muted">
                    <b>Sponsored</b> · {ad.advertiser}
                </span>
            </div>
            <a className="button primary" href={ad.url} target="_blank" rel="noreferrer">
                Book now
            </a>
        </div>
    );
}

export function PostCard({ post }: { post: Post }): ReactElement {
    return (
        <ytm-backstage-post-thread-renderer>
            <div className="row">
                <ChannelAvatar channel={post.channel} />
                <b>{post.channel.name}</b>
                <span className="muted">Posted today</span>
            </div>
            <p className="row">{post.text}</p>
        </ytm-backstage-post-thread-renderer>
    );
}
