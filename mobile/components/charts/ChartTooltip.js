import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useLayoutWidth } from '../../src/hooks/useLayoutWidth';
import { useTheme, useThemedStyles } from '../../src/theme';
import { clampValue } from '../../src/utils/math';
import AppText from '../AppText';

const MARKER_RADIUS = 5;

const ChartTooltip = ({ layout, item, color, text }) => {
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);
    const [labelWidth, onLayout] = useLayoutWidth();
    const x = layout.scaleX(item.x);
    const positionStyle = {
        opacity: labelWidth > 0 ? 1 : 0,
        transform: [{ translateX: clampValue(x - labelWidth / 2, 0, layout.width - labelWidth) }],
    };

    return (
        <View style={styles.overlay}>
            <Svg width={layout.width} height={layout.bottom + 2 * MARKER_RADIUS}>
                <Line
                    x1={x}
                    x2={x}
                    y1={0}
                    y2={layout.bottom}
                    stroke={colors.textMedium}
                    strokeDasharray="2 3"
                />
                {item.y !== null && (
                    <Circle
                        cx={x}
                        cy={layout.scaleY(item.y)}
                        r={MARKER_RADIUS}
                        fill={colors[color]}
                        stroke={colors.surface}
                        strokeWidth={2}
                    />
                )}
            </Svg>
            <View onLayout={onLayout} style={[styles.label, positionStyle]}>
                <AppText
                    isTabular
                    variant="captionStrong"
                    color="background"
                    maxFontSizeMultiplier={1.2}
                >
                    {text}
                </AppText>
            </View>
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        overlay: { flex: 1, pointerEvents: 'none' },
        label: {
            position: 'absolute',
            top: -14,
            left: 0,
            maxWidth: '100%',
            paddingHorizontal: 10,
            paddingVertical: 4,
            borderRadius: 8,
            backgroundColor: colors.textHigh,
        },
    });

export default ChartTooltip;
