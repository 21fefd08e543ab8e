import { expect } from '@playwright/test';
import { getField, loseNextResponse, makeApiUnreachable, restartAtSetting, signIn, test } from './member';
import { tapControl } from './preview';

const SUBJECT = 'Stories still show';
const MESSAGE = 'The row is still there after a reload.';

let sendAsMember;

async function sendRequest(page) {
    await tapControl(page, 'Support');
    await getField(page, 'Subject').fill(SUBJECT);
    await getField(page, 'Message').fill(MESSAGE);
    await tapControl(page, 'Send');
}

function createThread() {
    return sendAsMember('POST', '/support/threads', { subject: SUBJECT, message: MESSAGE });
}

test.beforeEach(async ({ page, api }) => {
    await tapControl(page, 'Account');
    sendAsMember = await signIn(page, api);
    await tapControl(page, 'Back');
});

test('a sent request opens while the server is unreachable', async ({ page, api }) => {
    await sendRequest(page);
    await expect(getField(page, 'Message')).toBeEmpty();
    await makeApiUnreachable(page, api);
    await tapControl(page, SUBJECT);

    await expect(page.getByText(MESSAGE)).toBeVisible();
});

test('an answer that the list has seen opens while the server is unreachable', async ({ page, api }) => {
    const { id } = await createThread();
    await api.runAdmin('threads', 'reply', id, 'Please import the update.');
    const threadResponse = page.waitForResponse(`${api.baseUrl}/support/threads/${id}`);
    await tapControl(page, 'Support');
    await threadResponse;
    await makeApiUnreachable(page, api);
    await tapControl(page, SUBJECT);

    await expect(page.getByText('Please import the update.')).toBeVisible();
});

test('a request whose response is lost is stored once when it is sent again after a restart', async ({ page, api }) => {
    await loseNextResponse(page, 'POST', `${api.baseUrl}/support/threads`);
    await sendRequest(page);
    await expect(page.getByText('this may not have been sent')).toBeVisible();
    await restartAtSetting(page, 'Support');
    await tapControl(page, 'Send');
    await expect(page.getByText('Sent. We’ll e-mail you')).toBeVisible();

    expect((await sendAsMember('GET', '/support/threads')).threads).toHaveLength(1);
});

test('a long thread opens at its newest message', async ({ page }) => {
    const { id } = await createThread();
    for (let replyNumber = 1; replyNumber <= 30; replyNumber++) {
        await sendAsMember('POST', `/support/threads/${id}/messages`, { body: `Reply number ${replyNumber}` });
    }
    await tapControl(page, 'Support');
    await tapControl(page, SUBJECT);

    await expect(page.getByText('Reply number 30')).toBeInViewport();
});
