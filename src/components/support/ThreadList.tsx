import { useNavigation } from '@react-navigation/native';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiSchemas } from '../../api/client';
import type { Tone } from '../../theme/palette';
import { useDateFormat } from '../../hooks/useDateFormat';
import { ActionButton } from '../ActionButton';
import { InfoRow } from '../InfoRow';
import { LinkRow } from '../LinkRow';
import { RowGroup } from '../RowGroup';
import { StatusBadge } from '../StatusBadge';

interface ThreadListProps {
    threads: ApiSchemas['SupportThread'][];
}

const STATUS_TONES: Record<ApiSchemas['SupportStatus'], Tone> = {
    open: 'accent',
    answered: 'success',
    closed: 'neutral',
};

const PAGE_SIZE = 20;

export function ThreadList({ threads }: ThreadListProps): ReactElement {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormat();
    const navigation = useNavigation();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

    return (
        <RowGroup>
            {threads.length === 0 && (
                <InfoRow
                    icon={MessagesSquareIcon}
                    title={t('support.empty.title')}
                    description={t('support.empty.description')}
                />
            )}
            {threads.slice(0, visibleCount).map(({ id, subject, status, lastMessageAt }) => (
                <LinkRow
                    key={id}
                    title={subject}
                    badge={<StatusBadge label={t(`support.statuses.${status}`)} tone={STATUS_TONES[status]} />}
                    accessibilityHint={t(`support.statusDescriptions.${status}`)}
                    description={formatDateTime(lastMessageAt)}
                    onPress={() => navigation.navigate('SupportThread', { threadId: id })}
                />
            ))}
            {threads.length > visibleCount && (
                <ActionButton
                    label={t('support.showEarlierThreads')}
                    emphasis="text"
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </RowGroup>
    );
}
