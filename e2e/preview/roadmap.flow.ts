import { expect } from '@playwright/test';
import { signIn, test } from './member';
import { tapControl } from './preview';

function getVoteButton(page) {
    return page.getByRole('checkbox').first();
}

async function countOwnVotes(sendAsMember) {
    const { items } = await sendAsMember('GET', '/roadmap');
    return items.filter(item => item.hasVoted).length;
}

test.beforeEach(({ page }) => tapControl(page, 'Roadmap'));

test('a vote registers after the sign-in that it requires', async ({ page, api }) => {
    const initialVoteCount = Number(await getVoteButton(page).textContent());
    await getVoteButton(page).click();
    const sendAsMember = await signIn(page, api);

    await expect.poll(() => countOwnVotes(sendAsMember)).toBe(1);
    await expect(getVoteButton(page)).toHaveText(String(initialVoteCount + 1));
});
