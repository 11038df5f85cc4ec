import { Fragment } from 'react';
import { Line, Text } from 'react-native-svg';

import { useTheme } from '../../src/theme';
import { positionXLabels } from './chartLayout';

const FONT_SIZE = 11;
const BASELINE_OFFSET = 4;
const X_LABEL_OFFSET = 18;

const ChartAxes = ({ layout, xAxis, yAxis, referenceLine }) => {
    const { colors, fonts } = useTheme();
    const { width, left, right, bottom, scaleY } = layout;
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
            {positionXLabels(xAxis.ticks, layout).map(({ value, label, x }) => (
                <Text
                    key={value}
                    {...textProps}
                    x={x}
                    y={bottom + X_LABEL_OFFSET}
                    textAnchor="middle"
                >
                    {label}
                </Text>
            ))}
        </>
    );
};

export default ChartAxes;
