import { expectPlaybackPrevented } from '../support/media';
import { buildDocument, expect, test } from '../support/site';
import { appendHtml, AUDIO_LINK, buildPost, buildReel, IMAGE, openMain, VIDEO } from './fixtures/markup';

const REEL_LINK = '<a href="/reel/abc/">My reel</a>';

test('tapping the discovery icon shows the search page with no grid', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', `<nav><input></nav><div id="grid"><a href="/p/1/">${IMAGE}</a></div>`);

    await page.getByRole('link', { name: 'Explore' }).tap();

    await expect(page).toHaveURL(`${photoSite.origin}/explore/search/`);
    await expect(page.getByRole('textbox')).toBeVisible();
    await expect(page.locator('#grid')).toBeHidden();
});

test('following a reel link from a profile is blocked before it navigates', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', REEL_LINK);

    await page.getByRole('link', { name: 'My reel' }).tap();

    await photoSite.expectState({
        blockedBy: 'hideShortVideo',
        isRouteBlocked: false,
        url: `${photoSite.origin}/maya/`,
    });
});

test('leaving the notice of a blocked link stays on the page', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', REEL_LINK);
    await photoSite.pushState('/maya/');
    await page.getByRole('link', { name: 'My reel' }).tap();
    await photoSite.expectState({ blockedBy: 'hideShortVideo' });

    await photoSite.sendCommand('leaveBlockedContent');

    await photoSite.expectState({ blockedBy: null, url: `${photoSite.origin}/maya/` });
});

for (const injection of ['start', 'late'] as const) {
    test(`a loaded reel is hidden, silent and reported, injected at ${injection}`, async ({ photoSite, page }) => {
        await openMain(photoSite, '/reels/abc/', VIDEO, { injection });

        await photoSite.expectState({ blockedBy: 'hideShortVideo', isRouteBlocked: true });
        await expect(page.locator('video')).toBeHidden();
        await expectPlaybackPrevented(page.locator('video'));
    });
}

test('blocks a route that is pushed through a reference taken before the injection', async ({ photoSite, page }) => {
    await openMain(photoSite, '/', '<script>const pushState = history.pushState.bind(history)</script>', {
        injection: 'late',
    });

    await page.evaluate(`pushState(null, '', '/?variant=reels')`);

    await photoSite.expectState({ blockedBy: 'hideShortVideo' });
});

test('leaving a blocked route skips every blocked history entry', async ({ photoSite, page }) => {
    await openMain(photoSite, '/maya/', 'Profile');
    await photoSite.pushState('/reels/');
    await photoSite.pushState('/reels/abc/');

    await photoSite.sendCommand('leaveBlockedContent');

    await photoSite.expectState({ blockedBy: null, url: `${photoSite.origin}/maya/` });
    await expect(page.getByText('Profile')).toBeVisible();
});

test('leaving a blocked route with no history opens Home', async ({ photoSite, page }) => {
    await openMain(photoSite, '/reels/', '');

    await photoSite.sendCommand('leaveBlockedContent');

    await expect(page).toHaveURL(`${photoSite.origin}/`);
});

test.describe('a /p/ page', () => {
    const REEL_SIGNALS = {
        'its timestamp link': '<a href="/maya/reel/abc/"><time>2h</time></a>',
        'a timestamp link to an unlisted path': `${VIDEO}<a href="/maya/clip/abc/"><time>2h</time></a>`,
        'its canonical link': '<link rel="canonical" href="https://www.instagram.com/reel/abc/">',
        'the link around its video': buildPost('abc', { media: `<a href="/clips/abc/">${VIDEO}</a>` }),
    };

    for (const [signal, content] of Object.entries(REEL_SIGNALS)) {
        test(`is blocked when ${signal} shows that it is a reel`, async ({ photoSite, page }) => {
            await openMain(photoSite, '/p/abc/', '');

            await appendHtml(page, 'main', content);

            await photoSite.expectState({ blockedBy: 'hideShortVideo' });
        });
    }

    test('stays when only other posts on the page are reels', async ({ photoSite, page }) => {
        await openMain(photoSite, '/p/abc/', buildPost('abc', { authorRow: AUDIO_LINK }) + buildReel('other'));

        await expect(page.locator('#abc')).toBeVisible();
    });
});

test.describe('with messages only', () => {
    const options = { switches: { messagesOnly: true } };

    test('the tab opens on the inbox, with no link to anything else', async ({ photoSite, page }) => {
        await openMain(photoSite, '/', '<a href="/direct/t/1/">Maya</a>', options);

        await expect(page).toHaveURL(`${photoSite.origin}/direct/inbox/`);
        await expect(page.getByRole('link')).toHaveText(['Maya', 'Messages']);
    });

    test('a chat opens', async ({ photoSite }) => {
        await openMain(photoSite, '/direct/inbox/', '', options);

        await photoSite.pushState('/direct/t/1/');

        await photoSite.expectState({ isChatOpen: true, blockedBy: null });
    });

    test('a profile is blocked', async ({ photoSite }) => {
        await openMain(photoSite, '/direct/t/1/', '', options);

        await photoSite.pushState('/maya/');

        await photoSite.expectState({ blockedBy: 'messagesOnly' });
    });

    test("a login page's link to Home stays", async ({ photoSite, page }) => {
        await openMain(photoSite, '/accounts/onetap/', '<a href="/">Not now</a>', options);

        await expect(page.getByRole('link', { name: 'Not now' })).toBeVisible();
    });

    for (const stepPath of ['/auth_platform/codeentry/', '/accounts/loginviafacebook']) {
        test(`a login through ${stepPath} lands on the inbox`, async ({ photoSite, page }) => {
            let isLoggedIn = false;
            await photoSite.serve('/', buildDocument('Home'));
            await photoSite.serve('/direct/inbox/', () =>
                buildDocument(isLoggedIn ? 'Inbox' : `<script>location.replace('/accounts/login/')</script>`),
            );
            await photoSite.serve('/accounts/login/', buildDocument(`<a href="${stepPath}">Log in</a>`));
            await photoSite.serve(
                stepPath,
                buildDocument(`<button onclick="location.assign('/?deoia=1')">Confirm</button>`),
            );
            await photoSite.open('/', options);

            await page.getByRole('link', { name: 'Log in' }).tap();
            isLoggedIn = true;
            await page.getByRole('button', { name: 'Confirm' }).tap();

            await expect(page.getByText('Inbox')).toBeVisible();
        });
    }
});
