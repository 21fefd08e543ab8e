import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../api/account';
import { useSession } from '../api/SessionContext';
import { DeleteAccountRow } from '../components/account/DeleteAccountRow';
import { NameForm } from '../components/account/NameForm';
import { ProfileGroup } from '../components/account/ProfileGroup';
import { SessionGate } from '../components/account/SessionGate';
import { SignInFlow } from '../components/account/SignInFlow';
import { SignOutRow } from '../components/account/SignOutRow';
import { useCloseScreen } from '../components/account/useCloseScreen';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import type { StackScreenProps } from '../constants/routes';

function MemberAccount(): ReactElement {
    const { t } = useTranslation();
    const query = useProfile();
    const profile = query.result.data;

    return (
        <>
            <OfflineNote query={query} consequence={t('account.readOnly')} />
            <ApiPlaceholder query={query} />
            {profile && <ProfileGroup profile={profile} isReadOnly={query.isReadOnly} />}
            {profile && <NameForm key={profile.name} name={profile.name} isReadOnly={query.isReadOnly} />}
            <RowGroup>
                <SignOutRow />
                <DeleteAccountRow isOnline={query.isOnline} />
            </RowGroup>
        </>
    );
}

function AccountContent({ route }: StackScreenProps<'Account'>): ReactElement {
    const { t } = useTranslation();
    const { isSignedIn } = useSession();
    useCloseScreen(isSignedIn && route.params?.isSignInRequest === true);

    return (
        <ScreenLayout title={t('account.title')} subtitle={t('account.subtitle')}>
            {isSignedIn ? <MemberAccount /> : <SignInFlow />}
        </ScreenLayout>
    );
}

export function AccountScreen(screenProps: StackScreenProps<'Account'>): ReactElement {
    const { t } = useTranslation();
    return (
        <SessionGate title={t('account.title')} subtitle={t('account.subtitle')}>
            <AccountContent {...screenProps} />
        </SessionGate>
    );
}
