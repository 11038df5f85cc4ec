export const PROFILE_AND_RING = [
    `CREATE TABLE profile (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        goal TEXT NOT NULL,
        heightCm INTEGER NOT NULL,
        birthYear INTEGER NOT NULL,
        sex TEXT NOT NULL,
        activityLevel INTEGER NOT NULL,
        dietPref TEXT NOT NULL,
        allergies TEXT NOT NULL CHECK (json_valid(allergies))
    ) STRICT`,
    `CREATE TABLE settings (
        name TEXT PRIMARY KEY,
        value TEXT NOT NULL CHECK (json_valid(value))
    ) STRICT`,
    `CREATE TABLE ring (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        deviceId TEXT NOT NULL,
        name TEXT NOT NULL,
        firmware TEXT,
        batteryPct INTEGER NOT NULL,
        isCharging INTEGER NOT NULL,
        pairedAt INTEGER NOT NULL,
        lastSyncAt INTEGER,
        lastSeq INTEGER,
        state TEXT NOT NULL CHECK (state IN ('unpaired', 'paired', 'unreachable')),
        driverState TEXT NOT NULL,
        lastSyncLog TEXT
    ) STRICT`,
    `CREATE TABLE sync_gaps (
        firstSeq INTEGER PRIMARY KEY,
        lastSeq INTEGER NOT NULL,
        detectedAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE heart_samples (
        ts INTEGER PRIMARY KEY,
        bpm INTEGER NOT NULL,
        hrvMs REAL,
        utcOffset INTEGER NOT NULL,
        date TEXT NOT NULL
    ) STRICT`,
    // Keyed by local hour: after a forward clock change, two local hours share one hourStart.
    `CREATE TABLE step_buckets (
        date TEXT NOT NULL,
        hour INTEGER NOT NULL,
        hourStart INTEGER NOT NULL,
        utcOffset INTEGER NOT NULL,
        steps INTEGER NOT NULL,
        activeKcal REAL NOT NULL,
        activeMinutes INTEGER NOT NULL,
        PRIMARY KEY (date, hour)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE sleep_records (
        start INTEGER PRIMARY KEY,
        utcOffset INTEGER NOT NULL,
        endUtcOffset INTEGER NOT NULL,
        date TEXT NOT NULL,
        segments TEXT NOT NULL CHECK (json_valid(segments))
    ) STRICT`,
    // sleep_sessions and daily_summaries are derived from the three tables above.
    `CREATE TABLE sleep_sessions (
        date TEXT NOT NULL,
        start INTEGER NOT NULL,
        end INTEGER NOT NULL,
        utcOffset INTEGER NOT NULL,
        endUtcOffset INTEGER NOT NULL,
        isNap INTEGER NOT NULL,
        isInNight INTEGER NOT NULL,
        asleepMinutes INTEGER NOT NULL,
        efficiencyPct INTEGER NOT NULL,
        stages TEXT NOT NULL,
        PRIMARY KEY (date, start)
    ) STRICT`,
    `CREATE TABLE daily_summaries (
        date TEXT PRIMARY KEY,
        steps INTEGER,
        activeKcal REAL,
        activeMinutes INTEGER,
        sleepMinutes INTEGER,
        napMinutes INTEGER,
        efficiencyPct INTEGER,
        bedtimeMinute INTEGER,
        wakeMinute INTEGER,
        restingHr INTEGER,
        hrvMs REAL,
        recoveryScore INTEGER,
        advice TEXT
    ) STRICT, WITHOUT ROWID`,
];
