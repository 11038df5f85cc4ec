import { DefaultTheme, NavigationContainer, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import StorageErrorScreen from '../screens/StorageErrorScreen';
import { AppContext } from '../src/hooks/useAppContext';
import { useSession } from '../src/hooks/useSession';
import { startAccountTasks } from '../src/services/accountTasks';
import { combineSubscriptions } from '../src/services/appEvents';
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

    useEffect(() => {
        const openRoute = () => {
            const { route } = pressedRouteStore.getState();
            if (route && navigation.isReady()) {
                pressedRouteStore.setState({ route: null });
                navigation.navigate(route.name, route.params, { pop: true });
            }
        };
        openRoute();
        return combineSubscriptions([
            pressedRouteStore.subscribe(openRoute),
            // The trainer's stack mounts only once the profile has loaded.
            navigation.addListener('state', openRoute),
        ]);
    }, [navigation, pressedRouteStore]);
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
        <NavigationContainer theme={createNavigationTheme(theme)}>
            {accountContext ? (
                <AccountNavigator accountContext={accountContext} />
            ) : (
                <AuthStack isRegistering={status === 'registering'} />
            )}
        </NavigationContainer>
    );
};

export default RootNavigator;
