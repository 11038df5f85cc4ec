import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { useTheme } from '../src/theme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const createIconRenderer =
    (name) =>
    ({ focused }) => <Icon name={name} size={25} color={focused ? 'brand' : 'textLow'} />;

/** A tab has a `name`, an `icon`, a `component` and optionally a `badgeCount`. */
const TabNavigator = ({ tabs }) => {
    const { t } = useTranslation();
    const { colors, fonts } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Tab.Navigator
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: colors.brand,
                tabBarInactiveTintColor: colors.textLow,
                tabBarLabelPosition: 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: {
                    fontFamily: fonts.semiBold,
                    fontWeight: 'normal',
                    fontSize: 11,
                    lineHeight: 14,
                },
                tabBarBadgeStyle: {
                    backgroundColor: colors.brand,
                    color: colors.onBrand,
                    fontFamily: fonts.bold,
                    fontSize: 11,
                },
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
            }}
        >
            {tabs.map(({ name, icon, component, badgeCount }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        title: t(`common.tabs.${name}`),
                        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
                        tabBarIcon: createIconRenderer(icon),
                        tabBarBadge: badgeCount || undefined,
                    }}
                />
            ))}
        </Tab.Navigator>
    );
};

export default TabNavigator;
