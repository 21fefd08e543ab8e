import { useNavigation } from '@react-navigation/native';
import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProtectionState } from '../../hooks/blocking/useProtectionState';
import { ActionButton } from '../ActionButton';
import { NoticeBanner } from '../NoticeBanner';

/** Render it while `useIsBlockingPaused` returns true. */
export function BlockingPausedBanner(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const protectionState = useProtectionState();
    return (
        <NoticeBanner
            icon={CirclePauseIcon}
            tone="warning"
            message={t('blocking.pausedMessage')}
            detail={t(`blocking.status.${protectionState}`)}
            trailing={
                <ActionButton label={t('blocking.fix')} emphasis="text" onPress={() => navigate('Permissions')} />
            }
        />
    );
}
