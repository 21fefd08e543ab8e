import { useNavigation } from '@react-navigation/native';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProtectionState } from '../../hooks/blocking/useProtectionState';
import type { ProtectionState } from '../../storage/selectors';
import type { Tone } from '../../theme/palette';
import { LinkRow } from '../LinkRow';

const PROTECTION_TONES: Record<ProtectionState, Tone> = {
    unused: 'neutral',
    running: 'accent',
    partial: 'warning',
    stopped: 'warning',
    disabled: 'warning',
};

export function BlockingSettingsRow(): ReactElement {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const protectionState = useProtectionState();
    return (
        <LinkRow
            icon={TimerIcon}
            tone={PROTECTION_TONES[protectionState]}
            title={t('blocking.title')}
            description={t(`blocking.status.${protectionState}`)}
            onPress={() => navigate('Blocking')}
        />
    );
}
