import { useEffect, useEffectEvent, useState } from 'react';
import type { TabRequest, TabScreenProps } from '../../constants/routes';
import { START_PAGE_PATHS, type StartPage } from '../../constants/startPages';
import { useDependencies } from '../../context/DependenciesContext';
import type { Service } from '../../filters/settings';
import { useAppSelector } from '../../storage/hooks';
import type { PageLink } from './browserState';
import { canInterruptPage } from './pageStatus';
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

    function shouldLoad(request: TabRequest): boolean {
        const { state } = browser;
        const isOnOtherPage = state.url !== getLink(request).url;
        switch (request.type) {
            case 'link':
                return true;
            case 'shortcut':
                return isOnOtherPage && !state.page?.hasDraft;
            case 'handoff':
                return isOnOtherPage && canInterruptPage(state);
        }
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
