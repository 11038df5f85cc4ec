import { compareWithUsualRange, computeUsualRange, listTrendDays } from '../../src/domain/trends';
import { addDays } from '../../src/utils/dates';

const TODAY = '2027-01-08';

const createDetails = (valuesByDaysAgo) => ({
    date: TODAY,
    summaries: Object.entries(valuesByDaysAgo).map(([daysAgo, hrvMs]) => ({
        date: addDays(TODAY, -daysAgo),
        hrvMs,
    })),
});

test.each([
    ['2027-01-08', '2027-01-02', '2027-01-08'],
    ['2027-01-02', '2027-01-02', '2027-01-08'],
    ['2027-01-01', '2026-12-26', '2027-01-01'],
])('the 7-day period of %s runs from %s to %s', (date, firstDate, lastDate) => {
    const days = listTrendDays({ summaries: [], date, today: TODAY }, 7);

    expect([days[0].date, days.at(-1).date]).toEqual([firstDate, lastDate]);
});

test('the usual range covers only the 14 days before the date', () => {
    const details = createDetails({ 0: 200, 1: 40, 2: 60, 3: null, 4: 40, 14: 60, 15: 200 });

    expect(computeUsualRange(details, 'hrvMs')).toEqual({ min: 40, max: 60 });
});

test('two values give no usual range', () => {
    expect(computeUsualRange(createDetails({ 1: 40, 2: 60 }), 'hrvMs')).toBeNull();
});

test.each([
    [49, 'below'],
    [50, 'within'],
    [54, 'within'],
    [55, 'above'],
])('%i is %s a range that is shown as 50–54', (value, expected) => {
    expect(compareWithUsualRange(value, { min: 50.3, max: 53.6 })).toBe(expected);
});
