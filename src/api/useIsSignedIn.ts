import { useCurrentSession } from './currentSession';

/** For a screen without a `SessionGate`. Returns false until the token has been read. */
export function useIsSignedIn(): boolean {
    return Boolean(useCurrentSession().data?.token);
}
