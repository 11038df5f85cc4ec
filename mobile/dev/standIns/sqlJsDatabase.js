/** Gives a sql.js connection the part of op-sqlite's interface that the app uses. */
const wrapConnection = (connection, onCommit, onClose) => {
    let transactionQueue = Promise.resolve();

    const execute = async (sql, parameters = []) => {
        const statement = connection.prepare(sql, parameters);
        try {
            const columns = statement.getColumnNames();
            const rows = [];
            while (statement.step()) {
                const row = {};
                statement.get().forEach((value, index) => {
                    row[columns[index]] = value;
                });
                rows.push(row);
            }
            return { rows, rowsAffected: connection.getRowsModified() };
        } finally {
            statement.free();
        }
    };

    const runOperation = async (operation) => {
        connection.run('BEGIN');
        try {
            await operation({ execute });
            connection.run('COMMIT');
        } catch (error) {
            // After some errors, such as a full disk, SQLite has already rolled back.
            await execute('ROLLBACK').catch(() => {});
            throw error;
        }
        await onCommit();
    };

    return {
        connection,
        execute,
        transaction: (operation) => {
            const result = transactionQueue.then(() => runOperation(operation));
            transactionQueue = result.catch(() => {});
            return result;
        },
        close: () => {
            onClose();
            connection.close();
        },
    };
};

/**
 * Stands in for src/adapters/databaseFiles.js, without encryption. `files` is a Map-like store of
 * database bytes. A database is saved when it closes, and with `savesEachCommit` on every commit.
 */
export const createSqlJsDatabaseFiles = ({
    loadSqlJs,
    files = new Map(),
    savesEachCommit = false,
}) => ({
    hasDatabase: async (name) => Boolean(await files.get(name)),
    deleteDatabase: async (name) => files.delete(name),
    openDatabase: async (name) => {
        const { Database } = await loadSqlJs();
        const connection = new Database(await files.get(name));
        const saveFile = () => {
            const bytes = connection.export();
            // export() reopens the connection, which resets its pragmas.
            connection.run('PRAGMA foreign_keys = ON');
            return files.set(name, bytes);
        };
        return wrapConnection(connection, () => savesEachCommit && saveFile(), saveFile);
    },
});
