import { useNavigation } from '@react-navigation/native';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiSchemas } from '../../api/client';
import type { Tone } from '../../theme/palette';
import { useDateFormat } from '../../hooks/useDateFormat';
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

export function ThreadList({ threads }: ThreadListProps): ReactElement {
    const { t } = useTranslation();
    const { formatDateTime } = useDateFormat();
    const navigation = useNavigation();

    return (
        <RowGroup>
            {threads.length === 0 && (
                <InfoRow
                    icon={MessagesSquareIcon}
                    title={t('support.empty.title')}
                    description={t('support.empty.description')}
                />
            )}
            {threads.map(({ id, subject, status, lastMessageAt }) => (
                <LinkRow
                    key={id}
                    title={subject}
                    badge={<StatusBadge label={t(`support.statuses.${status}`)} tone={STATUS_TONES[status]} />}
                    accessibilityHint={t(`support.statusDescriptions.${status}`)}
                    description={formatDateTime(lastMessageAt)}
                    onPress={() => navigation.navigate('SupportThread', { threadId: id })}
                />
            ))}
        </RowGroup>
    );
}
