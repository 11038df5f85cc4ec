import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';

import { useTheme } from '../../src/theme';

const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;
const X_LABEL_OFFSET = 18;
const EDGE_DISTANCE = 12;

const getTextAnchor = (x, { left, right }) => {
    if (x - left < EDGE_DISTANCE) {
        return 'start';
    }
    return right - x < EDGE_DISTANCE ? 'end' : 'middle';
};

const ChartAxes = ({ layout, xAxis, yAxis, referenceLine }) => {
    const { colors, fonts } = useTheme();
    const { width, left, right, bottom, scaleX, scaleY } = layout;
    const textProps = { fontFamily: fonts.regular, fontSize: FONT_SIZE, fill: colors.textLow };
    const yLabelProps = yAxis.isOnLeft ? { x: 0 } : { x: width, textAnchor: 'end' };
    const overlapsReference = (value) =>
        referenceLine && Math.abs(scaleY(value) - scaleY(referenceLine.value)) <= FONT_SIZE + 2;

    return (
        <>
            {yAxis.ticks.map(({ value, label, lineValue = value }) => (
                <Fragment key={value}>
                    <Line
                        x1={left}
                        x2={right}
                        y1={scaleY(lineValue)}
                        y2={scaleY(lineValue)}
                        stroke={colors.outline}
                    />
                    {!overlapsReference(value) && (
                        <Text {...textProps} {...yLabelProps} y={scaleY(value) + BASELINE_OFFSET}>
                            {label}
                        </Text>
                    )}
                </Fragment>
            ))}
            {referenceLine && (
                <Text
                    {...textProps}
                    {...yLabelProps}
                    y={scaleY(referenceLine.value) + BASELINE_OFFSET}
                    fontFamily={fonts.semiBold}
                    fill={colors.textMedium}
                >
                    {referenceLine.label}
                </Text>
            )}
            {xAxis.ticks.map(({ value, label }) => (
                <Text
                    key={value}
                    {...textProps}
                    x={scaleX(value)}
                    y={bottom + X_LABEL_OFFSET}
                    textAnchor={getTextAnchor(scaleX(value), layout)}
                >
                    {label}
                </Text>
            ))}
        </>
    );
};

export default ChartAxes;
