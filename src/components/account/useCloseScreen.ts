import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes the caller's screen from the stack when `shouldClose` is true. Screens above it stay open. */
export function useCloseScreen(shouldClose: boolean): void {
    const navigation = useNavigation();

    useEffect(() => {
        if (shouldClose) {
            // Without `target`, the action removes the topmost screen.
            navigation.dispatch(state => ({ ...StackActions.pop(), target: state.key }));
        }
    }, [shouldClose, navigation]);
}
