import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FailureScreen } from './src/components/FailureScreen';
import { WindowFrame } from './src/components/WindowFrame';
import { AppThemeProvider } from './src/context/AppThemeContext';
import { DependenciesContext, type Dependencies } from './src/context/DependenciesContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { StoreProvider } from './src/context/StoreContext';
import { useLocaleSync } from './src/hooks/useLocaleSync';
import { i18n } from './src/locales/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { DEFAULT_APPEARANCE } from './src/storage/appearance';
import { useAppSelector } from './src/storage/hooks';

interface AppProps {
    dependencies: Dependencies;
}

function renderReadFailure(retryRead: () => Promise<void>): ReactElement {
    return (
        <AppThemeProvider {...DEFAULT_APPEARANCE}>
            <FailureScreen cause="readFailure" onRetry={retryRead} />
        </AppThemeProvider>
    );
}

function renderCrash({ resetErrorBoundary }: FallbackProps): ReactElement {
    return <FailureScreen cause="crash" onRetry={resetErrorBoundary} />;
}

function ThemedApp(): ReactElement {
    const { themeMode, accentId } = useAppSelector(state => state.appearance);
    return (
        <AppThemeProvider themeMode={themeMode} accentId={accentId}>
            <WindowFrame>
                <ErrorBoundary fallbackRender={renderCrash}>
                    <SnackbarProvider>
                        <AppNavigation />
                    </SnackbarProvider>
                </ErrorBoundary>
            </WindowFrame>
        </AppThemeProvider>
    );
}

export function App({ dependencies }: AppProps): ReactElement {
    useLocaleSync();
    return (
        <DependenciesContext value={dependencies}>
            <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                    <StoreProvider renderReadFailure={renderReadFailure}>
                        <ThemedApp />
                    </StoreProvider>
                </SafeAreaProvider>
            </I18nextProvider>
        </DependenciesContext>
    );
}
