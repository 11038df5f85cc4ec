import { insertHeartSamples } from '../database/heartSamples';
import { upsertSleepRecords } from '../database/sleep';
import { upsertStepBuckets } from '../database/stepBuckets';
import { estimateActiveMinutes } from '../domain/activity';
import { prepareHeartSamples } from '../domain/heartSamples';
import { addDays } from '../utils/dates';
import { deriveDailyValues } from './deriveDailyValues';

/** @param {import('../ring/ringTransport').RingBatch} batch */
export const storeRingBatch = async (transaction, batch, now) => {
    const stepBuckets = batch.stepBuckets
        .filter(({ hourStart }) => hourStart <= now)
        .map((bucket) => ({ ...bucket, activeMinutes: estimateActiveMinutes(bucket.steps) }));
    const sleepRecords = batch.sleepRecords.filter(({ start }) => start <= now);

    await insertHeartSamples(transaction, prepareHeartSamples(batch, now));
    await upsertStepBuckets(transaction, stepBuckets);
    await upsertSleepRecords(transaction, sleepRecords);

    // New sleep can join a nap of the date before, or belong to the date after.
    const [firstDate] = [batch.date, ...sleepRecords.map(({ date }) => date)].sort();
    await deriveDailyValues(transaction, addDays(firstDate, -1), addDays(batch.date, 1));
};
