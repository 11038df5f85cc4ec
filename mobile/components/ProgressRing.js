import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../src/theme';
import { clampValue } from '../src/utils/math';

/** Fills from empty to `progress` (0 to 1) when it appears. `children` stand in its centre. */
const ProgressRing = ({ progress, size, thickness = size * 0.09, color = 'brand', children }) => {
    const { colors, fills } = useTheme();
    const isMotionReduced = useReducedMotion();
    const [shownProgress, setShownProgress] = useState(0);
    useEffect(() => setShownProgress(clampValue(progress, 0, 1)), [progress]);
    const trackStyle = {
        borderRadius: size / 2,
        borderWidth: thickness,
        borderColor: colors.surfaceVariant,
    };

    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View style={[StyleSheet.absoluteFill, trackStyle]} />
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Circle
                    animated={!isMotionReduced}
                    progress={shownProgress}
                    size={size}
                    thickness={thickness}
                    color={fills[color]}
                    borderWidth={0}
                    strokeCap={progress > 0 ? 'round' : 'butt'}
                    fill="none"
                />
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
});

export default ProgressRing;
