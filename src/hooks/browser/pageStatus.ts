import type { Service } from '../../filters/settings';
import type { VisibleSection } from '../../native/NativeBlocking';
import type { BrowserState } from './browserState';

/** False while the page is loading, has failed or is blocked. */
export function isPageUsable({ status, isForeignPage, page }: BrowserState): boolean {
    return status === 'loaded' && !isForeignPage && !page?.blockedBy;
}

export function isPageShareable(state: BrowserState): boolean {
    return isPageUsable(state) && state.page !== null && !['messages', 'signIn'].includes(state.page.pageKind);
}

/** False in a chat, during sign-in and with a draft. */
export function canInterruptPage({ page }: BrowserState): boolean {
    if (page === null || page.hasDraft || page.isChatOpen || page.isViewerOpen) {
        return false;
    }
    return page.pageKind !== 'signIn' && page.pageKind !== 'messageItem';
}

/** Sign-in and account pages count toward no section. A page of `origin` whose script has failed does count. */
export function getTabSection(state: BrowserState, service: Service, origin: string): VisibleSection {
    const pageKind = state.page?.pageKind;
    if (!isPageUsable(state) || pageKind === 'signIn' || !state.url.startsWith(`${origin}/`)) {
        return 'none';
    }
    return pageKind === 'messages' || pageKind === 'messageItem' ? 'messages' : service;
}
