import { setMark } from '../../shared/marks';
import { climbWhile } from '../tree';

let maskedSlides: Element[] = [];

/**
 * Masks and pauses the slide of each of `videos` but `sentVideo`, and unmasks the slides of the previous call.
 * The slides keep their size, because the site derives the current reel from the scroll offset.
 */
export function maskOtherReels(videos: Element[], sentVideo: Element | null): void {
    // The other videos of one post, such as a carousel, were sent too.
    const sentPost = sentVideo?.closest('article') ?? sentVideo;
    const slides = videos
        .filter(video => !sentPost?.contains(video))
        .map(video => climbWhile(video, parent => !parent.contains(sentVideo)));
    for (const slide of [...maskedSlides, ...slides]) {
        setMark(slide, 'masked', slides.includes(slide) ? 'next-reel' : null);
    }
    maskedSlides = slides;
}
