import { useState, type ReactElement } from 'react';
import { getCyclicItem } from '../../shared/arrays';
import { IconButton } from '../../shared/buttons';
import { getRequiredElement } from '../../shared/dom';
import { Link, navigateTo } from '../../shared/router';
import { SampleVideo } from '../../shared/SampleVideo';
import type { PlayerResponse } from '../api';
import { VIDEOS } from '../content';

const AD_DURATION = '5s';
const VIDEO_DURATION = '45s';

export const PLAYER_CONTAINER_ID = 'player-container-id';

function toggleFullscreen(): void {
    void (document.fullscreenElement
        ? document.exitFullscreen()
        : getRequiredElement(PLAYER_CONTAINER_ID).requestFullscreen());
}

/** Plays the ad of the player response, then the video, then the next video if autoplay is on. */
export function Player({ response }: { response: PlayerResponse }): ReactElement {
    const [ad, setAd] = useState(response.adPlacements?.[0]?.adPlacementRenderer);
    const [status, setStatus] = useState<'playing' | 'paused' | 'ended'>('playing');
    const [isAutoplayOn, setIsAutoplayOn] = useState(true);
    const video = response.videoDetails;
    const nextVideo = getCyclicItem(VIDEOS, VIDEOS.findIndex(({ videoId }) => videoId === video.videoId) + 1);
    const nextUrl = `/watch?v=${nextVideo.videoId}`;
    const { pictureUrl } = ad ?? video;
    const isPlaying = status === 'playing';

    function handlePlaybackEnd(): void {
        if (ad) {
            setAd(undefined);
        } else if (isAutoplayOn) {
            navigateTo(nextUrl);
        } else {
            setStatus('ended');
        }
    }

    return (
        <>
            <div id="movie_player" className={ad ? 'html5-video-player ad-showing' : 'html5-video-player'}>
                <SampleVideo pictureUrl={pictureUrl} isPaused={!isPlaying} />
                {ad && <badge-shape>Sponsored · {ad.advertiser}</badge-shape>}
                {status !== 'ended' && (
                    <div
                        key={pictureUrl}
                        className="progress"
                        onAnimationEnd={handlePlaybackEnd}
                        style={{
                            animationDuration: ad ? AD_DURATION : VIDEO_DURATION,
                            animationPlayState: isPlaying ? 'running' : 'paused',
                        }}
                    />
                )}
            </div>
            <div id="player-control-container" className="row">
                <IconButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={isPlaying ? 'Pause' : 'Play'}
                    onClick={() => setStatus(isPlaying ? 'paused' : 'playing')}
                />
                <span className="grow" />
                <button
                    className="ytwAutonavToggleButtonHost"
                    aria-pressed={isAutoplayOn}
                    onClick={() => setIsAutoplayOn(!isAutoplayOn)}
                >
                    Autoplay {isAutoplayOn ? 'on' : 'off'}
                </button>
                <IconButton icon="fullscreen" label="Full screen" onClick={toggleFullscreen} />
            </div>
            <div id="player-endscreen-container" hidden={status !== 'ended'}>
                <Link href={nextUrl} className="stack centered">
                    Up next: {nextVideo.title}
                </Link>
            </div>
        </>
    );
}
