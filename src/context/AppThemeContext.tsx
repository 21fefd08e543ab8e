import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useAppSelector } from '../storage/hooks';
import { createPaperTheme } from '../theme/libraryThemes';
import { createPalette, type ColorScheme, type Palette } from '../theme/palette';

interface AppTheme {
    colorScheme: ColorScheme;
    palette: Palette;
}

interface AppThemeProviderProps {
    children: ReactNode;
}

const AppThemeContext = createContext<AppTheme | null>(null);

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
    const { themeMode, accentId } = useAppSelector(state => state.appearance);
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;

    const theme = useMemo<AppTheme>(
        () => ({ colorScheme, palette: createPalette(colorScheme, accentId) }),
        [colorScheme, accentId],
    );
    const paperTheme = useMemo(() => createPaperTheme(theme.colorScheme, theme.palette), [theme]);

    return (
        <AppThemeContext value={theme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </AppThemeContext>
    );
}

export function useAppTheme(): AppTheme {
    return useRequiredContext(AppThemeContext, 'AppThemeContext');
}
