import { buildDocument, test } from '../support/site';
import { CHAT_PATH } from './fixtures/chat';
import { openMain, TAB_BAR } from './fixtures/markup';

const PAGE_KINDS = [
    ['/', 'home'],
    ['/?variant=following', 'home'],
    ['/accounts/login/', 'signIn'],
    ['/accounts/activity/', 'other'],
    ['/direct/inbox/', 'messages'],
    [CHAT_PATH, 'messages'],
    ['/p/abc/', 'other'],
] as const;

for (const [path, pageKind] of PAGE_KINDS) {
    test(`the pageKind of ${path} is ${pageKind}`, async ({ photoSite }) => {
        await openMain(photoSite, path, '');

        await photoSite.expectState({ pageKind });
    });
}

test('only the first post after a chat is a messageItem', async ({ photoSite }) => {
    await openMain(photoSite, CHAT_PATH, '');

    await photoSite.pushState('/p/sent/');
    await photoSite.expectState({ pageKind: 'messageItem' });

    await photoSite.pushState('/p/other/');
    await photoSite.expectState({ pageKind: 'other' });
});

test('a call counts as an open chat', async ({ photoSite }) => {
    await openMain(photoSite, '/call/?has_video=true', '');

    await photoSite.expectState({ pageKind: 'messages', isChatOpen: true });
});

const SIGN_IN_PAGES = [
    { name: 'a Messages tab', body: TAB_BAR, isSignedIn: true },
    { name: 'a list of chats', body: '<div data-pagelet="IGDInboxThreadList"></div>', isSignedIn: true },
    {
        name: 'a Messages tab and a login link',
        body: `${TAB_BAR}<a href="/accounts/login/">Log in</a>`,
        isSignedIn: false,
    },
    { name: 'no navigation', body: '<a href="/maya/">maya</a>', isSignedIn: false },
];

for (const { name, body, isSignedIn } of SIGN_IN_PAGES) {
    test(`isSignedIn is ${isSignedIn} on a page with ${name}`, async ({ photoSite }) => {
        await photoSite.serve('*', buildDocument(body));

        await photoSite.open('/');

        await photoSite.expectState({ isSignedIn });
    });
}
