import { Circle } from 'react-native-svg';

import { useTheme } from '../../src/theme';
import { formatNumber } from '../../src/utils/format';
import ChartFrame from './ChartFrame';
import { createValueAxis } from './chartLayout';
import LineSeries from './LineSeries';

const MAX_DOTTED_POINTS = 14;
const X_PADDING_FRACTION = 0.03;

const createDefaultXAxis = (points, formatX) => {
    const values = points.map(({ x }) => x);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const padding = (max - min) * X_PADDING_FRACTION;
    const tickValues = values.length > 0 ? new Set([min, Math.round((min + max) / 2), max]) : [];
    return {
        domain: [min - padding, max + padding],
        ticks: [...tickValues].map((value) => ({ value, label: formatX(value) })),
    };
};

const hasValue = (point) => Number.isFinite(point?.y);

/** A point between two gaps has no line, so it always gets a dot. */
const listDottedPoints = (points) =>
    points.filter(
        (point, index) =>
            hasValue(point) &&
            (points.length <= MAX_DOTTED_POINTS ||
                !(hasValue(points[index - 1]) || hasValue(points[index + 1]))),
    );

/**
 * A line through `points` ({x, y}, sorted by x). A null y is a gap. `rawPoints` are drawn as faint
 * dots behind a smoothed line. Pass `formatX` to label both ends and the middle, or a full `xAxis`
 * ({domain, ticks: {value, label}[]}). ChartFrame documents the other props.
 */
const LineChart = ({
    points,
    rawPoints = [],
    color = 'brand',
    formatX,
    xAxis = createDefaultXAxis([...points, ...rawPoints], formatX),
    formatY = formatNumber,
    ...frameProps
}) => {
    const { colors } = useTheme();
    const { band, referenceLine } = frameProps;
    const values = [...points, ...rawPoints].map(({ y }) => y);
    const isSmoothed = rawPoints.length > 0;
    const dots = isSmoothed ? rawPoints : listDottedPoints(points);

    const renderSeries = ({ scaleX, scaleY, bottom }) => (
        <>
            <LineSeries
                points={points.map(({ x, y }) => [scaleX(x), y === null ? null : scaleY(y)])}
                bottom={bottom}
                color={color}
                isFilled={!band}
            />
            {dots.map(({ x, y }, index) => (
                <Circle
                    key={index}
                    cx={scaleX(x)}
                    cy={scaleY(y)}
                    r={points.length <= MAX_DOTTED_POINTS ? 3.5 : 2.25}
                    fill={colors[color]}
                    opacity={isSmoothed ? 0.45 : 1}
                />
            ))}
        </>
    );

    return (
        <ChartFrame
            items={points}
            color={color}
            xAxis={xAxis}
            yAxis={createValueAxis(
                [...values, band?.min, band?.max, referenceLine?.value],
                formatY,
            )}
            renderSeries={renderSeries}
            {...frameProps}
        />
    );
};

export default LineChart;
