import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useSession } from '../api/SessionContext';
import { hasNewerMessages, useThread } from '../api/supportQueries';
import { SessionGate } from '../components/account/SessionGate';
import { useCloseScreen } from '../components/account/useCloseScreen';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { MessageList } from '../components/support/MessageList';
import { ReplyForm } from '../components/support/ReplyForm';
import { Typography } from '../components/Typography';
import type { StackScreenProps } from '../constants/routes';

function MemberThread({ threadId }: { threadId: string }): ReactElement {
    const { t } = useTranslation();
    const scrollViewRef = useRef<ScrollView>(null);
    const { query, summary } = useThread(threadId);
    const thread = query.result.data;
    const isIncomplete = summary && thread && hasNewerMessages(summary, thread);

    return (
        <ScreenLayout
            title={t('support.threadTitle')}
            subtitle={summary && t(`support.statusDescriptions.${summary.status}`)}
            onRefresh={query.result.refetch}
            scrollViewRef={scrollViewRef}
        >
            <Typography role="heading" variant="heading">
                {summary?.subject}
            </Typography>
            <ApiPlaceholder query={query} />
            {thread && (
                <>
                    <MessageList messages={thread.messages} scrollViewRef={scrollViewRef} />
                    <OfflineNote
                        query={query}
                        consequence={t(isIncomplete ? 'support.incomplete' : 'support.readOnly')}
                    />
                    <ReplyForm threadId={threadId} isReadOnly={query.isReadOnly} />
                </>
            )}
        </ScreenLayout>
    );
}

function ThreadContent({ route }: StackScreenProps<'SupportThread'>): ReactElement | null {
    const { isSignedIn } = useSession();
    useCloseScreen(!isSignedIn);
    return isSignedIn ? <MemberThread threadId={route.params.threadId} /> : null;
}

export function SupportThreadScreen(screenProps: StackScreenProps<'SupportThread'>): ReactElement {
    const { t } = useTranslation();
    return (
        <SessionGate title={t('support.threadTitle')}>
            <ThreadContent {...screenProps} />
        </SessionGate>
    );
}
