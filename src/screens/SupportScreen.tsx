import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/SessionContext';
import { useThreads } from '../api/supportQueries';
import { SessionGate } from '../components/account/SessionGate';
import { ActionButton } from '../components/ActionButton';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { ScreenLayout } from '../components/ScreenLayout';
import { Section } from '../components/Section';
import { StatePanel } from '../components/StatePanel';
import { NewThreadForm } from '../components/support/NewThreadForm';
import { ThreadList } from '../components/support/ThreadList';
import type { StackScreenProps } from '../constants/routes';

function MemberSupport(): ReactElement {
    const { t } = useTranslation();
    const query = useThreads();
    const threads = query.result.data?.threads;

    return (
        <ScreenLayout title={t('support.title')} subtitle={t('support.subtitle')} onRefresh={query.result.refetch}>
            <OfflineNote query={query} consequence={t('support.readOnly')} />
            <NewThreadForm isReadOnly={query.isReadOnly} />
            <Section title={t('support.threads')}>
                <ApiPlaceholder query={query} />
                {threads && <ThreadList threads={threads} />}
            </Section>
        </ScreenLayout>
    );
}

function SupportContent({ navigation }: StackScreenProps<'Support'>): ReactElement {
    const { t } = useTranslation();
    const { isSignedIn } = useSession();

    if (isSignedIn) {
        return <MemberSupport />;
    }
    return (
        <ScreenLayout title={t('support.title')} subtitle={t('support.subtitle')}>
            <StatePanel
                icon={LifeBuoyIcon}
                title={t('support.signedOut.title')}
                description={t('support.signedOut.description')}
            >
                <ActionButton
                    label={t('account.signIn')}
                    onPress={() => navigation.navigate('Account', { isSignInRequest: true })}
                />
            </StatePanel>
        </ScreenLayout>
    );
}

export function SupportScreen(screenProps: StackScreenProps<'Support'>): ReactElement {
    const { t } = useTranslation();
    return (
        <SessionGate title={t('support.title')} subtitle={t('support.subtitle')}>
            <SupportContent {...screenProps} />
        </SessionGate>
    );
}
