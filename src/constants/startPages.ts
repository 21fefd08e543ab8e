import type { Service } from '../filters/settings';

export const START_PAGES = {
    photo: ['home', 'following', 'messages'],
    video: ['home', 'subscriptions', 'search'],
} as const;

export type StartPage = (typeof START_PAGES)[Service][number];

/** Relative to the origin of the page's service. */
export const START_PAGE_PATHS: Record<StartPage, string> = {
    home: '/',
    following: '/?variant=following',
    messages: '/direct/inbox/',
    subscriptions: '/feed/subscriptions',
    search: '/#searching',
};
