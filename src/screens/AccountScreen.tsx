import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSignOut } from '../api/account';
import { DeleteAccountRow } from '../components/account/DeleteAccountRow';
import { NameForm } from '../components/account/NameForm';
import { ProfileGroup } from '../components/account/ProfileGroup';
import { SignInFlow } from '../components/account/SignInFlow';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { LinkRow } from '../components/LinkRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenLayout } from '../components/ScreenLayout';
import { useSession } from '../api/SessionContext';
import type { StackScreenProps } from '../constants/routes';

function MemberAccount(): ReactElement {
    const { t } = useTranslation();
    const signOut = useSignOut();
    const query = useProfile();
    const profile = query.result.data;

    return (
        <>
            <OfflineNote query={query} consequence={t('account.readOnly')} />
            <ApiPlaceholder query={query} />
            {profile && <ProfileGroup profile={profile} isReadOnly={query.isReadOnly} />}
            {profile && <NameForm key={profile.name} name={profile.name} isReadOnly={query.isReadOnly} />}
            <RowGroup>
                <LinkRow icon={LogOutIcon} title={t('account.signOut')} hasChevron={false} onPress={signOut} />
                <DeleteAccountRow />
            </RowGroup>
        </>
    );
}

export function AccountScreen({ route, navigation }: StackScreenProps<'Account'>): ReactElement {
    const { t } = useTranslation();
    const { isSignedIn } = useSession();
    const isRequestFulfilled = isSignedIn && route.params?.isSignInRequest;

    useEffect(() => {
        if (isRequestFulfilled) {
            navigation.goBack();
        }
    }, [isRequestFulfilled, navigation]);

    return (
        <ScreenLayout title={t('account.title')} subtitle={t('account.subtitle')}>
            {isSignedIn ? <MemberAccount /> : <SignInFlow />}
        </ScreenLayout>
    );
}
