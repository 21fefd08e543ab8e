import type { ReactElement } from 'react';
import { getCyclicItem } from '../../shared/arrays';
import { IconButton } from '../../shared/buttons';
import { Icon } from '../../shared/Icon';
import { navigateTo } from '../../shared/router';
import { SHORTS } from '../content';
import { SEARCH_HASH, SearchBox } from './search';

const PIVOT_ITEMS = [
    { className: 'pivot-w2w', icon: 'home', title: 'Home', url: '/' },
    { className: 'pivot-shorts', icon: 'clip', title: 'Shorts', url: `/shorts/${getCyclicItem(SHORTS, 1).videoId}` },
    { className: 'pivot-subs', icon: 'library', title: 'Subscriptions', url: '/feed/subscriptions' },
    { className: 'pivot-you', icon: 'user', title: 'You', url: '/feed/you' },
] as const;

export function TopBar({ url }: { url: URL }): ReactElement {
    return (
        <ytm-mobile-topbar-renderer>
            <header className="row mobile-topbar-header">
                <button role="link" onClick={() => navigateTo('/')}>
                    <h1>Videos</h1>
                </button>
                <span className="grow muted">{url.searchParams.get('search_query')}</span>
                <div className="mobile-topbar-header-sign-in-button">
                    <a className="button" href={`vnd.youtube://m.youtube.com${url.pathname}`}>
                        Open App
                    </a>
                </div>
                <div className="topbar-button-search-button">
                    <IconButton icon="search" label="Search" onClick={() => navigateTo(SEARCH_HASH)} />
                </div>
            </header>
            {url.hash === SEARCH_HASH && <SearchBox />}
        </ytm-mobile-topbar-renderer>
    );
}

/** Its tabs are not anchors, as on the real site. */
export function PivotBar({ pathname }: { pathname: string }): ReactElement {
    return (
        <ytm-pivot-bar-renderer role="tablist">
            {PIVOT_ITEMS.map(({ className, icon, title, url }) => (
                <ytm-pivot-bar-item-renderer key={url}>
                    <div
                        role="tab"
                        className={`pivot-bar-item-tab ${className}`}
                        aria-selected={pathname === url}
                        onClick={() => navigateTo(url)}
                    >
                        <Icon name={icon} />
                        {title}
                    </div>
                </ytm-pivot-bar-item-renderer>
            ))}
        </ytm-pivot-bar-renderer>
    );
}
