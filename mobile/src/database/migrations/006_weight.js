export const WEIGHT = [
    // The latest entry is the profile's weight.
    `CREATE TABLE weight_entries (
        date TEXT PRIMARY KEY CHECK (date IS date(date)),
        weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300)
    ) STRICT, WITHOUT ROWID`,
];
