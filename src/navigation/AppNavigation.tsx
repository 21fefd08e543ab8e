import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { HandoffProvider } from '../context/HandoffContext';
import { SessionProvider } from '../api/SessionContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { StackNavigator } from './StackNavigator';

/** The navigation container, with the providers that navigate: a 401 opens Account, and a handoff opens a tab. */
export function AppNavigation(): ReactElement {
    const { colorScheme, palette } = useAppTheme();
    return (
        <NavigationContainer theme={createNavigationTheme(colorScheme, palette)}>
            <SessionProvider>
                <HandoffProvider>
                    <StackNavigator />
                </HandoffProvider>
            </SessionProvider>
        </NavigationContainer>
    );
}
