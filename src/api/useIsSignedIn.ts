import { useSession } from './SessionContext';

export function useIsSignedIn(): boolean {
    return useSession().isSignedIn;
}
