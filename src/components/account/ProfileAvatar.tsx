import { Image } from 'expo-image';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { removeTrailingSlash } from 'openapi-fetch';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getAuthHeaders } from '../../api/client';
import { useSession } from '../../api/SessionContext';
import { useDependencies } from '../../context/DependenciesContext';
import { RADIUS } from '../../theme/metrics';
import { IconSquare } from '../IconSquare';

interface ProfileAvatarProps {
    avatarUrl: string | null;
}

const AVATAR_SIZE = 64;

export function ProfileAvatar({ avatarUrl }: ProfileAvatarProps): ReactElement {
    const { t } = useTranslation();
    const { apiBaseUrl } = useDependencies();
    const { token } = useSession();
    const source = useMemo(
        () => avatarUrl && { uri: removeTrailingSlash(apiBaseUrl) + avatarUrl, headers: getAuthHeaders(token) },
        [apiBaseUrl, avatarUrl, token],
    );

    if (!source) {
        return <IconSquare icon={UserRoundIcon} tone="accent" size={AVATAR_SIZE} />;
    }
    return <Image source={source} accessibilityLabel={t('account.picture.label')} style={styles.avatar} />;
}

const styles = StyleSheet.create({
    avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADIUS.md },
});
