import moment from 'moment';

import { MINUTE_MS, SECOND_MS } from '../utils/dates';

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const launchTimeZone = getTimeZone();

/** In Hermes, Date keeps the time zone of the launch, while Intl follows the phone's. */
const getUtcOffsetAt = (timestamp) => {
    const date = new Date(timestamp);
    const timeZone = getTimeZone();
    if (timeZone === launchTimeZone) {
        return 0 - date.getTimezoneOffset();
    }
    const wallTime = moment.utc(date.toLocaleString('en-US', { timeZone }), 'M/D/YYYY, h:mm:ss A');
    return (wallTime.valueOf() - date.setUTCMilliseconds(0)) / MINUTE_MS;
};

let cache = { second: null, utcOffset: null };

/** Cached for a second, because components call it while rendering and Intl is slow. */
const getUtcOffset = () => {
    const second = Math.floor(Date.now() / SECOND_MS);
    if (cache.second !== second) {
        cache = { second, utcOffset: getUtcOffsetAt(Date.now()) };
    }
    return cache.utcOffset;
};

export const clock = { getTime: () => Date.now(), getUtcOffset, getUtcOffsetAt, getTimeZone };
