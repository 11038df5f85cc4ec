import moment from 'moment';

import { clampValue } from '../../utils/math';
import { createBatch, toWallTime } from './batch';
import { createSetTimeCommand } from './deviceCommands';
import {
    createHeartRateLogCommand,
    createHrvLogCommand,
    createStepsLogCommand,
} from './logCommands';
import { HISTORY_DAYS } from './protocol';
import { appendClockPeriod, getRingDayNumber, getWallTime } from './ringClock';
import { createSleepCommand } from './sleepCommand';

const encodeHex = (packet) =>
    Array.from(packet, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** The ring has no sequence numbers, so a batch is one day and its `seq` is the day number. */
export const createHistoryReader = ({ channel, clock, driverState }) => {
    const { clockPeriods: periods, hasHrv, sleepRequestForm } = driverState;
    const loggedReplies = [];
    let sleepRecords = [];

    const getRingDay = () => getRingDayNumber(periods, clock.getTime());

    const readLog = (label, command) => {
        const packets = [];
        loggedReplies.push({ ...label, packets });
        return channel.sendCommand(command, packets);
    };

    /** Replies count days back from the ring's today, so a read across midnight is repeated. */
    const readWithinOneDay = async (read) => {
        const today = getRingDay();
        const result = await read(today);
        return getRingDay() === today ? result : read(getRingDay());
    };

    const readSleep = async (firstDay, today) => {
        const command = createSleepCommand({
            form: sleepRequestForm,
            isTodayOnly: firstDay === today,
        });
        const records = await readLog({ logType: 'sleep' }, command);
        return records
            .filter(({ daysAgo }) => daysAgo < HISTORY_DAYS)
            .map((record) => ({ ...record, dayNumber: today - record.daysAgo }));
    };

    const readDay = async (dayNumber, today) => {
        const daysAgo = today - dayNumber;
        const readDayLog = (logType, createLogCommand) =>
            readLog({ logType, daysAgo }, createLogCommand({ dayNumber, daysAgo }));
        return {
            heartRate: await readDayLog('heartRate', createHeartRateLogCommand),
            hrv: hasHrv ? await readDayLog('hrv', createHrvLogCommand) : [],
            steps: await readDayLog('steps', createStepsLogCommand),
        };
    };

    async function* readBatches(lastSeq) {
        const lastDay = getRingDay();
        const firstDay = clampValue((lastSeq ?? 0) + 1, lastDay - HISTORY_DAYS + 1, lastDay);
        if (sleepRequestForm) {
            sleepRecords = await readWithinOneDay((today) => readSleep(firstDay, today));
        }
        const getSleepOfDay = (dayNumber) =>
            sleepRecords.filter(
                (record) => clampValue(record.dayNumber, firstDay, lastDay) === dayNumber,
            );

        for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber += 1) {
            const dayLogs = await readWithinOneDay((today) => readDay(dayNumber, today));
            const logs = { ...dayLogs, sleep: getSleepOfDay(dayNumber) };
            yield createBatch({ periods, dayNumber, daysAgo: lastDay - dayNumber, logs });
        }
    }

    /** Also runs with an unchanged offset, because the clock drifts and resets with the battery. */
    const updateClock = async () => {
        const now = clock.getTime();
        const clockPeriods = appendClockPeriod(periods, {
            utcOffset: clock.getUtcOffset(),
            start: now,
            earlierSleepStarts: sleepRecords.map((record) =>
                toWallTime(record.dayNumber, record.startMinute),
            ),
        });
        // The acknowledged write has changed the clock, so a lost reply must not discard the period.
        await channel.writeRequest(createSetTimeCommand(getWallTime(clockPeriods, now)));
        return { ...driverState, clockPeriods };
    };

    const getSyncLog = () => ({
        syncedAt: moment(clock.getTime()).utcOffset(periods.at(-1).utcOffset).format(),
        timeZone: clock.getTimeZone(),
        replies: loggedReplies.map((reply) => ({
            ...reply,
            packets: reply.packets.map(encodeHex),
        })),
    });

    return { readBatches, updateClock, getSyncLog };
};
