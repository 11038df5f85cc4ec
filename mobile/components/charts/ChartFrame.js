import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { useAnimatedFraction } from '../../src/hooks/useAnimatedFraction';
import { useLayoutWidth } from '../../src/hooks/useLayoutWidth';
import { useTheme } from '../../src/theme';
import { getTint } from '../../src/theme/colors';
import ChartAxes from './ChartAxes';
import ChartCursor from './ChartCursor';
import { createChartLayout } from './chartLayout';

/**
 * The axes, gestures, tooltip and accessibility of every chart. `renderSeries(layout)` returns SVG
 * elements. LineChart, BarChart and StageTimeline pass these props on:
 *
 * @param {object} props
 * @param {string} props.summary What a screen reader speaks.
 * @param {(item: object) => string} props.formatTooltip
 * @param {(item: object) => void} [props.onSelect] Handles a tap, which otherwise shows the tooltip.
 * @param {{min: number, max: number} | null} [props.band] The usual range.
 * @param {{value: number, label: string}} [props.referenceLine] A goal or target.
 * @param {number} [props.height]
 * @param {string} [props.testID] Identifies the pan gesture.
 */
const ChartFrame = ({
    summary,
    height = 150,
    color,
    xAxis,
    yAxis,
    band,
    referenceLine,
    isAnimated = false,
    renderSeries,
    ...cursorProps
}) => {
    const { colors } = useTheme();
    const [width, onLayout] = useLayoutWidth();
    const growth = useAnimatedFraction(1);
    const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
    const axisProps = { xAxis, yAxis, referenceLine };
    const layout = createChartLayout({ width, height, ...axisProps });
    const { left, right, bottom, scaleY } = layout;
    const layerProps = { width, height, style: StyleSheet.absoluteFill };
    const originStyle = { transformOrigin: `0px ${bottom}px` };

    return (
        <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
            {width > 0 && (
                <>
                    <Svg {...layerProps}>
                        <ChartAxes layout={layout} {...axisProps} />
                        {band && (
                            <Rect
                                x={left}
                                y={scaleY(band.max)}
                                width={right - left}
                                height={scaleY(band.min) - scaleY(band.max)}
                                rx={4}
                                fill={getTint(colors[color])}
                            />
                        )}
                    </Svg>
                    <Animated.View
                        style={[StyleSheet.absoluteFill, originStyle, isAnimated && growthStyle]}
                    >
                        <Svg {...layerProps}>{renderSeries(layout)}</Svg>
                    </Animated.View>
                    {referenceLine && (
                        <Svg {...layerProps}>
                            <Line
                                x1={left}
                                x2={right}
                                y1={scaleY(referenceLine.value)}
                                y2={scaleY(referenceLine.value)}
                                stroke={colors.textMedium}
                                strokeDasharray="3 4"
                            />
                        </Svg>
                    )}
                    <ChartCursor layout={layout} color={color} {...cursorProps} />
                </>
            )}
        </View>
    );
};

export default ChartFrame;
