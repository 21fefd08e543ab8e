import { useNavigation } from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBlockingPaused, useProtectionState } from '../../hooks/blocking/useProtectionState';
import { useBlockingStatus } from '../../hooks/useBlockingStatus';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';
import { BlockingPausedBanner } from './BlockingPausedBanner';

/** Says what keeps the rules from holding, or that their status is unknown. Renders nothing otherwise. */
export function ProtectionBanner(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const isPaused = useIsBlockingPaused();
    const protectionState = useProtectionState();
    const statusQuery = useBlockingStatus();

    return (
        <>
            {isPaused && <BlockingPausedBanner />}
            {protectionState === 'partial' && (
                <NoticeBanner
                    icon={TriangleAlertIcon}
                    tone="warning"
                    message={t('blocking.partialMessage')}
                    trailing={
                        <ActionButton
                            label={t('blocking.fix')}
                            emphasis="text"
                            onPress={() => navigate('Permissions')}
                        />
                    }
                />
            )}
            {statusQuery.isError && (
                <NoticeBanner
                    icon={TriangleAlertIcon}
                    tone="warning"
                    message={t('blocking.statusFailed')}
                    trailing={<ActionButton label={t('common.retry')} emphasis="text" onPress={statusQuery.refetch} />}
                />
            )}
        </>
    );
}
