import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoadmap, useVoting, type RoadmapItem } from '../api/roadmap';
import { useSession } from '../api/SessionContext';
import { SessionGate } from '../components/account/SessionGate';
import { ApiPlaceholder, OfflineNote } from '../components/ApiQueryStatus';
import { RoadmapList } from '../components/roadmap/RoadmapList';
import { ScreenLayout } from '../components/ScreenLayout';
import { playHapticTick } from '../utils/haptics';

function RoadmapContent(): ReactElement {
    const { t } = useTranslation();
    const { isSignedIn } = useSession();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const query = useRoadmap();
    const items = query.result.data?.items;
    const { submitVote, applyPendingVote } = useVoting();
    const itemIdAwaitingSignIn = useRef<string>(null);

    function toggleVote(item: RoadmapItem): void {
        playHapticTick();
        if (isSignedIn) {
            submitVote({ itemId: item.id, hasVoted: !item.hasVoted });
        } else {
            itemIdAwaitingSignIn.current = item.id;
            navigation.navigate('Account', { isSignInRequest: true });
        }
    }

    // The vote that led to Account is sent at sign-in, and dropped on a return without one.
    const submitAwaitingVote = useEffectEvent(() => {
        if (isSignedIn && itemIdAwaitingSignIn.current !== null) {
            submitVote({ itemId: itemIdAwaitingSignIn.current, hasVoted: true });
        }
        itemIdAwaitingSignIn.current = null;
    });
    useEffect(() => {
        if (isSignedIn || isFocused) {
            submitAwaitingVote();
        }
    }, [isSignedIn, isFocused]);

    return (
        <ScreenLayout title={t('roadmap.title')} subtitle={t('roadmap.subtitle')} isScrollable={items === undefined}>
            <OfflineNote query={query} consequence={t('roadmap.readOnly')} />
            <ApiPlaceholder query={query} />
            {items && (
                <RoadmapList
                    items={items.map(applyPendingVote)}
                    isReadOnly={query.isReadOnly}
                    onToggleVote={toggleVote}
                    onRefresh={query.result.refetch}
                />
            )}
        </ScreenLayout>
    );
}

export function RoadmapScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <SessionGate title={t('roadmap.title')} subtitle={t('roadmap.subtitle')}>
            <RoadmapContent />
        </SessionGate>
    );
}
