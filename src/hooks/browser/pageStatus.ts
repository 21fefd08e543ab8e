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

/** Sign-in and account pages count toward no section. A page of `origin` whose script has failed does count. */
export function getPageSection(state: BrowserState, service: Service, origin: string): VisibleSection {
    const pageKind = state.page?.pageKind;
    if (!isPageUsable(state) || pageKind === 'signIn' || !state.url.startsWith(`${origin}/`)) {
        return 'none';
    }
    return pageKind === 'messages' || pageKind === 'messageItem' ? 'messages' : service;
}
