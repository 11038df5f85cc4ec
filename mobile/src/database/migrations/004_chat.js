export const CHAT = [
    // connections and messages are caches of the server's records.
    `CREATE TABLE connections (
        id TEXT PRIMARY KEY,
        fields TEXT NOT NULL CHECK (json_valid(fields))
    ) STRICT`,
    // The cached messages of a connection are one range of seq without gaps.
    `CREATE TABLE messages (
        connectionId TEXT NOT NULL REFERENCES connections ON DELETE CASCADE,
        seq INTEGER NOT NULL CHECK (seq >= 1),
        clientId TEXT NOT NULL,
        senderId TEXT NOT NULL,
        kind TEXT NOT NULL,
        body TEXT NOT NULL,
        payload TEXT NOT NULL CHECK (json_valid(payload)),
        sentAt INTEGER NOT NULL,
        PRIMARY KEY (connectionId, seq)
    ) STRICT`,
    // A row is queued while errorCode is null, and "Not sent" otherwise.
    `CREATE TABLE outbox_messages (
        clientId TEXT PRIMARY KEY,
        connectionId TEXT NOT NULL REFERENCES connections ON DELETE CASCADE,
        queueIndex INTEGER NOT NULL,
        kind TEXT NOT NULL CHECK (kind IN ('text', 'check_in', 'programme')),
        body TEXT NOT NULL,
        payload TEXT NOT NULL CHECK (json_valid(payload)),
        queuedAt INTEGER NOT NULL,
        serverErrorCount INTEGER NOT NULL,
        errorCode TEXT
    ) STRICT`,
];
