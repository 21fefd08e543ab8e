import { getCyclicItem } from '../shared/arrays';
import { SHORTS, VIDEOS } from '../video/content';
import { FOLLOWED_REELS, SUGGESTED_REELS, USERS, type Media, type User } from './content';

export type Message =
    | { type: 'text'; text: string; isOwn?: boolean }
    | { type: 'link'; text: string; href: string; pictureUrl?: string; host: string }
    /** Phones usually open a shared reel as an overlay with no URL change, and sometimes navigate to it. */
    | { type: 'reel'; media: Media; opensAs: 'overlay' | 'navigation' };

export interface Chat {
    id: string;
    user: User;
    preview: string;
    messages: Message[];
}

const sharedShort = getCyclicItem(SHORTS, 0);
const sharedVideo = getCyclicItem(VIDEOS, 1);

function wrapInRedirector(url: string): string {
    return `https://l.instagram.com/?u=${encodeURIComponent(url)}`;
}

export const CHATS: Chat[] = [
    {
        id: '101',
        user: USERS.maya,
        preview: 'Sent a reel · 4m',
        messages: [
            { type: 'text', text: 'Are you free on Saturday?' },
            { type: 'text', text: 'Depends how early you mean', isOwn: true },
            { type: 'reel', media: getCyclicItem(SUGGESTED_REELS, 0), opensAs: 'overlay' },
            { type: 'text', text: 'This early. I’ll bring the coffee.' },
        ],
    },
    {
        id: '102',
        user: USERS.jonas,
        preview: 'Sent a reel · 1h',
        messages: [
            { type: 'text', text: 'Did the mast hold?', isOwn: true },
            { type: 'text', text: 'See for yourself' },
            { type: 'reel', media: getCyclicItem(FOLLOWED_REELS, 0), opensAs: 'navigation' },
        ],
    },
    {
        id: '103',
        user: USERS.theo,
        preview: 'Sent two videos · 3h',
        messages: [
            {
                type: 'link',
                text: sharedVideo.title,
                href: `https://youtu.be/${sharedVideo.videoId}`,
                pictureUrl: sharedVideo.pictureUrl,
                host: 'youtu.be',
            },
            { type: 'text', text: 'Is there a shorter version?', isOwn: true },
            {
                type: 'link',
                text: sharedShort.title,
                href: wrapInRedirector(`https://youtube.com/shorts/${sharedShort.videoId}`),
                pictureUrl: sharedShort.pictureUrl,
                host: 'youtube.com/shorts',
            },
        ],
    },
    {
        id: '104',
        user: USERS.priya,
        preview: 'Sent a link · 1d',
        messages: [
            { type: 'text', text: 'I got a stall at the spring market!' },
            { type: 'text', text: 'Congratulations! When is it?', isOwn: true },
            {
                type: 'link',
                text: 'Spring market: dates and stalls',
                href: wrapInRedirector('https://example.com/spring-market'),
                host: 'example.com',
            },
        ],
    },
    {
        id: '105',
        user: USERS.lena,
        preview: 'You: Sunday, I promise · 2d',
        messages: [
            { type: 'text', text: 'Any news of my tent?' },
            { type: 'text', text: 'Sunday, I promise', isOwn: true },
        ],
    },
];
