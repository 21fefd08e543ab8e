import { useMutation, useQueryClient, type MutationKey, type UseMutationResult } from '@tanstack/react-query';
import { useSnackbar } from '../context/SnackbarContext';
import { isOutcomeUnknown } from './errors';
import { API_QUERY_KEY } from './queryKeys';

/** The snackbar topic of a mutation's result, which the next mutation outdates. */
export const MUTATION_RESULT_TOPIC = 'mutationResult';

export function useApiMutation<Input = void>(
    mutationFn: (input: Input) => Promise<void>,
    mutationKey?: MutationKey,
): UseMutationResult<void, Error, Input> {
    const queryClient = useQueryClient();
    const { hideSnackbar } = useSnackbar();
    return useMutation({
        mutationKey,
        mutationFn,
        onMutate: () => hideSnackbar(MUTATION_RESULT_TOPIC),
        onError: error => {
            if (isOutcomeUnknown(error)) {
                // The screen then shows what the server has stored, or turns read-only.
                void queryClient.invalidateQueries({ queryKey: API_QUERY_KEY });
            }
        },
    });
}
