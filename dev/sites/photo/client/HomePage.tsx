import { useCallback, type ReactElement } from 'react';
import { Icon } from '../../shared/Icon';
import { getPictureUrl } from '../../shared/pictures';
import { Link } from '../../shared/router';
import { usePagination } from '../../shared/usePagination';
import type { User } from '../content';
import type { FeedNode } from '../feed';
import { loadFeedPage } from './feedApi';
import { Avatar, FollowButton, ProfileLink, TitleBar } from './parts';
import { Post } from './Post';
import { StoriesTray } from './stories';

function SuggestedUsers({ users }: { users: User[] }): ReactElement {
    return (
        <div className="suggested-users">
            <div className="row">
                <span className="grow">Suggested for you</span>
                <Link href="/explore/people/">See all</Link>
            </div>
            <div className="row">
                {users.map(user => (
                    <div key={user.pk} className="stack centered grow">
                        <Avatar user={user} />
                        <ProfileLink user={user} />
                        <FollowButton user={user} />
                    </div>
                ))}
            </div>
        </div>
    );
}

function Demarcator({ title }: { title: string }): ReactElement {
    return (
        <div className="demarcator">
            <div className="stack centered">
                <img className="avatar" src={`${getPictureUrl('coast', 2)}?illo-confirm-refresh`} alt="" />
                <span>{title}</span>
                <span className="muted">You've seen all new posts from the past 3 days.</span>
            </div>
            <h3 className="row">Suggested Posts</h3>
        </div>
    );
}

function FeedItem({ node }: { node: FeedNode }): ReactElement | null {
    const media = node.media ?? node.explore_story?.media;
    if (media) {
        return <Post media={media} label={media.user.friendship_status.following ? undefined : 'Suggested for you'} />;
    }
    if (node.ad) {
        return <Post media={node.ad.items[0]} label="Sponsored" />;
    }
    if (node.suggested_users) {
        return <SuggestedUsers users={node.suggested_users.users} />;
    }
    return node.end_of_feed_demarcator && <Demarcator title={node.end_of_feed_demarcator.title} />;
}

export function HomePage({ variant }: { variant: string | null }): ReactElement {
    const nodes = usePagination(useCallback(after => loadFeedPage({ after, variant }), [variant]));
    const isFollowingFeed = variant === 'following';
    return (
        <>
            {isFollowingFeed ? (
                <TitleBar title="Following" />
            ) : (
                <header className="row top-bar">
                    <h1 className="grow">Photos</h1>
                    <Link href="/?variant=following" className="button">
                        Following
                    </Link>
                    <Link href="/notifications/">
                        <Icon name="heart" label="Notifications" />
                    </Link>
                </header>
            )}
            <main role="main">
                {!isFollowingFeed && nodes.length > 0 && <StoriesTray />}
                <div>
                    {nodes.map((node, index) => (
                        <FeedItem key={index} node={node} />
                    ))}
                </div>
            </main>
        </>
    );
}
