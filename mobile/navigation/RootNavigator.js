import { DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import StorageErrorScreen from '../screens/StorageErrorScreen';
import { AppContext } from '../src/hooks/useAppContext';
import { useSession } from '../src/hooks/useSession';
import { startAccountTasks } from '../src/services/accountTasks';
import { useTheme } from '../src/theme';
import AuthStack from './AuthStack';
import MemberStack from './MemberStack';
import TrainerStack from './TrainerStack';

const createNavigationTheme = ({ colors, isDark }) => ({
    ...DefaultTheme,
    dark: isDark,
    colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.surface,
        text: colors.textHigh,
        border: colors.outline,
        notification: colors.brand,
    },
});

/** Opens the screen of a pressed notice, also if the press launched the app. */
const usePressedNoticeRoute = ({ pressedRouteStore }) => {
    const navigation = useNavigation();
    const { route } = useStore(pressedRouteStore);

    useEffect(() => {
        if (route) {
            pressedRouteStore.setState({ route: null });
            navigation.navigate(route.name, route.params, { pop: true });
        }
    }, [navigation, pressedRouteStore, route]);
};

const AccountNavigator = ({ accountContext }) => {
    usePressedNoticeRoute(accountContext.adapters.notifications);
    useEffect(() => startAccountTasks(accountContext), [accountContext]);

    return (
        <AppContext value={accountContext}>
            {accountContext.role === 'member' ? <MemberStack /> : <TrainerStack />}
        </AppContext>
    );
};

const RootNavigator = () => {
    const theme = useTheme();
    const status = useSession((session) => session.status);
    const accountContext = useSession((session) => session.accountContext);

    if (status === 'loading') {
        return null;
    }
    if (status === 'storageError') {
        return <StorageErrorScreen />;
    }

    return (
        <NavigationContainer key={accountContext?.accountId} theme={createNavigationTheme(theme)}>
            {accountContext ? (
                <AccountNavigator accountContext={accountContext} />
            ) : (
                <AuthStack isRegistering={status === 'registering'} />
            )}
        </NavigationContainer>
    );
};

export default RootNavigator;
