import { useIsFocused, useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonotonicTime } from '../../hooks/useMonotonicTime';
import { useAppSelector } from '../../storage/hooks';
import { getLockPhase } from '../../storage/lock/settingsLock';
import { LinkRow } from '../LinkRow';

export function LockSettingsRow(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const lock = useAppSelector(state => state.settingsLock);
    const now = useMonotonicTime(useIsFocused() && lock.isEnabled);

    return (
        <LinkRow
            icon={LockIcon}
            tone={lock.isEnabled ? 'accent' : 'neutral'}
            title={t('lock.title')}
            description={t(`lock.phases.${getLockPhase(lock, now).type}`)}
            onPress={() => navigation.navigate('SettingsLock')}
        />
    );
}
