import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import RootNavigator from './navigation/RootNavigator';
import { AppContext } from './src/hooks/useAppContext';
import { usePreference } from './src/hooks/usePreference';
import { useSession } from './src/hooks/useSession';
import { i18n } from './src/i18n';
import { getAppContext } from './src/services/appContext';
import { restoreSession } from './src/services/session';
import { ThemeProvider } from './src/theme';

const ThemedApp = () => {
    const appearance = usePreference('appearance');
    const contextId = useSession((session) => session.accountContext?.contextId);
    const systemScheme = useColorScheme();
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

    return (
        <ThemeProvider name={isDark ? 'dark' : 'light'}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>
                <RootNavigator key={contextId} />
                <ToastHost />
            </ErrorBoundary>
        </ThemeProvider>
    );
};

const App = ({ adapters }) => {
    const context = getAppContext(adapters);

    useEffect(() => {
        restoreSession(context);
    }, [context]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <I18nextProvider i18n={i18n}>
                    <QueryClientProvider client={context.queryClient}>
                        <AppContext value={context}>
                            <ThemedApp />
                        </AppContext>
                    </QueryClientProvider>
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

export default App;
