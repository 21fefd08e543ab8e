import type { ReactElement } from 'react';
import { Icon } from '../../shared/Icon';
import { Link } from '../../shared/router';
import { ALL_MEDIA, isReel, USERS, type User } from '../content';
import { logOut } from './login';
import { MediaGrid } from './MediaGrid';
import { Avatar, FollowButton, TitleBar } from './parts';

export function ProfilePage({ user, isReelsTab }: { user: User; isReelsTab: boolean }): ReactElement {
    const items = ALL_MEDIA.filter(media => media.user === user);
    const likeCount = items.reduce((sum, media) => sum + media.like_count, 0);
    return (
        <>
            <TitleBar title={user.username} />
            <main role="main">
                <header className="row profile-header">
                    <Avatar user={user} />
                    <div>
                        <h2>{user.full_name}</h2>
                        <p>{user.biography}</p>
                        <p className="muted">
                            {items.length} posts · {likeCount.toLocaleString('en')} likes
                        </p>
                    </div>
                </header>
                <div className="stack">
                    {user === USERS.viewer ? (
                        <button className="button" onClick={logOut}>
                            Log out
                        </button>
                    ) : (
                        <FollowButton key={user.pk} user={user} />
                    )}
                </div>
                <div role="tablist">
                    <Link role="tab" href={`/${user.username}/`} aria-selected={!isReelsTab}>
                        <Icon name="grid" label="Posts" />
                    </Link>
                    <Link role="tab" href={`/${user.username}/reels/`} aria-selected={isReelsTab}>
                        <Icon name="clip" label="Reels" />
                    </Link>
                </div>
                <MediaGrid items={isReelsTab ? items.filter(isReel) : items} page="profile" />
            </main>
        </>
    );
}
