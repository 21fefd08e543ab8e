interface SampleItem {
    title: string;
    description: string;
    status: 'planned' | 'in_progress' | 'done';
    voteCount: number;
}

/** Model-written sample data. */
export const SAMPLE_ROADMAP: SampleItem[] = [
    {
        title: 'Home-screen widget',
        description: 'See today’s minutes and what is left of your daily limit without opening the app.',
        status: 'in_progress',
        voteCount: 131,
    },
    {
        title: 'Hide like and view counts',
        description: 'Read posts and watch videos without the numbers under them.',
        status: 'planned',
        voteCount: 96,
    },
    {
        title: 'Different limits for weekends',
        description: 'Set one daily limit for weekdays and another for Saturday and Sunday.',
        status: 'planned',
        voteCount: 58,
    },
    {
        title: 'Month view in Insights',
        description: 'Compare this week with the four before it.',
        status: 'planned',
        voteCount: 23,
    },
    {
        title: 'Messages-only mode',
        description: 'Open straight to your inbox, with everything else hidden.',
        status: 'done',
        voteCount: 242,
    },
    {
        title: 'Blocking on a schedule',
        description: 'Block apps and feeds at the times you choose, such as work hours or after 10 pm.',
        status: 'done',
        voteCount: 214,
    },
    {
        title: 'Block any app',
        description: 'Add other apps on your phone, and give several of them one shared daily limit.',
        status: 'done',
        voteCount: 203,
    },
    {
        title: 'Settings lock',
        description:
            'An optional wait before you loosen a filter or a limit, so that a weak moment doesn’t undo your plan.',
        status: 'done',
        voteCount: 187,
    },
    {
        title: 'Watch a video sent in a chat',
        description: 'Play the one video a friend sent you, then swipe back to the conversation.',
        status: 'done',
        voteCount: 149,
    },
    {
        title: 'Open and share links',
        description: 'Watch the one reel or Short that someone sent in another app, and send a link back.',
        status: 'done',
        voteCount: 118,
    },
    {
        title: 'Turn a filter off for a while',
        description: 'Let a filter come back on by itself, in 10 minutes or tomorrow.',
        status: 'done',
        voteCount: 84,
    },
    {
        title: 'Choose your start page',
        description: 'Start on Messages, Following, Subscriptions or Search instead of Home.',
        status: 'done',
        voteCount: 67,
    },
    {
        title: 'Six more languages',
        description: 'Use Plainfeed in Spanish, Portuguese, French, German, Hindi or Indonesian.',
        status: 'done',
        voteCount: 45,
    },
];
