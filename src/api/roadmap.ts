import {
    useMutationState,
    useQueryClient,
    type Mutation,
    type MutationFilters,
    type QueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../context/SnackbarContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { updateQueryData } from './apiCache';
import type { ApiSchemas } from './client';
import { ApiError, isOutcomeUnknown, TimeoutError } from './errors';
import { GUEST_ROADMAP_QUERY_KEY, MEMBER_ROADMAP_QUERY_KEY } from './queryKeys';
import { useSession } from './SessionContext';
import { useApiQuery, type ApiQuery } from './useApiQuery';

type Roadmap = ApiSchemas['Roadmap'];

export type RoadmapItem = ApiSchemas['RoadmapItem'];

interface Vote {
    itemId: string;
    hasVoted: boolean;
}

interface Voting {
    /** Reports a failure in a snackbar, whose topic is the item's id. */
    submitVote: (vote: Vote) => void;
    /** Returns `item` with its unconfirmed vote. The cache holds confirmed votes only, so a failure needs no rollback. */
    applyPendingVote: (item: RoadmapItem) => RoadmapItem;
}

const VOTE_MUTATION_KEY = ['vote'];

const PENDING_VOTE_FILTERS: MutationFilters = { mutationKey: VOTE_MUTATION_KEY, status: 'pending' };

/** A member sees the guest's roadmap until their own has loaded. */
export function useRoadmap(): ApiQuery<Roadmap> {
    const { sendRequest, isSignedIn } = useSession();
    return useApiQuery(
        isSignedIn ? MEMBER_ROADMAP_QUERY_KEY : GUEST_ROADMAP_QUERY_KEY,
        signal => sendRequest(api => api.GET('/roadmap', { signal })),
        useQueryClient().getQueryData<Roadmap>(GUEST_ROADMAP_QUERY_KEY),
    );
}

function getVote(mutation: Mutation): Vote {
    return mutation.state.variables as Vote;
}

function findLatestVote(votes: Vote[], itemId: string): Vote | undefined {
    return votes.findLast(vote => vote.itemId === itemId);
}

function isSuperseded(queryClient: QueryClient, vote: Vote): boolean {
    const submittedVotes = queryClient.getMutationCache().findAll({ mutationKey: VOTE_MUTATION_KEY }).map(getVote);
    return findLatestVote(submittedVotes, vote.itemId) !== vote;
}

/** Refetches the open roadmap. Returns the member's vote on `itemId`, or undefined if nothing was fetched. */
async function fetchHasVoted(queryClient: QueryClient, itemId: string): Promise<boolean | undefined> {
    await queryClient.invalidateQueries({ queryKey: MEMBER_ROADMAP_QUERY_KEY });
    const state = queryClient.getQueryState<Roadmap>(MEMBER_ROADMAP_QUERY_KEY);
    return state?.isInvalidated ? undefined : state?.data?.items.find(item => item.id === itemId)?.hasVoted;
}

export function useVoting(): Voting {
    const { t } = useTranslation();
    const { sendRequest } = useSession();
    const { showSnackbar, hideSnackbar } = useSnackbar();
    const isOnline = useIsOnline();
    const queryClient = useQueryClient();
    const pendingVotes = useMutationState({ filters: PENDING_VOTE_FILTERS, select: getVote });

    async function sendVote(vote: Vote): Promise<void> {
        if (isSuperseded(queryClient, vote)) {
            return;
        }
        const params = { path: { id: vote.itemId } };
        const savedItem = await sendRequest(
            api => api.request(vote.hasVoted ? 'put' : 'delete', '/roadmap/{id}/vote', { params }),
            t('roadmap.vote.unauthorized'),
        );
        await updateQueryData<Roadmap>(
            queryClient,
            MEMBER_ROADMAP_QUERY_KEY,
            roadmap => roadmap && { items: roadmap.items.map(item => (item.id === savedItem.id ? savedItem : item)) },
        );
    }

    async function reportUnknownOutcome(vote: Vote, error: unknown): Promise<void> {
        showSnackbar(t('roadmap.vote.unconfirmed'), vote.itemId);
        const hasVoted = await fetchHasVoted(queryClient, vote.itemId);
        if (hasVoted === undefined || isSuperseded(queryClient, vote)) {
            return;
        }
        if (hasVoted === vote.hasVoted) {
            hideSnackbar(vote.itemId);
        } else if (!(error instanceof TimeoutError)) {
            showSnackbar(t('roadmap.vote.notSaved'), vote.itemId);
        }
    }

    function reportFailure(vote: Vote, error: unknown): void {
        if (isSuperseded(queryClient, vote)) {
            return;
        }
        if (isOutcomeUnknown(error)) {
            void reportUnknownOutcome(vote, error);
        } else if (error instanceof ApiError) {
            showSnackbar(t('roadmap.vote.refused', { serverMessage: error.message }), vote.itemId);
        }
    }

    return {
        submitVote: vote => {
            if (!isOnline) {
                showSnackbar(t('roadmap.vote.offline'), vote.itemId);
                return;
            }
            hideSnackbar(vote.itemId);
            // The votes of one `scope` run in order. `useMutation` cannot take a scope for each call.
            const options = { mutationKey: VOTE_MUTATION_KEY, mutationFn: sendVote, scope: { id: vote.itemId } };
            const mutation = queryClient.getMutationCache().build(queryClient, options);
            mutation.execute(vote).catch((error: unknown) => reportFailure(vote, error));
        },
        applyPendingVote: item => {
            const hasVoted = findLatestVote(pendingVotes, item.id)?.hasVoted ?? item.hasVoted;
            return { ...item, hasVoted, voteCount: item.voteCount + Number(hasVoted) - Number(item.hasVoted) };
        },
    };
}
