import { toDayNumber } from '../../utils/dates';
import { computeSum } from '../../utils/math';

export const SMOOTHING_WINDOW_DAYS = 28;

const HALF_LIFE_DAYS = 5;

/**
 * Adds `trendKg` to each entry: the exponentially weighted mean of the entries in the window that
 * ends on its date. `entries` is sorted by date.
 */
export const addWeightTrend = (entries) => {
    const points = entries.map(({ date, weightKg }) => ({
        dayNumber: toDayNumber(date),
        weightKg,
    }));
    return entries.map((entry, index) => {
        const getAgeDays = ({ dayNumber }) => points[index].dayNumber - dayNumber;
        const getFactor = (point) => 0.5 ** (getAgeDays(point) / HALF_LIFE_DAYS);
        const windowPoints = points
            .slice(Math.max(0, index - SMOOTHING_WINDOW_DAYS), index + 1)
            .filter((point) => getAgeDays(point) < SMOOTHING_WINDOW_DAYS);
        const total = computeSum(windowPoints.map((point) => getFactor(point) * point.weightKg));
        return { ...entry, trendKg: total / computeSum(windowPoints.map(getFactor)) };
    });
};
