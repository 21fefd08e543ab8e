import { addCommandListener } from '../context/bridge';
import type { PageContext } from '../context/pageContext';
import { cancelEvent } from '../dom/events';
import { returnToEntry } from './history';
import { getLinkUrl } from './links';
import { createRedirectLimit } from './redirectLimit';
import type { RouteDecision } from './routes';

export interface NavigationPolicy {
    /** Must have no side effects: it is also called for links and earlier history entries. */
    decideRoute: (url: URL) => RouteDecision;
    /** Executes the `returnToChat` decision and the `closeViewer` command. A repeated call must have no effect. */
    returnToChat: () => void;
}

/** Applies `policy` to the first URL, to link clicks and to every History API change. */
export function startNavigationGuard({ route, pageBlock }: PageContext, policy: NavigationPolicy): void {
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
        const url = getLinkUrl(click.target);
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
        pageBlock.clearNotice();
        if (pageBlock.isPageHidden) {
            returnToEntry(url => url.href !== location.href && policy.decideRoute(url).action === 'allow', '/');
        }
    });
    addCommandListener('closeViewer', () => {
        pageBlock.clearNotice();
        policy.returnToChat();
    });
    route.subscribe('navigation-guard', ({ url }) => applyDecision(policy.decideRoute(url)));
}
