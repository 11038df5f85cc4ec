export const SHARING = [
    // A category that was turned off, until the server confirms it.
    `CREATE TABLE sharing_revocations (
        connectionId TEXT NOT NULL,
        category TEXT NOT NULL CHECK (category IN ('sleep', 'recovery', 'activity', 'workouts')),
        PRIMARY KEY (connectionId, category)
    ) STRICT, WITHOUT ROWID`,
    // The values that this database last uploaded, by category.
    `CREATE TABLE summary_uploads (
        connectionId TEXT NOT NULL,
        weekStart TEXT NOT NULL,
        fields TEXT NOT NULL CHECK (json_valid(fields)),
        PRIMARY KEY (connectionId, weekStart)
    ) STRICT`,
];
