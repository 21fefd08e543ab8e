import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Handles the Back that no screen does. Android's default would reveal the app below, which hands off again if it is
 * restricted. The latest listener runs first, so call this before the screens mount.
 */
export function useLeaveAppOnBack(): void {
    const { blocking } = useDependencies();
    const rootNavigation = useContext(NavigationContainerRefContext);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (rootNavigation?.canGoBack()) {
                return false;
            }
            blocking.leaveApp();
            return true;
        });
        return () => subscription.remove();
    }, [blocking, rootNavigation]);
}
