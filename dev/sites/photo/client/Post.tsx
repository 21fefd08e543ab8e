import type { ReactElement } from 'react';
import { IconButton, IconToggle } from '../../shared/buttons';
import { Link, navigateTo } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import { isReel, type Media } from '../content';
import { AudioLink, Avatar, FollowButton, ProfileLink } from './parts';

interface PostProps {
    media: Media;
    label?: 'Sponsored' | 'Suggested for you';
}

export function Post({ media, label }: PostProps): ReactElement {
    const { user, code } = media;
    const isAd = label === 'Sponsored';
    return (
        <article>
            <div>
                <div className="row">
                    <Avatar user={user} />
                    <div className="grow">
                        <div>
                            <ProfileLink user={user} />{' '}
                            {!isAd && (
                                <Link href={`/p/${code}/`} className="muted">
                                    <time>{media.hours_ago}h</time>
                                </Link>
                            )}
                        </div>
                        <div className="muted">
                            {label && <span>{label}</span>}
                            {isReel(media) && <AudioLink user={user} />}
                        </div>
                    </div>
                    {label === 'Suggested for you' && <FollowButton user={user} />}
                </div>
                <div className="post-media">
                    {isReel(media) ? (
                        <Link href={`/reels/${code}/`}>
                            <SampleVideo pictureUrl={media.display_uri} />
                        </Link>
                    ) : (
                        <img src={media.display_uri} alt={`Photo by ${user.full_name}`} />
                    )}
                    {isAd && (
                        <Link href="/ads/ig_redirect/" className="row ad-link">
                            Book now
                        </Link>
                    )}
                </div>
                <div>
                    <section className="row">
                        <IconToggle icon="heart" label="Like" />
                        <IconButton icon="comment" label="Comment" onClick={() => navigateTo(`/p/${code}/`)} />
                        <IconButton icon="send" label="Share" onClick={() => navigateTo('/direct/inbox/')} />
                        <span className="grow" />
                        <IconToggle icon="bookmark" label="Save" />
                    </section>
                    <div className="caption">
                        <b>{media.like_count.toLocaleString('en')} likes</b>
                        <div>
                            <ProfileLink user={user} /> <span>{media.caption.text}</span>
                        </div>
                    </div>
                </div>
            </div>
        </article>
    );
}
