import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { LoadingIndicator } from './LoadingIndicator';
import { StatePanel } from './StatePanel';

interface QueryPlaceholderProps {
    query: UseQueryResult;
    errorDescription: string;
}

/** The loading or error state of a query that has no data to show. */
export function QueryPlaceholder({ query, errorDescription }: QueryPlaceholderProps): ReactElement {
    const { t } = useTranslation();
    if (!query.isError) {
        return <LoadingIndicator />;
    }
    return (
        <StatePanel
            icon={TriangleAlertIcon}
            tone="warning"
            title={t('common.loadFailed')}
            description={errorDescription}
        >
            <ActionButton label={t('common.retry')} onPress={query.refetch} />
        </StatePanel>
    );
}
