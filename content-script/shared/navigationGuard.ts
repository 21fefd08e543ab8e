import { matchRoute, type RouteDecision } from '../../src/filters/routes';
import type { ScriptConfig } from '../../src/filters/scriptConfig';
import { addCommandListener, postPageState, updatePageState } from './bridge';
import { isolateCallback } from './health';
import { clearRedirects, registerRedirect, returnToEntry } from './history';
import { pauseMedia } from './media';
import { blockPage, isPageHidden, setPageHidden } from './pageBlock';
import { dispatchRouteEvent } from './routeEvents';

export interface NavigationPolicy {
    /** Must have no side effects: it is also asked about links and earlier history entries. */
    decideRoute: (url: URL) => RouteDecision;
    /** Carries out the `returnToChat` decision and the `closeViewer` command. */
    returnToChat: () => void;
}

function guardLinkClick(event: MouseEvent, policy: NavigationPolicy): void {
    const link = event.target instanceof Element ? event.target.closest('a') : null;
    if (link?.origin !== location.origin) {
        return;
    }
    const decision = policy.decideRoute(new URL(link.href));
    if (decision.action === 'allow') {
        return;
    }
    event.preventDefault();
    event.stopImmediatePropagation();
    if (decision.action === 'block') {
        pauseMedia();
        updatePageState({ blockedBy: decision.settingKey });
    } else if (decision.action === 'redirect') {
        location.assign(decision.url);
    } else {
        policy.returnToChat();
    }
}

/** Applies `policy` to the first URL, to link clicks and to every History API change. */
export function startNavigationGuard({ rules }: ScriptConfig, policy: NavigationPolicy): void {
    let guardedUrl = '';

    function guardCurrentUrl(): void {
        if (location.href === guardedUrl) {
            return;
        }
        guardedUrl = location.href;
        const url = new URL(guardedUrl);
        const policyDecision = policy.decideRoute(url);
        const isRedirectLoop = policyDecision.action === 'redirect' && !registerRedirect();
        const decision: RouteDecision = isRedirectLoop ? { action: 'allow' } : policyDecision;
        updatePageState({ url: url.href, blockedBy: null });
        setPageHidden(decision.action !== 'allow');
        dispatchRouteEvent({ url, route: matchRoute(rules.routes, url), decision });

        if (decision.action === 'block') {
            blockPage(decision.settingKey);
        } else if (decision.action === 'redirect') {
            // The site's router is still on the stack, and its next History API call could cancel our navigation.
            queueMicrotask(() => location.replace(decision.url));
        } else if (decision.action === 'returnToChat') {
            queueMicrotask(policy.returnToChat);
        }
    }

    function leaveBlockedContent(): void {
        updatePageState({ blockedBy: null });
        if (isPageHidden()) {
            returnToEntry(url => url.href !== location.href && policy.decideRoute(url).action === 'allow', '/');
        }
    }

    /** A page from the back/forward cache resumes without a new injection. */
    function handlePageShow(event: PageTransitionEvent): void {
        if (event.persisted) {
            guardedUrl = '';
            guardCurrentUrl();
            postPageState();
        }
    }

    // Unlike a wrapper around `pushState`, this event also fires for a reference that the site took before us.
    navigation.addEventListener('currententrychange', isolateCallback(guardCurrentUrl));
    addEventListener('pageshow', handlePageShow);
    addEventListener('click', clearRedirects, true);
    addEventListener('click', event => guardLinkClick(event, policy), true);
    addCommandListener('leaveBlockedContent', leaveBlockedContent);
    addCommandListener('closeViewer', policy.returnToChat);
    guardCurrentUrl();
}
