import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '../src/hooks/useAnimatedFraction';
import { useTheme } from '../src/theme';
import { clampValue } from '../src/utils/math';

/** `progress` runs from 0 to 1. The text beside the bar speaks for it. */
const ProgressBar = ({ progress, color = 'brand', style }) => {
    const { colors, fills } = useTheme();
    const fraction = useAnimatedFraction(clampValue(progress, 0, 1));
    const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

    return (
        <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }, style]}>
            <Animated.View style={[styles.bar, { backgroundColor: fills[color] }, widthStyle]} />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: 3 },
});

export default ProgressBar;
