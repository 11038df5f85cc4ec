import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../src/theme';

/** A curve through [x, y] pixel `points` with a fill that fades to `bottom`. A null y is a gap. */
const LineSeries = ({ points, bottom, color, isFilled = true }) => {
    const { colors } = useTheme();
    const gradientId = useId();
    const createArea = area()
        .defined(([, y]) => y !== null)
        .curve(curveMonotoneX)
        .y0(bottom);

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                    <Stop offset={0} stopColor={colors[color]} stopOpacity={0.26} />
                    <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            {isFilled && <Path d={createArea(points) ?? ''} fill={`url(#${gradientId})`} />}
            <Path
                d={createArea.lineY1()(points) ?? ''}
                fill="none"
                stroke={colors[color]}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </>
    );
};

export default LineSeries;
