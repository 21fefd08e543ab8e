import { useState, type ReactElement } from 'react';
import { Link, navigateTo } from '../../shared/router';
import { FOLLOWED_USERS, SUGGESTED_POSTS, SUGGESTED_REELS, USERS, type User } from '../content';
import { MediaGrid } from './MediaGrid';
import { UserRow } from './parts';

function searchUsers(query: string): User[] {
    return Object.values(USERS).filter(user => `${user.username} ${user.full_name}`.toLowerCase().includes(query));
}

function SearchResults({ query }: { query: string }): ReactElement {
    const users = query ? searchUsers(query) : FOLLOWED_USERS.slice(0, 3);
    return (
        <div>
            <h3 className="row">{query ? 'Accounts' : 'Recent'}</h3>
            {users.map(user => (
                <Link key={user.pk} href={`/${user.username}/`}>
                    <UserRow user={user} detail={user.username} />
                </Link>
            ))}
            {users.length === 0 && <p className="row muted">No results found.</p>}
        </div>
    );
}

/** The search route keeps the grid below its results, as the real site can. */
export function ExplorePage({ isSearchRoute }: { isSearchRoute: boolean }): ReactElement {
    const [query, setQuery] = useState('');
    return (
        <main role="main">
            <nav className="row">
                <input
                    type="search"
                    aria-label="Search input"
                    placeholder="Search"
                    value={query}
                    onChange={event => setQuery(event.target.value)}
                    onFocus={isSearchRoute ? undefined : () => navigateTo('/explore/search/')}
                />
            </nav>
            {isSearchRoute && <SearchResults query={query.trim().toLowerCase()} />}
            {!query && <MediaGrid items={[...SUGGESTED_POSTS, ...SUGGESTED_REELS]} page="explore" />}
        </main>
    );
}
