// A workout repeats each week on `day` (0 to 6). In its exercises, a number holds for every week
// and an array gives one value per week.

const planReps = (exerciseId, sets, reps, restSec) => ({ exerciseId, sets, reps, restSec });

const planSeconds = (exerciseId, sets, seconds, restSec) => ({
    exerciseId,
    sets,
    seconds,
    restSec,
});

const toSeconds = (minutes) => (Array.isArray(minutes) ? minutes.map(toSeconds) : minutes * 60);

const planMinutes = (exerciseId, minutes) => planSeconds(exerciseId, 1, toSeconds(minutes), 0);

const FOUR_WEEK_SETS = [2, 3, 3, 2];
const SIX_WEEK_SETS = [3, 3, 3, 2, 3, 3];
const SIX_WEEK_MAIN_SETS = [3, 3, 4, 2, 4, 5];
const SIX_WEEK_ROUNDS = [4, 5, 6, 3, 6, 8];
const SIX_WEEK_SECONDS = [30, 30, 40, 30, 45, 45];
const SIX_WEEK_REPS = [10, 12, 14, 10, 16, 18];
const EIGHT_WEEK_SETS = [3, 3, 3, 2, 3, 3, 3, 2];
const EIGHT_WEEK_MAIN_SETS = [3, 3, 4, 2, 4, 5, 5, 2];
const EIGHT_WEEK_MAIN_REPS = [8, 8, 8, 8, 6, 6, 5, 5];

