import { classifyWeek, selectSuggestion } from '../../src/domain/review/suggestion';

/** With its defaults, no rule calls for a change. */
const createReview = ({
    dayCount = 7,
    score = 65,
    previousScore = score,
    sleepMinutes = 420,
    steps = 6400,
    workoutCount = 3,
    plannedWorkoutCount = 3,
    mealPct = 60,
    weightChangeKg = -0.8,
    isFinished = true,
}) => ({
    isFinished,
    stepGoal: 8000,
    summaries: [previousScore, score].map((averageScore) => ({
        recovery: { dayCount, averageScore },
        sleep: { dayCount, averageMinutes: sleepMinutes },
        activity: { dayCount, averageSteps: steps },
    })),
    workouts: {
        values: [workoutCount, workoutCount],
        value: workoutCount,
        plannedCount: plannedWorkoutCount,
    },
    meals: { value: mealPct, plannedCount: mealPct === null ? 0 : 28 },
    weight: { value: 80, change: weightChangeKg },
});

test.each([
    [{}, 'noChange'],
    [{ score: 52 }, 'lowRecovery'],
    [{ score: 52, sleepMinutes: 300, workoutCount: 0 }, 'lowRecovery'],
    [{ score: 60, previousScore: 70 }, 'recoveryDrop'],
    [{ score: 75, previousScore: 85 }, 'noChange'],
    [{ weightChangeKg: -0.9 }, 'rapidWeightLoss'],
    [{ sleepMinutes: 419 }, 'shortSleep'],
    [{ workoutCount: 2 }, 'missedWorkouts'],
    [{ workoutCount: 2, isFinished: false }, 'remainingWorkouts'],
    [{ mealPct: 59 }, 'missedMeals'],
    [{ steps: 6399 }, 'lowSteps'],
    [{ workoutCount: 0, plannedWorkoutCount: 0 }, 'noWorkouts'],
    [{ dayCount: 2, score: 30, sleepMinutes: 200, steps: 100 }, 'missingNights'],
    [{ score: null, mealPct: null, weightChangeKg: null }, 'noChange'],
])('the suggestion for %j is %s', (values, expectedName) => {
    expect(selectSuggestion(createReview(values)).name).toBe(expectedName);
});

test.each([
    [{ dayCount: 2 }, 'unknown'],
    [{ score: 52, previousScore: 40 }, 'low'],
    [{ previousScore: 61 }, 'improved'],
    [{ score: 72, previousScore: 80 }, 'high'],
    [{ previousScore: 69 }, 'declined'],
    [{ previousScore: 68 }, 'steady'],
])('a week with %j is classified as %s', (values, expectedClass) => {
    expect(classifyWeek(createReview(values))).toBe(expectedClass);
});
