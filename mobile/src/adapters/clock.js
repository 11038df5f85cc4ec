import moment from 'moment';

import { MINUTE_MS, SECOND_MS } from '../utils/dates';

const getTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const launchTimeZone = getTimeZone();

/** In Hermes, Date keeps the time zone of the launch, while Intl follows the phone's. */
const readUtcOffset = () => {
    const now = new Date();
    const timeZone = getTimeZone();
    if (timeZone === launchTimeZone) {
        return 0 - now.getTimezoneOffset();
    }
    const wallTime = moment.utc(now.toLocaleString('en-US', { timeZone }), 'M/D/YYYY, h:mm:ss A');
    return (wallTime.valueOf() - now.setUTCMilliseconds(0)) / MINUTE_MS;
};

let cache = { second: null, utcOffset: null };

/** Cached for a second, because components call it while rendering and Intl is slow. */
const getUtcOffset = () => {
    const second = Math.floor(Date.now() / SECOND_MS);
    if (cache.second !== second) {
        cache = { second, utcOffset: readUtcOffset() };
    }
    return cache.utcOffset;
};

export const clock = { getTime: () => Date.now(), getUtcOffset, getTimeZone };
