interface SampleItem {
    title: string;
    description: string;
    status: 'planned' | 'in_progress' | 'done';
    voteCount: number;
}

/** Model-written sample data. */
export const SAMPLE_ROADMAP: SampleItem[] = [
    {
        title: 'Blocking on a schedule',
        description: 'Block the installed apps at the times you choose, such as work hours or after 10 pm.',
        status: 'in_progress',
        voteCount: 214,
    },
    {
        title: 'Home-screen widget',
        description: 'See today’s minutes and what is left of your daily limit without opening the app.',
        status: 'in_progress',
        voteCount: 131,
    },
    {
        title: 'Wait before loosening a limit',
        description:
            'An optional delay before a raised limit takes effect, so that a weak moment doesn’t undo your plan.',
        status: 'planned',
        voteCount: 187,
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
        title: 'Watch a video sent in a chat',
        description: 'Play the one video a friend sent you, then swipe back to the conversation.',
        status: 'done',
        voteCount: 149,
    },
];
