import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThread } from '../api/support';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { MessagePanel } from '../components/support/MessagePanel';
import { ReplyForm } from '../components/support/ReplyForm';
import { Typography } from '../components/Typography';
import type { StackScreenProps } from '../constants/routes';

export function SupportThreadScreen({ route }: StackScreenProps<'SupportThread'>): ReactElement {
    const { t } = useTranslation();
    const query = useThread(route.params.threadId);
    const thread = query.result.data;

    return (
        <ScreenLayout
            title={t('support.threadTitle')}
            subtitle={thread && t(`support.statusDescriptions.${thread.status}`)}
            onRefresh={query.result.refetch}
        >
            <ApiPlaceholder query={query} />
            {thread && (
                <>
                    <Typography role="heading" variant="heading">
                        {thread.subject}
                    </Typography>
                    {thread.messages.map(message => (
                        <MessagePanel key={message.id} message={message} />
                    ))}
                    <OfflineNote query={query} consequence={t('support.readOnly')} />
                    <ReplyForm threadId={thread.id} isReadOnly={query.isReadOnly} />
                </>
            )}
        </ScreenLayout>
    );
}
