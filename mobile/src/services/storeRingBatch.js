import { insertHeartSamples } from '../database/heartSamples';
import { upsertSleepRecords } from '../database/sleep';
import { upsertStepBuckets } from '../database/stepBuckets';
import { estimateActiveMinutes } from '../domain/activity';
import { prepareHeartSamples } from '../domain/heartSamples';
import { HOUR_MS, addDays, toLocalDate } from '../utils/dates';
import { deriveDailyValues } from './deriveDailyValues';

/** New sleep can turn naps from this long before it into part of a night. */
const NAP_MARGIN_MS = 12 * HOUR_MS;

/** @param {import('../ring/ringTransport').RingBatch} batch */
export const storeRingBatch = async (transaction, batch, now) => {
    const stepBuckets = batch.stepBuckets
        .filter(({ hourStart }) => hourStart <= now)
        .map((bucket) => ({ ...bucket, activeMinutes: estimateActiveMinutes(bucket.steps) }));
    const sleepRecords = batch.sleepRecords.filter(({ start }) => start <= now);

    await insertHeartSamples(transaction, prepareHeartSamples(batch, now));
    await upsertStepBuckets(transaction, stepBuckets);
    await upsertSleepRecords(transaction, sleepRecords);

    const sleepDates = sleepRecords.map(({ start, utcOffset }) =>
        toLocalDate(start - NAP_MARGIN_MS, utcOffset),
    );
    const [firstDate] = [batch.date, ...sleepDates].sort();
    // A night that ends in the evening belongs to the next date.
    await deriveDailyValues(transaction, firstDate, addDays(batch.date, 1));
};
