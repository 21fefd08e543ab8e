import { CHAT_PATH } from '../photo/fixtures/chat';
import { buildDocument, type Site, test } from '../support/site';

const TEXTAREA = '<form><textarea id="field"></textarea></form>';
const EDITOR = '<div id="field" contenteditable="true"><p><br></p></div>';
const SCRIPTED_EDITOR = `<div id="field" contenteditable="true"
    onbeforeinput="event.preventDefault(); queueMicrotask(() => this.append(event.data))"></div>`;

async function typeInField(site: Site, path: string, html: string) {
    await site.serve('*', buildDocument(html));
    await site.open(path);
    await site.page.locator('#field').press('a');
}

const FIELDS = [
    { name: "a chat's editor that inserts the text itself", path: CHAT_PATH, html: SCRIPTED_EDITOR, hasDraft: true },
    { name: "a chat's single-line field", path: CHAT_PATH, html: '<input id="field">', hasDraft: true },
    { name: 'a comment field in the feed', path: '/', html: TEXTAREA, hasDraft: true },
    { name: 'the search field', path: '/explore/search/', html: '<input id="field" type="text">', hasDraft: false },
    { name: "a chat's search field", path: CHAT_PATH, html: '<input id="field" name="searchInput">', hasDraft: false },
    { name: 'the user name on the signed-out Home', path: '/', html: '<input id="field">', hasDraft: false },
    { name: 'a field of a sign-in page', path: '/challenge/', html: TEXTAREA, hasDraft: false },
];

for (const { name, path, html, hasDraft } of FIELDS) {
    test(`text in ${name} is ${hasDraft ? 'a' : 'no'} draft`, async ({ photoSite }) => {
        await typeInField(photoSite, path, html);

        await photoSite.expectState({ hasDraft });
    });
}

const SITE_ACTIONS = [
    { name: 'assigns an empty value', html: TEXTAREA, script: "field.value = ''" },
    { name: 'resets the form', html: TEXTAREA, script: 'field.form.reset()' },
    { name: 'removes the form', html: TEXTAREA, script: 'field.form.remove()' },
    { name: 'empties the editor', html: EDITOR, script: "field.innerHTML = '<p><br></p>'" },
    { name: 'opens another chat', html: EDITOR, script: "history.pushState(null, '', '/direct/t/2/')" },
];

for (const { name, html, script } of SITE_ACTIONS) {
    test(`a draft ends when the site ${name}`, async ({ photoSite, page }) => {
        await typeInField(photoSite, CHAT_PATH, html);
        await photoSite.expectState({ hasDraft: true });

        await page.evaluate(script);

        await photoSite.expectState({ hasDraft: false });
    });
}

test('a draft ends when the user deletes its text', async ({ photoSite, page }) => {
    await typeInField(photoSite, CHAT_PATH, TEXTAREA);
    await photoSite.expectState({ hasDraft: true });

    await page.keyboard.press('Backspace');

    await photoSite.expectState({ hasDraft: false });
});

test('a comment stays a draft when a menu changes the hash', async ({ videoSite }) => {
    await typeInField(videoSite, '/watch?v=a', TEXTAREA);

    await videoSite.pushState('#menu');

    await videoSite.expectState({ hasDraft: true, url: `${videoSite.origin}/watch?v=a#menu` });
});
