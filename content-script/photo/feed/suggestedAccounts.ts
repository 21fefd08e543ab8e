import { setMark } from '../../shared/marks';
import { climbWhile, isBefore } from '../tree';

const RULE_ID = 'suggested-accounts';

/** Hides the accounts below `title`, which is their heading or their "See all" link and lies within `block`. */
export function hideSuggestedAccounts(title: Element, block: Element): void {
    // An item of the virtualised list must keep its height.
    if (block.matches('article+*')) {
        setMark(block, 'masked', RULE_ID);
        return;
    }
    const accounts = climbWhile(title, (_parent, child) => child !== block && !child.querySelector('img'));
    const firstAvatar = accounts.querySelector('img');
    // An avatar above the title belongs to other content, such as notifications.
    if (firstAvatar && isBefore(title, firstAvatar)) {
        setMark(accounts, 'hidden', RULE_ID);
    }
}
