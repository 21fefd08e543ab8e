import { addCommandListener } from '../context/bridge';
import type { PageContext } from '../context/pageContext';
import { cancelEvent } from '../dom/events';
import { returnToEntry } from './history';
import { createRedirectLimit } from './redirectLimit';
import type { RouteDecision } from './routes';

export interface NavigationPolicy {
    /** Must have no side effects: it is also called for links and earlier history entries. */
    decideRoute: (url: URL) => RouteDecision;
    /** Executes the `returnToChat` decision and the `closeViewer` command. A repeated call must have no effect. */
    returnToChat: () => void;
}

/** Returns the URL of the same-origin link that `click` activates, if any. */
export function getClickedUrl({ target }: Event): URL | null {
    const link = target instanceof Element ? target.closest('a') : null;
    return link?.origin === location.origin ? new URL(link.href) : null;
}

/** Applies `policy` to the first URL, to link clicks and to every History API change. */
export function startNavigationGuard({ route, state, pageBlock }: PageContext, policy: NavigationPolicy): void {
    const registerRedirect = createRedirectLimit();

    /** Defers `navigate` to a microtask, because the site's router is on the stack and could cancel the navigation. */
    function leavePage(navigate: () => void): void {
        const rejectedRoute = route.current;
        pageBlock.hidePage();
        queueMicrotask(() => route.current === rejectedRoute && navigate());
    }

    function applyDecision(decision: RouteDecision): void {
        if (decision.action === 'block') {
            pageBlock.blockPage(decision.settingKey);
        } else if (decision.action === 'returnToChat') {
            leavePage(policy.returnToChat);
        } else if (decision.action === 'redirect' && registerRedirect()) {
            leavePage(() => location.replace(decision.url));
        } else if (decision.action === 'redirect') {
            applyDecision(decision.fallback);
        }
    }

    function guardLinkClick(click: MouseEvent): void {
        const url = getClickedUrl(click);
        const decision = url && policy.decideRoute(url);
        if (decision?.action === 'block') {
            pageBlock.blockClick(click, decision.settingKey);
        } else if (decision?.action === 'redirect') {
            cancelEvent(click);
            location.assign(decision.url);
        } else if (decision?.action === 'returnToChat') {
            cancelEvent(click);
            policy.returnToChat();
        }
    }

    addEventListener('click', guardLinkClick, true);
    addCommandListener('leaveBlockedContent', () => {
        state.update({ blockedBy: null });
        if (pageBlock.isPageHidden) {
            returnToEntry(url => url.href !== location.href && policy.decideRoute(url).action === 'allow', '/');
        }
    });
    addCommandListener('closeViewer', () => {
        state.update({ blockedBy: null });
        policy.returnToChat();
    });
    route.subscribe('navigation-guard', ({ url }) => applyDecision(policy.decideRoute(url)));
}