export const PROGRAMME_TEMPLATES = [
    {
        id: 'fresh-start',
        title: 'Fresh Start',
        goal: 'general_health',
        setting: 'home',
        level: 'beginner',
        icon: 'human-handsup',
        premium: false,
        weeks: 4,
        lighterWeeks: [4],
        description:
            'Three short workouts a week that teach you to squat, push, hinge and brace. All you need is a chair and some floor.',
        workouts: [
            {
                day: 0,
                title: 'Full body basics',
                exercises: [
                    planReps('bodyweight-squat', FOUR_WEEK_SETS, [10, 10, 14, 12], 60),
                    planReps('incline-press-up', FOUR_WEEK_SETS, [8, 8, 12, 10], 60),
                    planReps('glute-bridge', FOUR_WEEK_SETS, [10, 12, 15, 12], 45),
                    planSeconds('plank', FOUR_WEEK_SETS, [20, 25, 35, 30], 45),
                ],
            },
            {
                day: 2,
                title: 'Walk and core',
                exercises: [
                    planMinutes('brisk-walk', [15, 20, 25, 15]),
                    planReps('dead-bug', 2, [8, 10, 14, 10], 45),
                    planReps('bird-dog', 2, [8, 10, 14, 10], 45),
                    planSeconds('cat-cow', 1, 60, 0),
                ],
            },
            {
                day: 4,
                title: 'Strength and balance',
                exercises: [
                    planReps('reverse-lunge', FOUR_WEEK_SETS, [10, 12, 16, 12], 60),
                    planReps('kneeling-press-up', FOUR_WEEK_SETS, [6, 6, 10, 8], 60),
                    planReps('reverse-snow-angel', FOUR_WEEK_SETS, [8, 10, 12, 10], 45),
                    planSeconds('side-plank', 2, [15, 20, 30, 20], 30),
                ],
            },
        ],
    },
    {
        id: 'first-5k',
        title: 'First 5K',
        goal: 'endurance',
        setting: 'outdoors',
        level: 'beginner',
        icon: 'run-fast',
        premium: true,
        weeks: 8,
        lighterWeeks: [4],
        description:
            'Begin with one minute of jogging at a time and finish by running for 35, which is about 5 km at an easy pace. The timer calls every interval.',
        workouts: [
            {
                day: 0,
                title: 'Run and walk',
                exercises: [
                    planMinutes('brisk-walk', 5),
                    planSeconds(
                        'run-walk',
                        [8, 7, 5, 4, 4, 3, 3, 2],
                        toSeconds([1, 1.5, 3, 2, 4, 7, 8, 12]),
                        90,
                    ),
                    planSeconds('calf-stretch', 2, 30, 10),
                ],
            },
            {
                day: 2,
                title: 'Run and strengthen',
                exercises: [
                    planMinutes('brisk-walk', 5),
                    planSeconds(
                        'run-walk',
                        [6, 6, 6, 4, 4, 3, 2, 2],
                        toSeconds([1, 1.5, 2, 2, 4, 6, 10, 8]),
                        90,
                    ),
                    planReps('calf-raise', 2, [12, 12, 15, 10, 15, 18, 20, 12], 45),
                    planReps('glute-bridge', 2, [12, 12, 15, 10, 15, 18, 20, 12], 45),
                ],
            },
            {
                day: 5,
                title: 'Long run',
                exercises: [
                    planMinutes('brisk-walk', 5),
                    planSeconds(
                        'easy-run',
                        [5, 4, 4, 3, 3, 2, 1, 1],
                        toSeconds([2, 3, 4, 4, 7, 13, 28, 35]),
                        120,
                    ),
                    planSeconds('hamstring-stretch', 2, 30, 10),
                ],
            },
        ],
    },
    {
        id: 'strength-foundations',
        title: 'Strength Foundations',
        goal: 'build_strength',
        setting: 'gym',
        level: 'intermediate',
        icon: 'weight-lifter',
        premium: true,
        weeks: 8,
        lighterWeeks: [4, 8],
        description:
            'Squat, bench and deadlift once a week each. The first month builds your technique with sets of eight, and the second moves to heavier sixes and fives.',
        workouts: [
            {
                day: 0,
                title: 'Full body strength',
                exercises: [
                    planReps('deadlift', EIGHT_WEEK_SETS, 5, 180),
                    planReps('overhead-press', EIGHT_WEEK_MAIN_SETS, EIGHT_WEEK_MAIN_REPS, 120),
                    planReps('lat-pulldown', EIGHT_WEEK_SETS, 10, 90),
                    planReps('leg-press', EIGHT_WEEK_SETS, 10, 90),
                    planSeconds('farmers-carry', 2, [30, 35, 40, 30, 45, 50, 60, 40], 60),
                ],
            },
            {
                day: 2,
                title: 'Upper body strength',
                exercises: [
                    planReps('bench-press', EIGHT_WEEK_MAIN_SETS, EIGHT_WEEK_MAIN_REPS, 120),
                    planReps('barbell-row', EIGHT_WEEK_MAIN_SETS, 8, 120),
                    planReps('incline-dumbbell-press', EIGHT_WEEK_SETS, 10, 90),
                    planReps('face-pull', EIGHT_WEEK_SETS, 15, 60),
                    planReps('biceps-curl', 2, 12, 60),
                ],
            },
            {
                day: 4,
                title: 'Lower body strength',
                exercises: [
                    planReps('back-squat', EIGHT_WEEK_MAIN_SETS, EIGHT_WEEK_MAIN_REPS, 120),
                    planReps('romanian-deadlift', EIGHT_WEEK_SETS, 10, 120),
                    planReps('walking-lunge', EIGHT_WEEK_SETS, 12, 90),
                    planSeconds('plank', EIGHT_WEEK_SETS, [30, 40, 45, 30, 50, 55, 60, 45], 60),
                ],
            },
        ],
    },
    {
        id: 'living-room-burn',
        title: 'Living Room Burn',
        goal: 'lose_fat',
        setting: 'home',
        level: 'beginner',
        icon: 'fire',
        premium: true,
        weeks: 6,
        lighterWeeks: [4],
        description:
            'Bodyweight strength to keep your muscle, short intervals to raise your pulse, and one long walk a week. Every jump has a quieter swap.',
        workouts: [
            {
                day: 0,
                title: 'Legs and intervals',
                exercises: [
                    planReps('bodyweight-squat', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planReps('reverse-lunge', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planReps('glute-bridge', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planSeconds('jumping-jacks', SIX_WEEK_ROUNDS, SIX_WEEK_SECONDS, 30),
                ],
            },
            {
                day: 1,
                title: 'Upper body and core',
                exercises: [
                    planReps('kneeling-press-up', SIX_WEEK_SETS, [8, 9, 10, 8, 12, 14], 60),
                    planReps('reverse-snow-angel', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planReps('bicycle-crunch', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planSeconds('shadow-boxing', SIX_WEEK_ROUNDS, 60, 30),
                ],
            },
            {
                day: 3,
                title: 'Full body intervals',
                exercises: [
                    planMinutes('marching', 3),
                    planSeconds('skater-hop', SIX_WEEK_MAIN_SETS, SIX_WEEK_SECONDS, 30),
                    planSeconds('mountain-climber', SIX_WEEK_MAIN_SETS, SIX_WEEK_SECONDS, 30),
                    planSeconds('burpee', SIX_WEEK_SETS, [20, 20, 25, 20, 30, 30], 45),
                ],
            },
            {
                day: 5,
                title: 'Long walk',
                exercises: [
                    planMinutes('brisk-walk', [30, 35, 40, 30, 45, 50]),
                    planSeconds('hip-flexor-stretch', 2, 30, 10),
                ],
            },
        ],
    },
    {
        id: 'lift-and-lean',
        title: 'Lift and Lean',
        goal: 'lose_fat',
        setting: 'gym',
        level: 'intermediate',
        icon: 'kettlebell',
        premium: true,
        weeks: 6,
        lighterWeeks: [4],
        description:
            'Three full body gym workouts a week, each ending with cardio. Lifting helps you hold on to muscle while you eat a little less.',
        workouts: [
            {
                day: 0,
                title: 'Squat, row and ride',
                exercises: [
                    planReps('goblet-squat', SIX_WEEK_MAIN_SETS, 12, 75),
                    planReps('seated-row', SIX_WEEK_MAIN_SETS, 12, 75),
                    planReps('chest-press', SIX_WEEK_SETS, 12, 60),
                    planSeconds('bike-intervals', SIX_WEEK_ROUNDS, 30, 60),
                ],
            },
            {
                day: 2,
                title: 'Hinge, press and climb',
                exercises: [
                    planReps('romanian-deadlift', SIX_WEEK_MAIN_SETS, 10, 90),
                    planReps('shoulder-press', SIX_WEEK_SETS, 10, 75),
                    planReps('pallof-press', SIX_WEEK_SETS, 10, 45),
                    planMinutes('incline-walk', [12, 15, 18, 12, 20, 25]),
                ],
            },
            {
                day: 4,
                title: 'Push, pull and swing',
                exercises: [
                    planReps('leg-press', SIX_WEEK_MAIN_SETS, 12, 90),
                    planReps('lat-pulldown', SIX_WEEK_SETS, 10, 75),
                    planReps('dumbbell-bench-press', SIX_WEEK_SETS, 10, 75),
                    planReps('kettlebell-swing', SIX_WEEK_SETS, 15, 60),
                    planMinutes('rowing', [6, 8, 10, 6, 10, 12]),
                ],
            },
        ],
    },
    {
        id: 'dumbbell-strength',
        title: 'Dumbbell Strength',
        goal: 'build_strength',
        setting: 'home',
        level: 'intermediate',
        icon: 'dumbbell',
        premium: true,
        weeks: 6,
        lighterWeeks: [4],
        description:
            'Two upper and two lower body days a week with a pair of adjustable dumbbells. No bench needed.',
        workouts: [
            {
                day: 0,
                title: 'Chest and back',
                exercises: [
                    planReps('floor-press', SIX_WEEK_MAIN_SETS, [10, 10, 10, 10, 8, 8], 90),
                    planReps('one-arm-row', SIX_WEEK_MAIN_SETS, [10, 10, 10, 10, 8, 8], 90),
                    planReps('dumbbell-pullover', SIX_WEEK_SETS, 12, 60),
                    planReps('hammer-curl', SIX_WEEK_SETS, 12, 60),
                ],
            },
            {
                day: 1,
                title: 'Squat day',
                exercises: [
                    planReps('goblet-squat', SIX_WEEK_MAIN_SETS, [10, 10, 10, 10, 8, 8], 90),
                    planReps('walking-lunge', SIX_WEEK_SETS, 12, 90),
                    planReps('calf-raise', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planSeconds('hollow-hold', SIX_WEEK_SETS, [20, 20, 25, 20, 30, 35], 45),
                ],
            },
            {
                day: 3,
                title: 'Shoulders and arms',
                exercises: [
                    planReps('shoulder-press', SIX_WEEK_MAIN_SETS, [10, 10, 10, 10, 8, 8], 90),
                    planReps('bent-over-row', SIX_WEEK_SETS, 10, 90),
                    planReps('lateral-raise', SIX_WEEK_SETS, 12, 60),
                    planReps('triceps-extension', SIX_WEEK_SETS, 12, 60),
                ],
            },
            {
                day: 4,
                title: 'Hinge day',
                exercises: [
                    planReps('dumbbell-romanian-deadlift', SIX_WEEK_MAIN_SETS, 10, 90),
                    planReps('split-squat', SIX_WEEK_SETS, 8, 90),
                    planReps('single-leg-bridge', SIX_WEEK_SETS, [8, 10, 12, 8, 12, 15], 60),
                    planSeconds('side-plank', 2, SIX_WEEK_SECONDS, 30),
                ],
            },
        ],
    },
    {
        id: 'home-stamina',
        title: 'Home Stamina',
        goal: 'endurance',
        setting: 'home',
        level: 'beginner',
        icon: 'heart-pulse',
        premium: true,
        weeks: 6,
        lighterWeeks: [4],
        description:
            'Build your heart and lungs indoors, whatever the weather. Intervals grow longer as the weeks go by, while the rests stay the same.',
        workouts: [
            {
                day: 0,
                title: 'Short intervals',
                exercises: [
                    planMinutes('marching', 4),
                    planSeconds('high-knees', SIX_WEEK_ROUNDS, SIX_WEEK_SECONDS, 40),
                    planSeconds('jumping-jacks', SIX_WEEK_ROUNDS, SIX_WEEK_SECONDS, 30),
                    planSeconds('calf-stretch', 2, 30, 10),
                ],
            },
            {
                day: 2,
                title: 'Legs that last',
                exercises: [
                    planReps('step-up', SIX_WEEK_SETS, [20, 24, 28, 20, 32, 40], 45),
                    planReps('side-lunge', SIX_WEEK_SETS, SIX_WEEK_REPS, 45),
                    planSeconds('wall-sit', SIX_WEEK_SETS, SIX_WEEK_SECONDS, 45),
                    planSeconds('mountain-climber', SIX_WEEK_SETS, SIX_WEEK_SECONDS, 45),
                ],
            },
            {
                day: 4,
                title: 'Long rounds',
                exercises: [
                    planMinutes('marching', 4),
                    planSeconds(
                        'shadow-boxing',
                        SIX_WEEK_ROUNDS,
                        toSeconds([2, 2, 2.5, 2, 3, 3]),
                        45,
                    ),
                    planSeconds('childs-pose', 1, 60, 0),
                ],
            },
        ],
    },
    {
        id: 'everyday-fit',
        title: 'Everyday Fit',
        goal: 'general_health',
        setting: 'gym',
        level: 'beginner',
        icon: 'bike',
        premium: true,
        weeks: 6,
        lighterWeeks: [4],
        description:
            'A friendly way into the gym: two strength days, mostly on machines, and one day of steady cardio and stretching.',
        workouts: [
            {
                day: 0,
                title: 'Machine strength',
                exercises: [
                    planReps('leg-press', [2, 3, 3, 2, 3, 4], 12, 90),
                    planReps('chest-press', [2, 3, 3, 2, 3, 4], 12, 75),
                    planReps('lat-pulldown', [2, 3, 3, 2, 3, 4], 10, 75),
                    planSeconds('plank', 2, SIX_WEEK_SECONDS, 45),
                ],
            },
            {
                day: 2,
                title: 'Cardio and mobility',
                exercises: [
                    planMinutes('stationary-bike', [15, 20, 25, 15, 30, 35]),
                    planSeconds('hip-flexor-stretch', 2, 30, 10),
                    planSeconds('open-book', 2, 30, 10),
                ],
            },
            {
                day: 4,
                title: 'Lift and carry',
                exercises: [
                    planReps('goblet-squat', [2, 3, 3, 2, 3, 4], 10, 90),
                    planReps('seated-row', [2, 3, 3, 2, 3, 4], 12, 75),
                    planReps('leg-curl', SIX_WEEK_SETS, 12, 60),
                    planSeconds('farmers-carry', SIX_WEEK_SETS, SIX_WEEK_SECONDS, 60),
                ],
            },
        ],
    },
];
