import { getProfile } from '../../src/database/profile';
import { runTransaction } from '../../src/database/sql';
import { upsertWeightEntries } from '../../src/database/weightEntries';
import { WEIGHT_KG_RANGE } from '../../src/domain/profile';
import { addDays, getToday } from '../../src/utils/dates';
import { clampValue, roundToDecimals } from '../../src/utils/math';
import { createRandom } from '../random';

const LOGGED_FRACTION = 0.7;
const DAILY_DEVIATION_KG = 0.3;
const TOTAL_LOSS_KG = 7;
const LOSS_TIME_CONSTANT_DAYS = 150;

/** A gradual loss that ends today at the profile's weight. */
export const seedWeightHistory = ({ adapters, database }, dayCount) =>
    runTransaction(database, async (transaction) => {
        const today = getToday(adapters.clock);
        const { weightKg } = await getProfile(transaction);
        const random = createRandom(dayCount);
        const entries = Array.from({ length: dayCount - 1 }, (_, index) => {
            const ageDays = index + 1;
            const excessKg = TOTAL_LOSS_KG * (1 - Math.exp(-ageDays / LOSS_TIME_CONSTANT_DAYS));
            const measuredKg = random.drawNormal(weightKg + excessKg, DAILY_DEVIATION_KG);
            return {
                date: addDays(today, -ageDays),
                weightKg: clampValue(
                    roundToDecimals(measuredKg, 1),
                    WEIGHT_KG_RANGE.min,
                    WEIGHT_KG_RANGE.max,
                ),
            };
        }).filter(() => random.drawFraction() < LOGGED_FRACTION);
        await upsertWeightEntries(transaction, [...entries, { date: today, weightKg }]);
    });
