import { seedMealHistory } from './mealHistory';
import { seedRingHistory } from './ringHistory';
import { seedTrainingHistory } from './trainingHistory';
import { seedWeightHistory } from './weightHistory';

const HISTORY_DAYS = 90;

export const seedSampleHistory = async (context, { isPremium }) => {
    await seedRingHistory(context, HISTORY_DAYS);
    await seedWeightHistory(context, HISTORY_DAYS);
    await seedTrainingHistory(context, { isPremium });
    await seedMealHistory(context, { isPremium });
};
