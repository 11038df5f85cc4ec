import moment from 'moment';

/** A clock that moves only when told to. `isoTime` carries the phone's UTC offset. */
export const createFixedClock = (isoTime, timeZone = 'UTC') => {
    let time = moment.parseZone(isoTime);
    return {
        getTime: () => time.valueOf(),
        getUtcOffset: () => time.utcOffset(),
        getUtcOffsetAt: () => time.utcOffset(),
        getTimeZone: () => timeZone,
        setTime: (newIsoTime) => {
            time = moment.parseZone(newIsoTime);
        },
        advanceTime: (milliseconds) => {
            time.add(milliseconds, 'milliseconds');
        },
    };
};
