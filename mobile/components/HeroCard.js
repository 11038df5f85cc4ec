import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ThemeProvider } from '../src/theme';
import { HERO_GRADIENT } from '../src/theme/colors';
import { sizes } from '../src/theme/tokens';
import Touchable from './Touchable';

const STOP_OFFSETS = [0, 0.42, 1];
const CIRCLE_RADII = [50, 84, 118];

/** Its children get the hero theme, so the shared components are legible on the gradient. */
const HeroCard = ({ gradient = HERO_GRADIENT, style, children, ...props }) => {
    const gradientId = useId();
    const Container = props.onPress ? Touchable : View;

    return (
        <Container style={[styles.card, { backgroundColor: gradient[1] }, style]} {...props}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                    <Defs>
                        <RadialGradient
                            id={gradientId}
                            cx={100}
                            cy={0}
                            r={128}
                            gradientUnits="userSpaceOnUse"
                        >
                            {gradient.map((color, index) => (
                                <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} />
                            ))}
                        </RadialGradient>
                    </Defs>
                    <Rect width={100} height={100} fill={`url(#${gradientId})`} />
                </Svg>
                <Svg width={180} height={170} style={styles.circles}>
                    {CIRCLE_RADII.map((radius) => (
                        <Circle
                            key={radius}
                            cx={135}
                            cy={32}
                            r={radius}
                            fill="none"
                            stroke="white"
                            strokeOpacity={0.08}
                            strokeWidth={17}
                        />
                    ))}
                </Svg>
            </View>
            <ThemeProvider name="hero">{children}</ThemeProvider>
        </Container>
    );
};

const styles = StyleSheet.create({
    card: { padding: 18, borderRadius: sizes.heroRadius, overflow: 'hidden' },
    circles: { position: 'absolute', top: 0, right: 0 },
});

export default HeroCard;
