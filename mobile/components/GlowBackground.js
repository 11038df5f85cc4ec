import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const GLOW_COLOR = '#3A1C9E';

/** The violet glow of dark full-screen pages. `centerY` is a fraction of the height. */
const GlowBackground = ({ centerY = 0.28 }) => {
    const gradientId = useId();

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient
                        id={gradientId}
                        cx={50}
                        cy={200 * centerY}
                        r={92}
                        gradientUnits="userSpaceOnUse"
                    >
                        <Stop offset={0} stopColor={GLOW_COLOR} stopOpacity={0.8} />
                        <Stop offset={1} stopColor={GLOW_COLOR} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={100} height={200} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
};

export default GlowBackground;
