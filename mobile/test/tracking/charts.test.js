import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path, Rect, Text } from 'react-native-svg';

import BarChart from '../../components/charts/BarChart';
import { createValueAxis, findNearestItem } from '../../components/charts/chartLayout';
import LineChart from '../../components/charts/LineChart';

const createPoints = (values) => values.map((y, x) => ({ x, y }));

const createChartProps = (name) => ({
    testID: name,
    summary: name,
    formatTooltip: ({ y }) => `${name} ${y}`,
});

const renderCharts = (charts, width = 300) => {
    render(<GestureHandlerRootView>{charts}</GestureHandlerRootView>);
    for (const chart of screen.getAllByRole('img')) {
        fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } });
    }
};

const startDrag = (testID, x) => {
    const gesture = createGestureController(testID);
    act(() => {
        gesture.begin({ x });
        gesture.activate({ x });
    });
    return gesture;
};

test('a drag shows the value under the finger until it ends', () => {
    renderCharts(<BarChart bars={createPoints([5, 7, 9])} {...createChartProps('steps')} />);

    const gesture = startDrag('steps', 20);
    expect(screen.getByText('steps 5')).toBeOnTheScreen();

    act(() => gesture.update({ x: 270 }));
    expect(screen.getByText('steps 9')).toBeOnTheScreen();

    act(() => gesture.end());
    expect(screen.queryByText(/^steps/)).not.toBeOnTheScreen();
});

test('a drag re-renders only the cursor of that chart', () => {
    const onRender = jest.fn();
    const formatY = jest.fn(String);
    const points = createPoints([5, 7, 9]);
    renderCharts(
        <>
            <Profiler id="dragged" onRender={onRender}>
                <LineChart
                    points={points}
                    formatX={String}
                    formatY={formatY}
                    {...createChartProps('dragged')}
                />
            </Profiler>
            <Profiler id="sibling" onRender={onRender}>
                <BarChart bars={points} {...createChartProps('sibling')} />
            </Profiler>
        </>,
    );
    onRender.mockClear();
    formatY.mockClear();

    const gesture = startDrag('dragged', 20);
    act(() => gesture.update({ x: 270 }));

    expect(new Set(onRender.mock.calls.map(([id]) => id))).toEqual(new Set(['dragged']));
    expect(formatY).not.toHaveBeenCalled();
});

test('a null value splits the line', () => {
    renderCharts(
        <LineChart
            points={createPoints([1, 2, null, 4, 5])}
            formatX={String}
            {...createChartProps('line')}
        />,
    );

    const line = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill === 'none');

    expect(line.props.d.match(/M/g)).toHaveLength(2);
});

test('a point between two gaps is drawn as a dot', () => {
    const values = [...new Array(20).fill(1), null, 4, null];

    renderCharts(
        <LineChart points={createPoints(values)} formatX={String} {...createChartProps('line')} />,
    );

    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

test('zero has a bar and null has none', () => {
    renderCharts(<BarChart bars={createPoints([0, null, 9])} {...createChartProps('steps')} />);

    expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(2);
});

test('an axis label that would overlap its neighbour is omitted', () => {
    const bars = ['Week 1', 'Week 2', 'Week 3', 'Week 4'].map((label) => ({ y: 1, label }));

    renderCharts(<BarChart bars={bars} {...createChartProps('weeks')} />, 140);

    const labels = screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
    expect(labels.filter((label) => label.startsWith('Week'))).toEqual(['Week 1', 'Week 3']);
});

test('a constant series gets distinct integer ticks', () => {
    const { ticks } = createValueAxis([52, null, 52], String);

    expect(ticks.map(({ label }) => label)).toEqual(['52', '53', '54', '55']);
});

test('a position inside a long segment selects it, not a short neighbour with a nearer centre', () => {
    const segments = [
        { x: 50, start: 0, end: 100 },
        { x: 101, start: 100, end: 102 },
    ];

    expect(findNearestItem(segments, 95)).toBe(segments[0]);
});
