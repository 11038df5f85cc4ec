import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, useThemedStyles } from '../src/theme';

/**
 * The frame of every screen: safe areas, keyboard avoidance, scrolling content and a fixed footer.
 * With `isScrollable={false}` the children, such as a FlashList, fill it without padding.
 */
const Screen = ({
    header,
    footer,
    background,
    isScrollable = true,
    isRefreshing = false,
    onRefresh,
    scrollRef,
    children,
}) => {
    const { colors, sizes } = useTheme();
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const insetStyle = {
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    const refreshControl = onRefresh && (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
            progressBackgroundColor={colors.surface}
            progressViewOffset={sizes.gap}
        />
    );

    return (
        <View style={[styles.screen, insetStyle]}>
            {background}
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {header}
                {isScrollable ? (
                    <ScrollView
                        ref={scrollRef}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        showsVerticalScrollIndicator={false}
                        refreshControl={refreshControl}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.background },
        fill: { flex: 1 },
        content: {
            flexGrow: 1,
            gap: sizes.gap,
            paddingHorizontal: sizes.margin,
            paddingTop: 4,
            paddingBottom: 24,
        },
        footer: {
            gap: 8,
            paddingHorizontal: sizes.margin,
            paddingTop: 8,
            paddingBottom: sizes.gap,
        },
    });

export default Screen;
