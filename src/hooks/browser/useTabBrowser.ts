import { useEffect, useEffectEvent, useState } from 'react';
import type { TabRequest, TabScreenProps } from '../../constants/routes';
import { START_PAGE_PATHS, type StartPage } from '../../constants/startPages';
import { useDependencies } from '../../context/DependenciesContext';
import type { Service } from '../../filters/settings';
import { useAppSelector } from '../../storage/hooks';
import { useIsOnline } from '../useIsOnline';
import type { PageLink } from './browserState';
import { useBrowser, type Browser } from './useBrowser';
import { usePageSwitches } from './usePageSwitches';

interface TabBrowser {
    browser: Browser;
    startUrl: string;
    /** The latest handoff, shortcut or link that was sent to this tab. */
    lastRequest: TabRequest | undefined;
}

const MESSAGES_ONLY_START_PAGES: Record<Service, StartPage> = { photo: 'messages', video: 'subscriptions' };

/** The browser of a tab. It opens at the start page, and follows the requests in the tab's route parameters. */
export function useTabBrowser(service: Service, { route, navigation }: TabScreenProps<'Photo' | 'Video'>): TabBrowser {
    const origin = useDependencies().serviceOrigins[service];
    const isOnline = useIsOnline();
    const storedStartPage = useAppSelector(state => state.startPages[service]);
    const { messagesOnly } = usePageSwitches(service);
    const startUrl = origin + START_PAGE_PATHS[messagesOnly ? MESSAGES_ONLY_START_PAGES[service] : storedStartPage];

    function getLink(request: TabRequest | undefined): PageLink {
        if (request?.type === 'link') {
            return request;
        }
        return { url: request?.type === 'shortcut' ? origin + START_PAGE_PATHS[request.startPage] : startUrl };
    }

    const pendingRequest = route.params?.request;
    const [initialRequest] = useState(pendingRequest);
    const [lastRequest, setLastRequest] = useState(pendingRequest);
    const browser = useBrowser(service, getLink(initialRequest));
    if (pendingRequest && pendingRequest !== lastRequest) {
        setLastRequest(pendingRequest);
    }

    /** A link waits until it can load. A start page loads now or never, because later it would interrupt the user. */
    function shouldLoad(request: TabRequest): boolean {
        const { url, page, isInterruptible } = browser.state;
        const canLoadStartPage = isOnline && !page?.hasDraft && url !== getLink(request).url;
        return request.type === 'link' || (canLoadStartPage && (request.type === 'shortcut' || isInterruptible));
    }

    const handleRequest = useEffectEvent((request: TabRequest) => {
        if (request !== initialRequest && shouldLoad(request)) {
            browser.requestLoad({ ...getLink(request), type: 'link' });
        }
        navigation.setParams({ request: undefined });
    });

    useEffect(() => {
        if (pendingRequest) {
            handleRequest(pendingRequest);
        }
    }, [pendingRequest]);

    return { browser, startUrl, lastRequest };
}
