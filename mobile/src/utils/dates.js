// A date is a 'YYYY-MM-DD' string, a timestamp is Unix milliseconds, a UTC offset is minutes.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

/** Days since 1970-01-01. */
export const toDayNumber = (date) => Date.parse(date) / DAY_MS;

export const toLocalDate = (timestamp, utcOffset) =>
    new Date(timestamp + utcOffset * MINUTE_MS).toISOString().slice(0, 10);

export const fromDayNumber = (dayNumber) => toLocalDate(dayNumber * DAY_MS, 0);

export const getMinuteOfDay = (timestamp, utcOffset) =>
    (Math.floor(timestamp / MINUTE_MS) + utcOffset) % MINUTES_PER_DAY;

export const getToday = (clock) => toLocalDate(clock.getTime(), clock.getUtcOffset());

export const addDays = (date, dayCount) => fromDayNumber(toDayNumber(date) + dayCount);

export const countDaysBetween = (firstDate, lastDate) =>
    toDayNumber(lastDate) - toDayNumber(firstDate);

/** Both ends are included. */
export const listDates = (firstDate, lastDate) =>
    Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
        addDays(firstDate, index),
    );

/** Monday is 0. */
const getWeekdayIndex = (date) => (new Date(date).getUTCDay() + 6) % 7;

export const getWeekStart = (date) => addDays(date, -getWeekdayIndex(date));
