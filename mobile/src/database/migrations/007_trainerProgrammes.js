export const TRAINER_PROGRAMMES = [
    // `days` is the last column, so that listing programmes never reads its overflow pages.
    `CREATE TABLE trainer_programmes (
        id TEXT PRIMARY KEY,
        title TEXT NOT NULL,
        goal TEXT NOT NULL
            CHECK (goal IN ('lose_fat', 'build_strength', 'endurance', 'general_health')),
        weeks INTEGER NOT NULL CHECK (weeks BETWEEN 1 AND 12),
        lighterWeeks TEXT NOT NULL DEFAULT '[]'
            CHECK (json_valid(lighterWeeks) AND json_type(lighterWeeks) = 'array'),
        workoutCount INTEGER NOT NULL CHECK (workoutCount >= 0),
        updatedAt INTEGER NOT NULL,
        days TEXT NOT NULL CHECK (json_valid(days) AND json_type(days) = 'array')
    ) STRICT`,
];
