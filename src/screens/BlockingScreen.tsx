import CirclePauseIcon from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { InstalledAppList } from '../components/blocking/InstalledAppList';
import { NoticeBanner } from '../components/NoticeBanner';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';
import { useAppSelector } from '../storage/hooks';
import { selectBlockingStatus } from '../storage/selectors';

export function BlockingScreen({ navigation }: StackScreenProps<'Blocking'>): ReactElement {
    const { t } = useTranslation();
    const status = useAppSelector(selectBlockingStatus);

    return (
        <ScreenLayout title={t('blocking.title')} subtitle={t('blocking.subtitle')}>
            {(status === 'disabled' || status === 'stopped') && (
                <NoticeBanner
                    icon={CirclePauseIcon}
                    tone="warning"
                    message={t(`blocking.status.${status}`)}
                    trailing={
                        <ActionButton
                            label={t('blocking.fix')}
                            emphasis="text"
                            onPress={() => navigation.navigate('Permissions')}
                        />
                    }
                />
            )}
            <InstalledAppList />
        </ScreenLayout>
    );
}
