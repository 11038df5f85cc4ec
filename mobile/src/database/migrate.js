import { AppError } from '../utils/errors';
import { MIGRATIONS } from './migrations';
import { runTransaction, selectRow } from './sql';

/** Applies each pending migration in its own transaction, together with the schema version. */
export const migrateDatabase = async (database, migrations = MIGRATIONS) => {
    const { user_version: storedVersion } = await selectRow(database, 'PRAGMA user_version');
    if (storedVersion > migrations.length) {
        throw new AppError(
            'database_too_new',
            `Schema version ${storedVersion} exceeds the supported version ${migrations.length}`,
        );
    }
    for (let version = storedVersion; version < migrations.length; version += 1) {
        await runTransaction(database, async (transaction) => {
            for (const statement of migrations[version]) {
                await transaction.execute(statement);
            }
            await transaction.execute(`PRAGMA user_version = ${version + 1}`);
        });
    }
    await database.execute('PRAGMA foreign_keys = ON');
};
