import { isLargeDrop } from '../clientTrends';
import { AS_PLANNED_SCORE, TRAIN_HARD_SCORE } from '../recovery';
import { SUFFICIENT_SLEEP_MINUTES } from './weeklyReview';

const MIN_AVERAGED_DAY_COUNT = 3;
const NOTABLE_SCORE_CHANGE = 4;
const RAPID_WEEKLY_LOSS_FRACTION = 0.01;
const LOW_MEAL_PCT = 60;
const LOW_STEP_GOAL_FRACTION = 0.8;

/** NaN for too few days, so that every comparison with the result is false. */
const getReliableAverage = (values, field) =>
    values.dayCount >= MIN_AVERAGED_DAY_COUNT ? (values[field] ?? NaN) : NaN;

const extractAverages = ({ summaries }) => {
    const [previousWeek, week] = summaries.slice(-2);
    const score = getReliableAverage(week.recovery, 'averageScore');
    return {
        score,
        scoreChange: score - getReliableAverage(previousWeek.recovery, 'averageScore'),
        sleepMinutes: getReliableAverage(week.sleep, 'averageMinutes'),
        steps: getReliableAverage(week.activity, 'averageSteps'),
    };
};

/** The first rule that applies is the suggestion. */
const RULES = {
    lowRecovery: ({ score }) => score < AS_PLANNED_SCORE,
    recoveryDrop: ({ score, scoreChange }) =>
        score < TRAIN_HARD_SCORE && isLargeDrop('recovery', scoreChange),
    rapidWeightLoss: ({ weight }) => weight.change < -RAPID_WEEKLY_LOSS_FRACTION * weight.value,
    shortSleep: ({ sleepMinutes }) => sleepMinutes < SUFFICIENT_SLEEP_MINUTES,
    missedWorkouts: ({ workouts, isFinished }) =>
        isFinished && workouts.value < workouts.plannedCount,
    missedMeals: ({ meals }) => meals.plannedCount > 0 && meals.value < LOW_MEAL_PCT,
    lowSteps: ({ steps, stepGoal }) => steps < LOW_STEP_GOAL_FRACTION * stepGoal,
    remainingWorkouts: ({ workouts }) => workouts.value < workouts.plannedCount,
    noWorkouts: ({ workouts }) => workouts.values.slice(-2).every((count) => count === 0),
    missingNights: ({ sleepMinutes }) => Number.isNaN(sleepMinutes),
    noChange: () => true,
};

/** Returns the rule's `name` with the averages that its text can quote. */
export const selectSuggestion = (review) => {
    const averages = extractAverages(review);
    const [name] = Object.entries(RULES).find(([, isApplicable]) =>
        isApplicable({ ...review, ...averages }),
    );
    return { name, ...averages };
};

/** @returns {'unknown' | 'low' | 'improved' | 'high' | 'declined' | 'steady'} */
export const classifyWeek = (review) => {
    const { score, scoreChange } = extractAverages(review);
    const conditions = {
        unknown: Number.isNaN(score),
        low: score < AS_PLANNED_SCORE,
        improved: scoreChange >= NOTABLE_SCORE_CHANGE,
        high: score >= TRAIN_HARD_SCORE,
        declined: scoreChange <= -NOTABLE_SCORE_CHANGE,
    };
    return Object.keys(conditions).find((name) => conditions[name]) ?? 'steady';
};
