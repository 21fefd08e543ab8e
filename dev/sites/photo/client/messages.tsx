import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import { Icon } from '../../shared/Icon';
import { Link, navigateTo } from '../../shared/router';
import { CHATS, type Chat, type Message } from '../chats';
import type { Media } from '../content';
import { Avatar, TitleBar, UserRow } from './parts';
import { ReelOverlay } from './reels';

export function InboxPage(): ReactElement {
    return (
        <div role="navigation">
            <header className="row top-bar">
                <Link href="/">
                    <Icon name="back" label="Back" />
                </Link>
                <h2>Messages</h2>
            </header>
            <div data-pagelet="IGDInboxThreadListScrollableAreaPagelet">
                {CHATS.map(chat => (
                    <div key={chat.id} role="button" onClick={() => navigateTo(`/direct/t/${chat.id}/`)}>
                        <UserRow user={chat.user} detail={chat.preview} />
                    </div>
                ))}
            </div>
        </div>
    );
}

interface MessageBubbleProps {
    message: Message;
    onOpenOverlay: (media: Media) => void;
}

function MessageBubble({ message, onOpenOverlay }: MessageBubbleProps): ReactElement {
    if (message.type === 'text') {
        return (
            <div className={message.isOwn ? 'bubble own' : 'bubble'}>
                <p>{message.text}</p>
            </div>
        );
    }
    if (message.type === 'link') {
        return (
            <a className="bubble link-preview" href={message.href} target="_blank" rel="noreferrer">
                {message.pictureUrl && <img src={message.pictureUrl} alt="" />}
                <p>
                    <b>{message.text}</b>
                    <br />
                    <span className="muted">{message.host}</span>
                </p>
            </a>
        );
    }
    const { media, opensAs } = message;
    return (
        <div
            role="button"
            className="bubble shared-reel"
            onClick={() => (opensAs === 'overlay' ? onOpenOverlay(media) : navigateTo(`/reel/${media.code}/`))}
        >
            <img src={media.display_uri} alt={media.caption.text} />
            <b>{media.user.username}</b>
            <Icon name="clip" label="Clip" />
        </div>
    );
}

export function ChatPage({ chat }: { chat: Chat }): ReactElement {
    const [messages, setMessages] = useState(chat.messages);
    const [overlayMedia, setOverlayMedia] = useState<Media | null>(null);
    const composerRef = useRef<HTMLDivElement>(null);

    function sendMessage(): void {
        const text = composerRef.current?.textContent.trim();
        if (text) {
            setMessages([...messages, { type: 'text', text, isOwn: true }]);
            composerRef.current?.replaceChildren();
        }
    }

    function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === 'Enter') {
            event.preventDefault();
            sendMessage();
        }
    }

    return (
        <>
            <div className="chat">
                <TitleBar title={chat.user.full_name}>
                    <Link href={`/${chat.user.username}/`}>
                        <Avatar user={chat.user} />
                    </Link>
                </TitleBar>
                <div className="chat-scroller">
                    <div className="stack">
                        {messages.map((message, index) => (
                            <MessageBubble key={index} message={message} onOpenOverlay={setOverlayMedia} />
                        ))}
                    </div>
                </div>
                <div className="row composer">
                    <div
                        ref={composerRef}
                        role="textbox"
                        aria-label="Message"
                        className="grow"
                        contentEditable
                        onKeyDown={handleKeyDown}
                    />
                    <button onClick={sendMessage}>Send</button>
                </div>
            </div>
            {overlayMedia && <ReelOverlay media={overlayMedia} onClose={() => setOverlayMedia(null)} />}
        </>
    );
}
