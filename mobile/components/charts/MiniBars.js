import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '../../src/hooks/useAnimatedFraction';
import { useTheme } from '../../src/theme';

const MIN_BAR_HEIGHT = 3;
const MUTED_OPACITY = 0.38;

/** A small trend without axes. A null value is a gap. `highlightedIndex` mutes the other bars. */
const MiniBars = ({ values, color, height = 28, gap = 3, highlightedIndex, style }) => {
    const { colors, fills } = useTheme();
    const growth = useAnimatedFraction(1);
    const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
    const maxValue = Math.max(...values) || 1;

    const getBarStyle = (value, index) => ({
        height: Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue),
        backgroundColor: value === null ? colors.surfaceVariant : fills[color],
        opacity: value === null || index === (highlightedIndex ?? index) ? 1 : MUTED_OPACITY,
    });

    return (
        <Animated.View aria-hidden style={[styles.row, { height, gap }, growthStyle, style]}>
            {values.map((value, index) => (
                <View key={index} style={[styles.bar, getBarStyle(value, index)]} />
            ))}
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', transformOrigin: 'bottom' },
    bar: { flex: 1, borderRadius: 5 },
});

export default MiniBars;
