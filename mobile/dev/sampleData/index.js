import { seedRingHistory } from './ringHistory';

const HISTORY_DAYS = 90;

export const seedSampleHistory = async (context) => {
    await seedRingHistory(context, HISTORY_DAYS);
};
