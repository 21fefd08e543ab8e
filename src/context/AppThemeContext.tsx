import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useRequiredContext } from './useRequiredContext';
import type { Appearance } from '../storage/appearance';
import { createPaperTheme } from '../theme/libraryThemes';
import { createPalette, type ColorScheme, type Palette } from '../theme/palette';
import { PAPER_SETTINGS } from '../theme/paperSettings';
import { useDependencies } from './DependenciesContext';

interface AppTheme {
    colorScheme: ColorScheme;
    palette: Palette;
}

interface AppThemeProviderProps extends Appearance {
    children: ReactNode;
}

const AppThemeContext = createContext<AppTheme | null>(null);

export function AppThemeProvider({ themeMode, accentId, children }: AppThemeProviderProps): ReactElement {
    const { appearance } = useDependencies();
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;

    const theme = useMemo<AppTheme>(
        () => ({ colorScheme, palette: createPalette(colorScheme, accentId) }),
        [colorScheme, accentId],
    );
    const paperTheme = useMemo(() => createPaperTheme(theme.colorScheme, theme.palette), [theme]);

    // The sites and Android's own dialogs follow the activity's colour scheme.
    useEffect(() => {
        appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    }, [appearance, themeMode]);

    return (
        <AppThemeContext value={theme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                {children}
            </PaperProvider>
        </AppThemeContext>
    );
}

export function useAppTheme(): AppTheme {
    return useRequiredContext(AppThemeContext, 'AppThemeContext');
}
