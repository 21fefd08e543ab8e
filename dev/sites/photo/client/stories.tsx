import type { ReactElement } from 'react';
import { IconButton } from '../../shared/buttons';
import { navigateTo } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import { ALL_MEDIA, FOLLOWED_USERS, type User } from '../content';
import { Avatar, ProfileLink } from './parts';

function getStoryUrl(user: User): string {
    return `/stories/${user.username}/${user.pk}/`;
}

export function StoriesTray(): ReactElement {
    return (
        <div data-pagelet="story_tray">
            <ul className="row stories">
                {FOLLOWED_USERS.map(user => (
                    <li key={user.pk}>
                        <div
                            role="button"
                            aria-label={`Story by ${user.username}`}
                            onClick={() => navigateTo(getStoryUrl(user))}
                        >
                            <canvas />
                            <Avatar user={user} />
                            <span>{user.full_name.split(' ')[0]}</span>
                        </div>
                    </li>
                ))}
            </ul>
        </div>
    );
}

export function StoryViewer({ user }: { user: User }): ReactElement {
    const media = ALL_MEDIA.filter(candidate => candidate.user === user).at(-1);

    function showNextStory(): void {
        const nextUser = FOLLOWED_USERS[FOLLOWED_USERS.indexOf(user) + 1];
        if (nextUser) {
            navigateTo(getStoryUrl(nextUser), 'replaceState');
        } else {
            history.back();
        }
    }

    return (
        <section className="viewer">
            <div className="slide" onClick={showNextStory}>
                {media && <SampleVideo pictureUrl={media.display_uri} />}
            </div>
            <div key={user.pk} className="progress" onAnimationEnd={showNextStory} />
            <div className="row">
                <Avatar user={user} />
                <div className="grow">
                    <ProfileLink user={user} />
                </div>
                <IconButton icon="close" label="Close" onClick={() => history.back()} />
            </div>
        </section>
    );
}
