import type { ReactElement } from 'react';
import { BackButton } from '../../shared/buttons';
import { Icon } from '../../shared/Icon';
import { navigateTo } from '../../shared/router';
import type { SearchResponse } from '../api';
import { CHANNELS } from '../content';
import { renderItem } from './renderers';
import { usePageData } from './usePageData';

export const SEARCH_HASH = '#searching';

export function getSearchUrl(query: string): string {
    return `/results?${new URLSearchParams({ search_query: query })}`;
}

function submitSearch(query: string): void {
    navigateTo(getSearchUrl(query), 'replaceState');
}

export function SearchBox(): ReactElement {
    return (
        <yt-searchbox role="search">
            <form className="row" action={formData => submitSearch(String(formData.get('search_query')))}>
                <BackButton />
                <input
                    name="search_query"
                    aria-label="Search"
                    placeholder="Search videos"
                    autoComplete="off"
                    autoFocus
                />
            </form>
            {CHANNELS.map(({ topic }) => (
                <button key={topic} className="row" onClick={() => submitSearch(topic)}>
                    <Icon name="search" />
                    {topic}
                </button>
            ))}
        </yt-searchbox>
    );
}

export function SearchPage(): ReactElement {
    const response = usePageData<SearchResponse>('search');
    return <ytm-search>{response && renderItem(response.contents)}</ytm-search>;
}
