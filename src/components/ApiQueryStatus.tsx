import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errors';
import type { ApiQuery } from '../api/useApiQuery';
import { ActionButton } from './ActionButton';
import { NoticeBanner } from './NoticeBanner';
import { QueryPlaceholder } from './QueryPlaceholder';
import { StatePanel } from './StatePanel';

interface ApiQueryStatusProps {
    query: ApiQuery<unknown>;
}

interface OfflineNoteProps extends ApiQueryStatusProps {
    /** A sentence that names what the screen cannot do now. */
    consequence: string;
}

/** Explains why a screen shows cached data read-only. */
export function OfflineNote({ query, consequence }: OfflineNoteProps): ReactElement | null {
    const { t } = useTranslation();
    if (!query.isReadOnly || query.result.data === undefined) {
        return null;
    }
    return (
        <NoticeBanner
            icon={WifiOffIcon}
            tone="warning"
            message={
                query.isOnline ? getErrorMessage(query.result.error, t, t('api.unreachableNote')) : t('api.offlineNote')
            }
            detail={consequence}
            trailing={
                query.isOnline && (
                    <ActionButton label={t('common.retry')} emphasis="text" onPress={query.result.refetch} />
                )
            }
        />
    );
}

/** The loading, error or offline state of a screen that has no cached data. */
export function ApiPlaceholder({ query }: ApiQueryStatusProps): ReactElement | null {
    const { t } = useTranslation();
    if (query.result.data !== undefined) {
        return null;
    }
    if (!query.isOnline) {
        return (
            <StatePanel
                icon={WifiOffIcon}
                tone="warning"
                title={t('api.offline.title')}
                description={t('api.offline.description')}
            />
        );
    }
    return <QueryPlaceholder query={query.result} errorDescription={getErrorMessage(query.result.error, t)} />;
}
