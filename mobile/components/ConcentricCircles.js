import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../src/theme';

const RADII = [49.5, 39.5, 29.5];
const PULSE_MS = 1100;

const ConcentricCircles = ({ size, color = 'brand', isPulsing = false, children }) => {
    const { fills } = useTheme();
    const scale = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        scale.set(
            isPulsing
                ? withRepeat(withTiming(0.9, { duration: PULSE_MS }), -1, true)
                : withTiming(1),
        );
    }, [isPulsing, scale]);

    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
            <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
                <Svg width={size} height={size} viewBox="0 0 100 100">
                    {RADII.map((radius) => (
                        <Circle
                            key={radius}
                            cx={50}
                            cy={50}
                            r={radius}
                            fill={fills[color]}
                            fillOpacity={0.04}
                            stroke={fills[color]}
                            strokeOpacity={0.18}
                            strokeWidth={100 / size}
                        />
                    ))}
                </Svg>
            </Animated.View>
            <View>{children}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

export default ConcentricCircles;
