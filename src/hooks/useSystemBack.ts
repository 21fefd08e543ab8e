import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles system Back with `onBack`. With null, Back keeps its default behaviour. */
export function useSystemBack(onBack: (() => void) | null): void {
    const isEnabled = onBack !== null;
    const handleBack = useEffectEvent(() => onBack?.());

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
