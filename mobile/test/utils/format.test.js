import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/dates';
import {
    formatDateRange,
    formatDuration,
    formatError,
    formatNumber,
    formatRelativeTime,
} from '../../src/utils/format';

test.each([
    [34, '34m'],
    [429, '7h 09m'],
    [119.6, '2h 00m'],
])('%d minutes are %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
    [-MINUTE_MS, 'just now'],
    [2 * MINUTE_MS, '2 min ago'],
    [HOUR_MS, '1 hour ago'],
    [3 * DAY_MS, '3 days ago'],
])('an age of %i ms is "%s"', (ageMs, expectedText) => {
    expect(formatRelativeTime(0, ageMs)).toBe(expectedText);
});

test('a date range across months names both', () => {
    expect(formatDateRange('2026-12-28', '2027-01-03')).toBe('28 Dec – 3 Jan');
});

test('a small negative number rounds to an unsigned 0', () => {
    expect(formatNumber(-0.2)).toBe('0');
});

test('an unexpected error gets the general text', () => {
    expect(formatError(new TypeError('x is undefined'))).toBe(
        'Something went wrong. Please try again.',
    );
});
