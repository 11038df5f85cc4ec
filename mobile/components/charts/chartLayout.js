import { scaleLinear } from 'd3-scale';

import { clampValue } from '../../src/utils/math';

const PADDING_TOP = 10;
const X_AXIS_HEIGHT = 22;
const LABEL_GAP = 8;
// The mean advance of Inter at the axis font size. SVG text cannot be measured before it is drawn.
const CHARACTER_WIDTH = 6.4;
const Y_INTERVAL_COUNT = 3;

/** Returns the plot's edges in pixels, and the scales that map the domains onto them. */
export const createChartLayout = ({ width, height, xAxis, yAxis, referenceLine }) => {
    const labels = [...yAxis.ticks.map(({ label }) => label), referenceLine?.label ?? ''];
    const axisWidth = LABEL_GAP + CHARACTER_WIDTH * Math.max(...labels.map(({ length }) => length));
    const [left, right] = yAxis.isOnLeft ? [axisWidth, width] : [0, width - axisWidth];
    const bottom = height - X_AXIS_HEIGHT;
    return {
        width,
        left,
        right,
        top: PADDING_TOP,
        bottom,
        scaleX: scaleLinear(xAxis.domain, [left, right]),
        scaleY: scaleLinear(yAxis.domain, [bottom, PADDING_TOP]),
    };
};

const createAxis = (scale, formatLabel) => ({
    domain: scale.domain(),
    ticks: scale.ticks(Y_INTERVAL_COUNT).map((value) => ({ value, label: formatLabel(value) })),
});

/** The domain spans at least one unit per interval, so that every tick is an integer. */
const createScale = (values) => {
    const numbers = values.filter(Number.isFinite);
    const min = numbers.length > 0 ? Math.min(...numbers) : 0;
    return scaleLinear().domain([min, Math.max(...numbers, min + Y_INTERVAL_COUNT)]);
};

/** An axis that covers `values` and has a tick at each end. Null values are ignored. */
export const createValueAxis = (values, formatLabel) =>
    createAxis(createScale(values).nice(Y_INTERVAL_COUNT), formatLabel);

/** An axis from 0 to just above the largest of `values`. */
export const createZeroBasedAxis = (values, formatLabel) =>
    createAxis(createScale([0, ...values]).nice(), formatLabel);

/** Returns the item nearest to `value`. An item covers `x`, or the range from `start` to `end`. */
export const findNearestItem = (items, value) => {
    const getDistance = ({ x, start = x, end = x }) => Math.max(start - value, value - end, 0);
    return items.reduce(
        (nearest, item) => (getDistance(item) < getDistance(nearest) ? item : nearest),
        items[0],
    );
};

/** An axis with one equal slot per index. An index without a label has no tick. */
export const createIndexAxis = (labels) => ({
    domain: [-0.5, labels.length - 0.5],
    ticks: labels.flatMap((label, index) => (label ? [{ value: index, label }] : [])),
});

/** Adds the pixel `x` of each label's centre, inside the chart. An overlapping label is omitted. */
export const positionXLabels = (ticks, { width, scaleX }) => {
    const labels = [];
    let minLeft = 0;
    for (const tick of ticks) {
        const halfWidth = (CHARACTER_WIDTH * tick.label.length) / 2;
        const x = clampValue(scaleX(tick.value), halfWidth, width - halfWidth);
        if (x - halfWidth >= minLeft) {
            labels.push({ ...tick, x });
            minLeft = x + halfWidth + LABEL_GAP / 2;
        }
    }
    return labels;
};

/** An axis with a tick on each multiple of `step`. A descending `domain` inverts it. */
export const createSteppedAxis = (domain, step, formatLabel) => {
    const firstIndex = Math.ceil(Math.min(...domain) / step);
    const tickCount = Math.floor(Math.max(...domain) / step) - firstIndex + 1;
    const values = Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
    return { domain, ticks: values.map((value) => ({ value, label: formatLabel(value) })) };
};
