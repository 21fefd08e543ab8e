import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppTheme } from '../context/AppThemeContext';
import { QueryProvider } from '../context/QueryContext';
import { createNavigationTheme } from '../theme/libraryThemes';
import { StackNavigator } from './StackNavigator';

export function AppNavigation(): ReactElement {
    const { colorScheme, palette } = useAppTheme();
    return (
        <NavigationContainer theme={createNavigationTheme(colorScheme, palette)}>
            <QueryProvider>
                <StackNavigator />
            </QueryProvider>
        </NavigationContainer>
    );
}
