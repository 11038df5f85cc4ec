import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A route holds the props of a `Stack.Screen`: `name`, `component` and optionally `options`. */
export const renderRoutes = (routes) =>
    routes.map((route) => <Stack.Screen key={route.name} {...route} />);
