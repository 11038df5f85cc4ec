import { HISTORY_DAYS } from '../../src/ring/colmi/protocol';
import { DAY_MS, getMinuteOfDay } from '../../src/utils/dates';
import { LOG_ENCODERS } from './replyEncoders';
import { generateDayLogs } from './wearer';

/** Returns the wearer's logs of the day `daysAgo`, as the ring holds them at `wallTime`. */
export const getWearerDay = ({ wallTime, daysAgo, seed }) => {
    const dayNumber = Math.floor(wallTime / DAY_MS) - daysAgo;
    const lastMinute = daysAgo === 0 ? getMinuteOfDay(wallTime, 0) : undefined;
    return { dayNumber, daysAgo, logs: generateDayLogs({ dayNumber, lastMinute, seed }) };
};

/** The default `readLog` of the simulated ring. For sleep, `daysAgo` is the oldest day to send. */
export const readWearerLog = ({ logType, daysAgo, wallTime }) => {
    if (logType === 'sleep') {
        const days = Array.from({ length: Math.min(daysAgo + 1, HISTORY_DAYS) }, (_, index) =>
            getWearerDay({ wallTime, daysAgo: index }),
        );
        return LOG_ENCODERS.sleep(
            days
                .reverse()
                .flatMap((day) =>
                    day.logs.sleep.map((record) => ({ ...record, daysAgo: day.daysAgo })),
                ),
        );
    }
    const day = getWearerDay({ wallTime, daysAgo });
    const isStored = daysAgo >= 0 && daysAgo < HISTORY_DAYS;
    return LOG_ENCODERS[logType](isStored ? day.logs[logType] : [], day);
};
