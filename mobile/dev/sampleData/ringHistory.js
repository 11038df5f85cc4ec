import { runTransaction } from '../../src/database/sql';
import { createBatch } from '../../src/ring/colmi/batch';
import { createClockPeriods, getWallTime } from '../../src/ring/colmi/ringClock';
import { storeRingBatch } from '../../src/services/storeRingBatch';
import { getWearerDay } from '../ring/wearerLogs';

/** The simulated wearer's last `dayCount` days, oldest first and ending with today so far. */
export const createWearerBatches = (clock, dayCount, seed) => {
    const periods = createClockPeriods(clock.getUtcOffset());
    const wallTime = getWallTime(periods, clock.getTime());
    return Array.from({ length: dayCount }, (_, index) =>
        createBatch({
            periods,
            ...getWearerDay({ wallTime, daysAgo: dayCount - 1 - index, seed }),
        }),
    );
};

export const storeRingBatches = ({ adapters, database }, batches) =>
    runTransaction(database, async (transaction) => {
        for (const batch of batches) {
            await storeRingBatch(transaction, batch, adapters.clock.getTime());
        }
    });

export const seedRingHistory = (context, dayCount, seed) =>
    storeRingBatches(context, createWearerBatches(context.adapters.clock, dayCount, seed));
