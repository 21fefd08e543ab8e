import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../context/DependenciesContext';
import type { LinkHandling } from '../native/NativeLinks';

/** Whose tapped links Android sends to the app. */
type HandledLinks = 'both' | 'photo' | 'video' | 'none';

function getHandledLinks({ photo, video }: LinkHandling): HandledLinks {
    if (photo) {
        return video ? 'both' : 'photo';
    }
    return video ? 'video' : 'none';
}

export function useLinkHandling(): UseQueryResult<HandledLinks> {
    const { links } = useDependencies();
    return useQuery({ queryKey: ['linkHandling'], queryFn: () => links.getLinkHandling(), select: getHandledLinks });
}
