import { useEffect, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import '../../shared/base.css';
import { getRequiredElement } from '../../shared/dom';
import { useLocation } from '../../shared/router';
import { PivotBar, TopBar } from './bars';
import { BrowsePage } from './BrowsePage';
import { SearchPage } from './search';
import { ShortsPage } from './ShortsPage';
import './styles.css';
import { parseInitialData } from './usePageData';
import { WatchPage } from './WatchPage';

function renderPage(pathname: string): ReactElement {
    switch (pathname) {
        case '/watch':
            return <WatchPage />;
        case '/results':
            return <SearchPage />;
        default:
            return <BrowsePage pathname={pathname} />;
    }
}

function VideoSite(): ReactElement {
    const url = useLocation();
    const pageUrl = url.pathname + url.search;

    useEffect(() => {
        scrollTo(0, 0);
    }, [pageUrl]);

    if (url.pathname.startsWith('/shorts')) {
        return <ShortsPage videoId={url.pathname.split('/')[2]} />;
    }
    return (
        <>
            <TopBar url={url} />
            {url.pathname !== '/watch' && <PivotBar pathname={url.pathname} />}
            <div key={pageUrl} className="page-container">
                {renderPage(url.pathname)}
            </div>
        </>
    );
}

parseInitialData();
createRoot(getRequiredElement('app')).render(<VideoSite />);
