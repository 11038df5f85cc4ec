import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutWidth } from '../../src/hooks/useLayoutWidth';
import LineSeries from './LineSeries';

const PADDING = 2;

/** A small trend without axes. A null value is a gap. */
const MiniLine = ({ values, color, height = 30 }) => {
    const [width, onLayout] = useLayoutWidth();
    const numbers = values.filter(Number.isFinite);
    const scaleX = scaleLinear([0, values.length - 1], [PADDING, width - PADDING]);
    const scaleY = scaleLinear(
        [Math.min(...numbers), Math.max(...numbers)],
        [height * 0.75, PADDING],
    );
    const points = values.map((value, index) => [
        scaleX(index),
        value === null ? null : scaleY(value),
    ]);

    return (
        <View aria-hidden onLayout={onLayout} style={{ height }}>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <LineSeries points={points} bottom={height} color={color} />
            </Svg>
        </View>
    );
};

export default MiniLine;
