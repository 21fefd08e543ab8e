import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { ApiSchemas } from '../../api/client';
import { ActionButton } from '../ActionButton';
import { MessagePanel } from './MessagePanel';

interface MessageListProps {
    /** Oldest first. */
    messages: ApiSchemas['SupportMessage'][];
    /** The parent of this list. */
    scrollViewRef: RefObject<ScrollView | null>;
}

const PAGE_SIZE = 20;

/** Renders the newest `PAGE_SIZE` messages, and scrolls to the start of each message that becomes the newest. */
export function MessageList({ messages, scrollViewRef }: MessageListProps): ReactElement {
    const { t } = useTranslation();
    const [firstIndex, setFirstIndex] = useState(Math.max(messages.length - PAGE_SIZE, 0));
    const lastScrollTargetId = useRef<string>(null);

    function handleMessageLayout(messageId: string, y: number): void {
        if (messageId === messages.at(-1)?.id && messageId !== lastScrollTargetId.current) {
            lastScrollTargetId.current = messageId;
            // A layout event can arrive before the native scroll view has its new content height.
            requestAnimationFrame(() => scrollViewRef.current?.scrollTo({ y, animated: false }));
        }
    }

    return (
        <>
            {firstIndex > 0 && (
                <ActionButton
                    label={t('support.showEarlierMessages')}
                    emphasis="text"
                    onPress={() => setFirstIndex(Math.max(firstIndex - PAGE_SIZE, 0))}
                />
            )}
            {messages.slice(firstIndex).map(message => (
                <MessagePanel
                    key={message.id}
                    message={message}
                    onLayout={event => handleMessageLayout(message.id, event.nativeEvent.layout.y)}
                />
            ))}
        </>
    );
}
