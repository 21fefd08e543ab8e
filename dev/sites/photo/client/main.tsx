import { useEffect, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import '../../shared/base.css';
import { getRequiredElement } from '../../shared/dom';
import { Link, useLocation } from '../../shared/router';
import { CHATS } from '../chats';
import { findMedia, findUser, FOLLOWED_USERS, USERS } from '../content';
import { ExplorePage } from './ExplorePage';
import { HomePage } from './HomePage';
import { isLoggedOut, LOGIN_PATH, LoginPage } from './login';
import { ChatPage, InboxPage } from './messages';
import { TitleBar, UserRow } from './parts';
import { Post } from './Post';
import { ProfilePage } from './ProfilePage';
import { ReelsPage } from './reels';
import { StoryViewer } from './stories';
import './styles.css';
import { TabBar } from './TabBar';

function NotFoundPage(): ReactElement {
    return (
        <main role="main" className="stack centered">
            <h2>This page isn't available</h2>
            <Link href="/" className="button">
                Go to Home
            </Link>
        </main>
    );
}

function NotificationsPage(): ReactElement {
    return (
        <main role="main">
            <TitleBar title="Notifications" />
            {FOLLOWED_USERS.map(user => (
                <Link key={user.pk} href={`/${user.username}/`}>
                    <UserRow user={user} detail="Liked your photo" />
                </Link>
            ))}
        </main>
    );
}

function PostPage({ code }: { code: string | undefined }): ReactElement {
    const media = findMedia(code);
    return media ? (
        <main role="main">
            <TitleBar title="Post" />
            <Post media={media} />
        </main>
    ) : (
        <NotFoundPage />
    );
}

function renderPage(segments: string[], variant: string | null): ReactElement {
    const [first, second, third] = segments;
    switch (first) {
        // The feed stays mounted under a story.
        case undefined:
        case 'stories':
            return <HomePage key={variant} variant={variant} />;
        case 'accounts':
            return <LoginPage />;
        case 'ads':
            return <ProfilePage user={USERS.advertiser} isReelsTab={false} />;
        case 'direct': {
            const chat = CHATS.find(({ id }) => id === third);
            return chat ? <ChatPage key={chat.id} chat={chat} /> : <InboxPage />;
        }
        case 'explore':
            return <ExplorePage isSearchRoute={second === 'search'} />;
        case 'notifications':
            return <NotificationsPage />;
        case 'p':
            return <PostPage code={second} />;
        case 'reel':
        case 'reels':
            return <ReelsPage code={second} />;
        default: {
            const user = findUser(first);
            if (!user) {
                return <NotFoundPage />;
            }
            return third ? (
                renderPage(segments.slice(1), variant)
            ) : (
                <ProfilePage user={user} isReelsTab={second === 'reels'} />
            );
        }
    }
}

function PhotoSite(): ReactElement {
    const { pathname, searchParams } = useLocation();
    const segments = pathname.split('/').filter(Boolean);
    const storyUser = segments[0] === 'stories' ? findUser(segments[1]) : undefined;
    const hasTabBar = segments[0] !== 'direct' && segments[0] !== 'accounts';
    const pagePath = storyUser ? '/' : pathname;

    useEffect(() => {
        scrollTo(0, 0);
    }, [pagePath]);

    return (
        <>
            <section>{renderPage(segments, searchParams.get('variant'))}</section>
            {hasTabBar && <TabBar pathname={pathname} />}
            {storyUser && <StoryViewer user={storyUser} />}
        </>
    );
}

if (isLoggedOut() && location.pathname !== LOGIN_PATH) {
    location.replace(LOGIN_PATH);
} else {
    createRoot(getRequiredElement('mount_0_0')).render(<PhotoSite />);
}
