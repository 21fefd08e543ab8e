import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../constants/time';
import { useDependencies } from '../context/DependenciesContext';

/** Returns the monotonic time, and renders again once a second while `isTicking`. */
export function useMonotonicTime(isTicking = true): number {
    const { clock } = useDependencies();
    const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);

    useEffect(() => {
        const timer = isTicking ? setInterval(countTick, SECOND_MS) : undefined;
        return () => clearInterval(timer);
    }, [isTicking]);

    return clock.getMonotonicMs();
}
