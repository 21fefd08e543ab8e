import { setMark } from '../../shared/dom/marks';
import { findAll, findHighestAncestor, isBefore } from '../../shared/dom/tree';
import type { PhotoContext } from '../context';
import { createLabelSet, normalizeLabel, readLabels, type TextLabel } from '../labels';
import { isUserChosenName } from './authorRow';

const RULE_ID = 'suggested-accounts';
/** An avatar, or an account's list item. */
const ACCOUNT_SELECTOR = 'img,li';
const ITEM_LINK_SELECTOR = 'a:is([href*="/p/"],[href*="/reel/"],[href^="/stories/highlights/"])';

function hasAccount(element: Element): boolean {
    return element.matches(ACCOUNT_SELECTOR) || element.querySelector(ACCOUNT_SELECTOR) !== null;
}

/** The heading of a profile or a comment is a user name, which can equal a label. */
function isUserName(text: TextLabel): boolean {
    return isUserChosenName(text) || normalizeLabel(location.pathname).startsWith(`/${text.label}/`);
}

/**
 * Returns the siblings that hold `title` and the accounts after it, or their parent if it has no other child. Content
 * before the title or after the accounts, such as a bio or notifications, is not included, nor is `isOwnContent`.
 */
function findAccountElements(title: Element, block: Element, isOwnContent: (element: Element) => boolean): Element[] {
    const firstAccount = findAll(ACCOUNT_SELECTOR, block).find(account => isBefore(title, account));
    if (!firstAccount || isOwnContent(firstAccount)) {
        return [];
    }
    const titleRow = findHighestAncestor(title, parent => !parent.contains(firstAccount));
    const elements = [titleRow];
    let sibling = titleRow.nextElementSibling;
    while (sibling && !isOwnContent(sibling) && (isBefore(sibling, firstAccount) || hasAccount(sibling))) {
        elements.push(sibling);
        sibling = sibling.nextElementSibling;
    }
    const parent = titleRow.parentElement;
    return parent?.childElementCount === elements.length ? [parent] : elements;
}

/** Returns a function that hides the accounts in `block` if `title` is their heading or "See all" link. */
export function createAccountsFilter(
    { config, failures, route }: PhotoContext,
    linkSelector: string,
): (title: Element, block: Element) => void {
    const labels = createLabelSet(
        config.rules.postRules.flatMap(rule => (rule.settingKey === 'hideSuggested' ? rule.labels : [])),
    );
    const observedTitles = new WeakSet<Element>();

    function isAccountsTitle(title: Element): boolean {
        const [text] = readLabels(title);
        return (text && labels.has(text.label) && !isUserName(text)) || title.matches(linkSelector);
    }

    /** A profile's posts and highlights are pictures too, and can follow the accounts in the same parent. */
    function isProfileContent(element: Element): boolean {
        const itemLink = element.closest(ITEM_LINK_SELECTOR) ?? element.querySelector(ITEM_LINK_SELECTOR);
        return route.current.name === 'profile' && itemLink !== null;
    }

    function hideAccounts(title: Element, block: Element): void {
        // An item of the virtualised feed must keep its height.
        if (block.matches('article+*')) {
            setMark(block, 'masked', RULE_ID);
        } else {
            findAccountElements(title, block, isProfileContent).forEach(element => setMark(element, 'hidden', RULE_ID));
        }
    }

    return (title, block) => {
        if (!isAccountsTitle(title)) {
            return;
        }
        hideAccounts(title, block);
        // The accounts can load after their title.
        if (!observedTitles.has(title)) {
            observedTitles.add(title);
            const handleChange = failures.isolateCallback(
                RULE_ID,
                () => title.isConnected && hideAccounts(title, block),
            );
            new MutationObserver(handleChange).observe(block, { childList: true, subtree: true });
        }
    };
}
