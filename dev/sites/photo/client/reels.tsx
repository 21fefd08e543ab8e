import { useEffect, useState, type ReactElement } from 'react';
import { getCyclicItem } from '../../shared/arrays';
import { BackButton, IconButton, IconToggle } from '../../shared/buttons';
import { navigateTo } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import { SnapScroller } from '../../shared/SnapScroller';
import { findMedia, SUGGESTED_REELS, type Media } from '../content';
import { AudioLink, Avatar, ProfileLink } from './parts';

function createReelQueue(firstReel: Media): Media[] {
    return [firstReel, ...SUGGESTED_REELS.filter(media => media !== firstReel)];
}

function showReelUrl(media: Media): void {
    navigateTo(`/reels/${media.code}/`, 'replaceState');
}

function Reel({ media, reelType }: { media: Media; reelType?: 'reshared' | 'suggested' }): ReactElement {
    return (
        <div className="slide" data-reel-type={reelType}>
            <SampleVideo pictureUrl={media.display_uri} />
            <div className="stack">
                <div className="row">
                    <Avatar user={media.user} />
                    <div className="grow">
                        <div>
                            <ProfileLink user={media.user} />
                        </div>
                        <AudioLink user={media.user} />
                    </div>
                    <IconToggle icon="heart" label="Like" />
                </div>
                <span>{media.caption.text}</span>
            </div>
        </div>
    );
}

/** Each swipe replaces the code in the URL. */
export function ReelsPage({ code }: { code: string | undefined }): ReactElement {
    const [firstReel] = useState(findMedia(code) ?? getCyclicItem(SUGGESTED_REELS, 0));
    const reels = createReelQueue(firstReel);

    useEffect(() => {
        if (!code) {
            showReelUrl(firstReel);
        }
    }, [code, firstReel]);

    return (
        <main role="main" className="viewer">
            <div className="row">
                <BackButton />
                <h2>Reels</h2>
            </div>
            <SnapScroller onIndexChange={index => showReelUrl(getCyclicItem(reels, index))}>
                {reels.map(media => (
                    <Reel key={media.code} media={media} />
                ))}
            </SnapScroller>
        </main>
    );
}

/** The phone overlay in a chat: no URL change, no dialog role, and the next reels are preloaded. */
export function ReelOverlay({ media, onClose }: { media: Media; onClose: () => void }): ReactElement {
    return (
        <div className="viewer">
            <div className="row">
                <IconButton icon="close" label="Close" onClick={onClose} />
            </div>
            <SnapScroller>
                {createReelQueue(media).map(reel => (
                    <Reel key={reel.code} media={reel} reelType={reel === media ? 'reshared' : 'suggested'} />
                ))}
            </SnapScroller>
        </div>
    );
}
