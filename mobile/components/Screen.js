import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme, useThemedStyles } from '../src/theme';

const CONTENT_END_PADDING = 24;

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
    const bottomInset = hasTabBar ? 0 : insets.bottom;
    // Without a footer, the content scrolls under the home indicator and ends above it.
    const scrollInset = isScrollable && !footer ? bottomInset : 0;
    const insetStyle = {
        paddingTop: insets.top,
        paddingBottom: bottomInset - scrollInset,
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
                        contentContainerStyle={[
                            styles.content,
                            { paddingBottom: CONTENT_END_PADDING + scrollInset },
                        ]}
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
        },
        footer: {
            gap: 8,
            paddingHorizontal: sizes.margin,
            paddingTop: 8,
            paddingBottom: sizes.gap,
        },
    });

export default Screen;
