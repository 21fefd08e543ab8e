import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAvatar, useUploadAvatar, type Profile } from '../../api/account';
import { getErrorMessage, SessionEndedError } from '../../api/errors';
import { MUTATION_RESULT_TOPIC } from '../../api/useApiMutation';
import { useDependencies } from '../../context/DependenciesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { ActionButton } from '../ActionButton';
import { InfoRow } from '../InfoRow';
import { RowGroup } from '../RowGroup';
import { ProfileAvatar } from './ProfileAvatar';

interface ProfileGroupProps {
    profile: Profile;
    isReadOnly: boolean;
}

/** The picker scales a photo down to this, which keeps the upload far below the server's limit. */
const MAX_PICTURE_SIZE = 768;

export function ProfileGroup({ profile, isReadOnly }: ProfileGroupProps): ReactElement {
    const { t } = useTranslation();
    const { imagePicker } = useDependencies();
    const showSnackbar = useShowSnackbar();
    const uploadAvatar = useUploadAvatar();
    const deleteAvatar = useDeleteAvatar();

    function showError(error: unknown): void {
        if (!(error instanceof SessionEndedError)) {
            showSnackbar(getErrorMessage(error, t, t('account.picture.unconfirmed')), MUTATION_RESULT_TOPIC);
        }
    }

    async function choosePicture(): Promise<void> {
        const { assets, errorCode } = await imagePicker.launchImageLibrary({
            mediaType: 'photo',
            maxWidth: MAX_PICTURE_SIZE,
            maxHeight: MAX_PICTURE_SIZE,
            quality: 0.9,
        });
        const fileUri = assets?.[0]?.uri;
        if (errorCode) {
            showSnackbar(t('account.picture.pickFailed'), MUTATION_RESULT_TOPIC);
        } else if (fileUri) {
            await uploadAvatar.mutateAsync(fileUri).catch(showError);
        }
    }

    return (
        <RowGroup>
            <InfoRow
                leading={<ProfileAvatar avatarUrl={profile.avatarUrl} />}
                title={profile.name}
                description={profile.email}
            />
            <ActionButton
                label={t('account.picture.choose')}
                emphasis="text"
                disabled={isReadOnly}
                onPress={choosePicture}
            />
            {profile.avatarUrl !== null && (
                <ActionButton
                    label={t('account.picture.remove')}
                    emphasis="text"
                    disabled={isReadOnly}
                    onPress={() => deleteAvatar.mutateAsync().catch(showError)}
                />
            )}
        </RowGroup>
    );
}
