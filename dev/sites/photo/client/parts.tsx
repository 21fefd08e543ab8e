import type { ReactElement, ReactNode } from 'react';
import { BackButton, TextToggle } from '../../shared/buttons';
import { Link } from '../../shared/router';
import type { User } from '../content';

export function Avatar({ user }: { user: User }): ReactElement {
    return <img className="avatar" src={user.profile_pic_url} alt={`${user.username}'s profile picture`} />;
}

export function ProfileLink({ user }: { user: User }): ReactElement {
    return (
        <Link href={`/${user.username}/`}>
            <b>{user.username}</b>
        </Link>
    );
}

export function AudioLink({ user }: { user: User }): ReactElement {
    return <Link href={`/reels/audio/${user.pk}/`}>Original audio</Link>;
}

export function FollowButton({ user }: { user: User }): ReactElement {
    return <TextToggle offLabel="Follow" onLabel="Following" isInitiallyOn={user.friendship_status.following} />;
}

export function UserRow({ user, detail }: { user: User; detail: string }): ReactElement {
    return (
        <div className="row user-row">
            <Avatar user={user} />
            <div>
                <b>{user.full_name}</b>
                <div className="muted">{detail}</div>
            </div>
        </div>
    );
}

export function TitleBar({ title, children }: { title: string; children?: ReactNode }): ReactElement {
    return (
        <header className="row top-bar">
            <BackButton />
            {children}
            <h2>{title}</h2>
        </header>
    );
}
