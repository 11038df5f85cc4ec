import { addDays, countDaysBetween, listDates } from '../utils/dates';
import { computeMean } from '../utils/math';
import { BASELINE_DAYS, CALIBRATION_NIGHTS } from './recovery';

export const SHORT_TREND_DAYS = 7;
export const LONG_TREND_DAYS = 30;

/**
 * Returns one summary per date of the `dayCount` days that hold `date`; a date without data has
 * only its `date`. Periods count back from `today`, so selecting a day does not move its chart.
 */
export const listTrendDays = ({ summaries, date, today }, dayCount) => {
    const lastDate = addDays(date, countDaysBetween(date, today) % dayCount);
    return listDates(addDays(lastDate, 1 - dayCount), lastDate).map(
        (trendDate) =>
            summaries.find((summary) => summary.date === trendDate) ?? { date: trendDate },
    );
};

/** The mean of `field` over the baseline days ± one standard deviation. Null with too few values. */
export const computeUsualRange = ({ summaries, date }, field) => {
    const firstDate = addDays(date, -BASELINE_DAYS);
    const values = summaries
        .filter((summary) => summary.date >= firstDate && summary.date < date)
        .map((summary) => summary[field])
        .filter(Number.isFinite);
    if (values.length < CALIBRATION_NIGHTS) {
        return null;
    }
    const mean = computeMean(values);
    const deviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
    return { min: mean - deviation, max: mean + deviation };
};

/**
 * Compares the rounded numbers, so that the result agrees with those on the screen.
 *
 * @returns {'below' | 'within' | 'above'}
 */
export const compareWithUsualRange = (value, { min, max }) => {
    if (Math.round(value) < Math.round(min)) {
        return 'below';
    }
    return Math.round(value) > Math.round(max) ? 'above' : 'within';
};
