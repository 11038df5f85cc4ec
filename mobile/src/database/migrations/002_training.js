export const TRAINING = [
    // No unique index limits the active state, because a restore merges rows before it calls
    // pauseExtraEnrollments.
    `CREATE TABLE enrollments (
        id TEXT PRIMARY KEY,
        programmeId TEXT NOT NULL,
        state TEXT NOT NULL CHECK (state IN ('active', 'paused', 'completed', 'abandoned')),
        startedOn TEXT NOT NULL CHECK (startedOn IS date(startedOn)),
        updatedOn TEXT NOT NULL CHECK (updatedOn IS date(updatedOn)),
        currentDay INTEGER NOT NULL CHECK (currentDay >= 0),
        dueOn TEXT NOT NULL CHECK (dueOn IS date(dueOn)),
        outcomes TEXT NOT NULL CHECK (json_valid(outcomes)),
        activePeriods TEXT NOT NULL CHECK (json_valid(activePeriods)),
        programme TEXT NOT NULL CHECK (json_valid(programme))
    ) STRICT`,
    'CREATE INDEX enrollments_by_state ON enrollments (state)',

    `CREATE TABLE workout_logs (
        id TEXT PRIMARY KEY,
        enrollmentId TEXT REFERENCES enrollments DEFERRABLE INITIALLY DEFERRED,
        title TEXT NOT NULL,
        date TEXT NOT NULL CHECK (date IS date(date)),
        finishedAt INTEGER NOT NULL,
        rpe INTEGER NOT NULL CHECK (rpe BETWEEN 1 AND 10),
        durationMin INTEGER NOT NULL CHECK (durationMin > 0),
        isLighter INTEGER NOT NULL CHECK (isLighter IN (0, 1))
    ) STRICT`,
    'CREATE INDEX workout_logs_by_date ON workout_logs (date, finishedAt)',
    'CREATE INDEX workout_logs_by_enrollment ON workout_logs (enrollmentId)',

    // finishedAt repeats the log's, so that one index finds an exercise's latest workout.
    `CREATE TABLE workout_sets (
        id TEXT PRIMARY KEY,
        logId TEXT NOT NULL
            REFERENCES workout_logs ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
        finishedAt INTEGER NOT NULL,
        exerciseIndex INTEGER NOT NULL CHECK (exerciseIndex >= 0),
        setIndex INTEGER NOT NULL CHECK (setIndex >= 0),
        exerciseId TEXT NOT NULL,
        name TEXT NOT NULL,
        targetSets INTEGER NOT NULL CHECK (targetSets > 0),
        targetReps INTEGER CHECK (targetReps > 0),
        reps INTEGER CHECK (reps > 0),
        seconds INTEGER CHECK (seconds > 0),
        weightKg REAL CHECK (weightKg > 0),
        CHECK ((reps IS NULL) <> (seconds IS NULL))
    ) STRICT`,
    'CREATE INDEX workout_sets_by_log ON workout_sets (logId, exerciseId)',
    'CREATE INDEX workout_sets_by_time ON workout_sets (exerciseId, finishedAt, logId)',
    'CREATE INDEX workout_sets_by_result ON workout_sets (exerciseId, weightKg, reps, seconds)',

    `CREATE TABLE workout_draft (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        draft TEXT NOT NULL CHECK (json_valid(draft))
    ) STRICT`,
];
