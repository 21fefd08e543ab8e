import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashBoundary } from './src/components/CrashBoundary';
import { WindowFrame } from './src/components/WindowFrame';
import { AppThemeProvider } from './src/context/AppThemeContext';
import { DependenciesContext, type Dependencies } from './src/context/DependenciesContext';
import { SnackbarProvider } from './src/context/SnackbarContext';
import { i18n } from './src/locales/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import { createAppStore } from './src/storage/store';

interface AppProps {
    dependencies: Dependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
    const [{ store, persistor }] = useState(() => createAppStore(dependencies.storage));

    return (
        <DependenciesContext value={dependencies}>
            <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                    <ReduxProvider store={store}>
                        <PersistGate persistor={persistor}>
                            <AppThemeProvider>
                                <WindowFrame>
                                    <CrashBoundary>
                                        <SnackbarProvider>
                                            <AppNavigation />
                                        </SnackbarProvider>
                                    </CrashBoundary>
                                </WindowFrame>
                            </AppThemeProvider>
                        </PersistGate>
                    </ReduxProvider>
                </SafeAreaProvider>
            </I18nextProvider>
        </DependenciesContext>
    );
}
