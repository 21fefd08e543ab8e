import { useMutation, useMutationState, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useSession } from './SessionContext';
import { unwrapResponse, type ApiSchemas } from './client';
import { API_KEY, MEMBER_KEY, updateQueryData } from './queryClient';
import { useApiQuery, type ApiQuery } from './useApiQuery';

export type RoadmapItem = ApiSchemas['RoadmapItem'];

interface Vote {
    itemId: string;
    hasVoted: boolean;
}

interface Voting {
    /** Ignored while a vote on the same item is in flight, so that requests cannot arrive out of order. */
    sendVote: (vote: Vote) => void;
    /** Returns `item` with its unconfirmed vote. The cache holds confirmed votes only, so a failure needs no rollback. */
    applyPendingVote: (item: RoadmapItem) => RoadmapItem;
}

const VOTE_MUTATION_KEY = ['vote'];

function getRoadmapKey(isSignedIn: boolean): QueryKey {
    return [...(isSignedIn ? MEMBER_KEY : API_KEY), 'roadmap'];
}

export function useRoadmap(): ApiQuery<ApiSchemas['Roadmap']> {
    const { api, isSignedIn } = useSession();
    return useApiQuery(getRoadmapKey(isSignedIn), signal => unwrapResponse(api.GET('/roadmap', { signal })));
}

export function useVoting(onError: (error: Error) => void): Voting {
    const { api } = useSession();
    const queryClient = useQueryClient();
    const pendingVotes = useMutationState({
        filters: { mutationKey: VOTE_MUTATION_KEY, status: 'pending' },
        select: mutation => mutation.state.variables as Vote,
    });
    const { mutate } = useMutation({
        mutationKey: VOTE_MUTATION_KEY,
        mutationFn: ({ itemId, hasVoted }: Vote) =>
            unwrapResponse(
                api.request(hasVoted ? 'put' : 'delete', '/roadmap/{id}/vote', { params: { path: { id: itemId } } }),
            ),
        onSuccess: updatedItem =>
            updateQueryData<ApiSchemas['Roadmap']>(queryClient, getRoadmapKey(true), roadmap => ({
                items: roadmap.items.map(item => (item.id === updatedItem.id ? updatedItem : item)),
            })),
        onError,
    });

    function findPendingVote(itemId: string): Vote | undefined {
        return pendingVotes.find(vote => vote.itemId === itemId);
    }

    return {
        sendVote: vote => {
            if (!findPendingVote(vote.itemId)) {
                mutate(vote);
            }
        },
        applyPendingVote: item => {
            const hasVoted = findPendingVote(item.id)?.hasVoted ?? item.hasVoted;
            return { ...item, hasVoted, voteCount: item.voteCount + Number(hasVoted) - Number(item.hasVoted) };
        },
    };
}
