import { Rect } from 'react-native-svg';

import { useTheme } from '../../src/theme';
import { formatNumber } from '../../src/utils/format';
import ChartFrame from './ChartFrame';
import { createIndexAxis, createZeroBasedAxis } from './chartLayout';

const BAR_WIDTH_FRACTION = 0.6;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const MUTED_OPACITY = 0.4;

/**
 * Equally spaced `bars`: {y, label?, color?, isMuted?, baseY?}. A null y is a gap, and a bar with
 * `baseY` spans a range, which needs its own `yAxis`. The callbacks receive the bar with all its
 * fields. ChartFrame documents the other props.
 */
const BarChart = ({ bars, color = 'brand', formatY = formatNumber, ...frameProps }) => {
    const { fills } = useTheme();
    const items = bars.map((bar, index) => ({ ...bar, x: index }));

    const renderBar = (bar, { scaleX, scaleY }) => {
        const width = Math.min(MAX_BAR_WIDTH, (scaleX(1) - scaleX(0)) * BAR_WIDTH_FRACTION);
        const bottom = scaleY(bar.baseY ?? 0);
        const height = Math.max(MIN_BAR_HEIGHT, bottom - scaleY(bar.y));
        return (
            <Rect
                key={bar.x}
                x={scaleX(bar.x) - width / 2}
                y={bottom - height}
                width={width}
                height={height}
                rx={Math.min(5, width / 2, height / 2)}
                fill={fills[bar.color ?? color]}
                opacity={bar.isMuted ? MUTED_OPACITY : 1}
            />
        );
    };

    return (
        <ChartFrame
            isAnimated
            items={items}
            color={color}
            xAxis={createIndexAxis(bars.map(({ label }) => label))}
            yAxis={createZeroBasedAxis(
                [frameProps.band?.max, frameProps.referenceLine?.value, ...bars.map(({ y }) => y)],
                formatY,
            )}
            renderSeries={(layout) =>
                items.filter(({ y }) => y !== null).map((bar) => renderBar(bar, layout))
            }
            {...frameProps}
        />
    );
};

export default BarChart;
