import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { SessionProvider } from '../api/SessionContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { StackNavigator } from './StackNavigator';

/** The navigation container, with the provider that navigates: a 401 opens Account. */
export function AppNavigation(): ReactElement {
    const { colorScheme, palette } = useAppTheme();
    return (
        <NavigationContainer theme={createNavigationTheme(colorScheme, palette)}>
            <SessionProvider>
                <StackNavigator />
            </SessionProvider>
        </NavigationContainer>
    );
}
