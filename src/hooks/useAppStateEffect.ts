import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onEnter` each time the app enters `targetState`. */
export function useAppStateEffect(targetState: 'active' | 'background', onEnter: () => void): void {
    const handleEnter = useEffectEvent(onEnter);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', state => {
            if (state === targetState) {
                handleEnter();
            }
        });
        return () => subscription.remove();
    }, [targetState]);
}
