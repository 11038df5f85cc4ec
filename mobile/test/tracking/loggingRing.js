import { createNodeContext } from '../../dev/nodeContext';
import { LOG_ENCODERS } from '../../dev/ring/replyEncoders';
import { pairRing } from '../../src/services/ringPairing';
import { syncRing } from '../../src/services/syncRing';
import { DAY_MS, HOUR_MS, MINUTE_MS, getMinuteOfDay } from '../../src/utils/dates';

export const STEPS_PER_HOUR = 60;

const SLOT_MINUTES = 5;
const STEPS_PER_SLOT = (STEPS_PER_HOUR * SLOT_MINUTES) / 60;

const listDayEntries = (log, dayNumber) =>
    [...log]
        .filter(([wallTime]) => Math.floor(wallTime / DAY_MS) === dayNumber)
        .map(([wallTime, entry]) => ({ ...entry, minute: getMinuteOfDay(wallTime, 0) }));

/**
 * A paired context whose simulated ring logs by its own wall clock as real time passes, so a clock
 * change skips or repeats slots. `sleepRecords` are those that end on the ring's current day.
 */
export const createLoggingRingContext = async (isoTime) => {
    const logs = { heartRate: new Map(), hrv: new Map(), steps: new Map() };
    const sleepRecords = [];

    const readLog = ({ logType, daysAgo, wallTime }) => {
        const dayNumber = Math.floor(wallTime / DAY_MS) - daysAgo;
        return logType === 'sleep'
            ? LOG_ENCODERS.sleep(sleepRecords.map((record) => ({ ...record, daysAgo: 0 })))
            : LOG_ENCODERS[logType](listDayEntries(logs[logType], dayNumber), {
                  dayNumber,
                  daysAgo,
              });
    };

    const context = await createNodeContext({ isoTime, ringOptions: { readLog } });
    const { adapters, simulatedRing } = context;
    await pairRing(context, simulatedRing);

    const logSlot = (timestamp) => {
        const wallTime = timestamp + simulatedRing.utcOffset * MINUTE_MS;
        const hourStart = wallTime - (wallTime % HOUR_MS);
        const steps = (logs.steps.get(hourStart)?.steps ?? 0) + STEPS_PER_SLOT;
        logs.heartRate.set(wallTime, { slotMinutes: SLOT_MINUTES, value: 60 });
        logs.steps.set(hourStart, { steps, kcal: 1 });
    };

    /** Logs until `syncIsoTime`, whose UTC offset becomes the phone's, and then syncs. */
    const advanceAndSync = async (syncIsoTime) => {
        const endTime = Date.parse(syncIsoTime);
        for (
            let time = adapters.clock.getTime();
            time < endTime;
            time += SLOT_MINUTES * MINUTE_MS
        ) {
            logSlot(time);
        }
        adapters.clock.setTime(syncIsoTime);
        expect(await syncRing(context)).toBeNull();
    };

    return { context, sleepRecords, advanceAndSync };
};
