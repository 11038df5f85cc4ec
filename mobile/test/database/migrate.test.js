import initSqlJs from 'sql.js';

import { createSqlJsDatabaseFiles } from '../../dev/standIns/sqlJsDatabase';
import { migrateDatabase } from '../../src/database/migrate';
import { selectRows } from '../../src/database/sql';

const FIRST_MIGRATION = ['CREATE TABLE notes (body TEXT)', "INSERT INTO notes VALUES ('first')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN rating INTEGER DEFAULT 3'];

const openVersionOneDatabase = async () => {
    const database = await createSqlJsDatabaseFiles({ loadSqlJs: initSqlJs }).openDatabase('test');
    await migrateDatabase(database, [FIRST_MIGRATION]);
    return database;
};

test('only pending migrations run, and rows are preserved', async () => {
    const database = await openVersionOneDatabase();

    await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

    expect(await selectRows(database, 'SELECT * FROM notes')).toEqual([
        { body: 'first', rating: 3 },
    ]);
});

test('a failed migration is rolled back completely', async () => {
    const database = await openVersionOneDatabase();

    await expect(
        migrateDatabase(database, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'INVALID']]),
    ).rejects.toThrow('syntax error');

    expect(await selectRows(database, 'SELECT * FROM notes')).toEqual([{ body: 'first' }]);
});

test('a database from a newer release is refused', async () => {
    await expect(migrateDatabase(await openVersionOneDatabase(), [])).rejects.toMatchObject({
        code: 'database_too_new',
    });
});
