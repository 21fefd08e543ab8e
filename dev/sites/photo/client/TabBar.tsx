import type { ReactElement } from 'react';
import { Icon } from '../../shared/Icon';
import { Link } from '../../shared/router';
import { USERS } from '../content';
import { Avatar } from './parts';

const TABS = [
    { href: '/', icon: <Icon name="home" label="Home" /> },
    { href: '/explore/', icon: <Icon name="search" label="Explore" /> },
    { href: '/reels/', icon: <Icon name="clip" label="Reels" /> },
    { href: '/direct/inbox/', icon: <Icon name="send" label="Messages" /> },
    { href: `/${USERS.viewer.username}/`, icon: <Avatar user={USERS.viewer} /> },
];

export function TabBar({ pathname }: { pathname: string }): ReactElement {
    return (
        <div className="tab-bar">
            <div data-visualcompletion="ignore-dynamic">
                {TABS.map(({ href, icon }) => (
                    <div key={href}>
                        <span>
                            <div>
                                <Link href={href}>
                                    <div aria-selected={href === '/' ? pathname === href : pathname.startsWith(href)}>
                                        {icon}
                                    </div>
                                </Link>
                            </div>
                        </span>
                    </div>
                ))}
            </div>
        </div>
    );
}
