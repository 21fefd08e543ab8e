import { useIsFocused } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../api/errorMessage';
import { useRoadmap, useVoting, type RoadmapItem } from '../api/roadmap';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { RoadmapItemPanel } from '../components/roadmap/RoadmapItemPanel';
import { ScreenLayout } from '../components/ScreenLayout';
import { StatePanel } from '../components/StatePanel';
import { useSession } from '../api/SessionContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import type { StackScreenProps } from '../constants/routes';
import { playHapticTick } from '../utils/haptics';

export function RoadmapScreen({ navigation }: StackScreenProps<'Roadmap'>): ReactElement {
    const { t } = useTranslation();
    const { isSignedIn } = useSession();
    const showSnackbar = useShowSnackbar();
    const isFocused = useIsFocused();
    const query = useRoadmap();
    const items = query.result.data?.items;
    const hasItems = items !== undefined;
    const itemIdAwaitingSignIn = useRef<string>(null);
    const { sendVote, applyPendingVote } = useVoting(error =>
        showSnackbar(t('roadmap.voteFailed', { reason: getErrorMessage(error, t) })),
    );

    function toggleVote(item: RoadmapItem): void {
        playHapticTick();
        if (isSignedIn) {
            sendVote({ itemId: item.id, hasVoted: !item.hasVoted });
        } else {
            itemIdAwaitingSignIn.current = item.id;
            navigation.navigate('Account', { isSignInRequest: true });
        }
    }

    // On the return from Account, the vote is dropped, or sent once the member's roadmap has loaded.
    const addVote = useEffectEvent((itemId: string) => sendVote({ itemId, hasVoted: true }));
    useEffect(() => {
        const itemId = itemIdAwaitingSignIn.current;
        if (itemId !== null && isFocused && hasItems) {
            itemIdAwaitingSignIn.current = null;
            if (isSignedIn) {
                addVote(itemId);
            }
        }
    }, [isFocused, isSignedIn, hasItems]);

    return (
        <ScreenLayout title={t('roadmap.title')} subtitle={t('roadmap.subtitle')} onRefresh={query.result.refetch}>
            <OfflineNote query={query} consequence={t('roadmap.readOnly')} />
            <ApiPlaceholder query={query} />
            {items?.length === 0 && (
                <StatePanel
                    icon={MapIcon}
                    title={t('roadmap.empty.title')}
                    description={t('roadmap.empty.description')}
                />
            )}
            {items?.map(item => (
                <RoadmapItemPanel
                    key={item.id}
                    item={applyPendingVote(item)}
                    isReadOnly={query.isReadOnly}
                    onToggleVote={() => toggleVote(item)}
                />
            ))}
        </ScreenLayout>
    );
}
