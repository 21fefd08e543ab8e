import { useState } from 'react';
import { useAppStateEffect } from './useAppStateEffect';

export function useIsAppActive(): boolean {
    const [isAppActive, setIsAppActive] = useState(true);
    useAppStateEffect('active', () => setIsAppActive(true));
    useAppStateEffect('background', () => setIsAppActive(false));
    return isAppActive;
}
