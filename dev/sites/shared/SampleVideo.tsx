import { useEffect, useRef, type ReactElement } from 'react';
import { useIsInView } from './useIsInView';

const FRAME_SIZE = 800;
const FRAME_INTERVAL_MS = 40;

function drawFrame(context: CanvasRenderingContext2D, picture: HTMLImageElement, seconds: number): void {
    const overscan = FRAME_SIZE * 0.12 * (1 - Math.cos(seconds / 2));
    context.drawImage(picture, -overscan / 2, -overscan / 2, FRAME_SIZE + overscan, FRAME_SIZE + overscan);
    context.lineWidth = 2.5;
    context.strokeStyle = '#ffffffd0';
    for (let birdIndex = 0; birdIndex < 5; birdIndex++) {
        const x = (250 + seconds * 45 + birdIndex * 38) % FRAME_SIZE;
        const y = 215 + Math.sin(birdIndex * 2) * 28;
        const wingOffset = Math.sin(seconds * 7 + birdIndex) * 5;
        context.stroke(new Path2D(`M${x} ${y}q-5 -8 -12 ${wingOffset - 3}M${x} ${y}q5 -8 12 ${wingOffset - 3}`));
    }
}

/** Streams an animation of the picture into `video`, and returns a function that stops it. */
function attachStream(video: HTMLVideoElement, pictureUrl: string): () => void {
    const canvas = Object.assign(document.createElement('canvas'), { width: FRAME_SIZE, height: FRAME_SIZE });
    const context = canvas.getContext('2d');
    const picture = Object.assign(new Image(), { src: pictureUrl });

    function drawCurrentFrame(): void {
        if (context && picture.naturalWidth > 0) {
            drawFrame(context, picture, video.currentTime);
        }
    }

    video.srcObject = canvas.captureStream();
    // A paused video needs a frame too: without one it delays the document's load event.
    picture.onload = drawCurrentFrame;
    const timerId = setInterval(() => video.paused || drawCurrentFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timerId);
}

interface SampleVideoProps {
    pictureUrl: string;
    isPaused?: boolean;
}

/** A real `video` element that plays while it is in view, with no media file behind it. */
export function SampleVideo({ pictureUrl, isPaused = false }: SampleVideoProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const shouldPlay = useIsInView(videoRef) && !isPaused;

    useEffect(() => (videoRef.current ? attachStream(videoRef.current, pictureUrl) : undefined), [pictureUrl]);

    useEffect(() => {
        if (shouldPlay) {
            // play() rejects when a filter pauses the video before its first frame.
            videoRef.current?.play().catch(() => undefined);
        } else {
            videoRef.current?.pause();
        }
    }, [shouldPlay, pictureUrl]);

    return <video ref={videoRef} poster={pictureUrl} muted playsInline />;
}
