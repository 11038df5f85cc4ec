import { fromByteArray } from 'base64-js';

import { migrateDatabase } from '../database/migrate';
import { AppError } from '../utils/errors';

const KEY_BYTE_COUNT = 32;

const getFileName = (accountId) => `${accountId}.sqlite`;

const getKeyName = (accountId) => `database-key.${accountId}`;

const getOrCreateKey = async ({ databaseFiles, secureStorage }, accountId) => {
    const storedKey = await secureStorage.getItem(getKeyName(accountId));
    if (storedKey) {
        return storedKey;
    }
    if (await databaseFiles.hasDatabase(getFileName(accountId))) {
        throw new AppError('database_key_missing', 'Database file exists without a keychain entry');
    }
    const key = fromByteArray(globalThis.crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
    await secureStorage.setItem(getKeyName(accountId), key);
    return key;
};

export const openAccountDatabase = async (adapters, accountId) => {
    const key = await getOrCreateKey(adapters, accountId);
    const database = await adapters.databaseFiles.openDatabase(getFileName(accountId), key);
    try {
        await migrateDatabase(database);
    } catch (error) {
        database.close();
        throw error;
    }
    return database;
};

/** The database must be closed. */
export const deleteAccountDatabase = async (adapters, accountId) => {
    await adapters.databaseFiles.deleteDatabase(getFileName(accountId));
    await adapters.secureStorage.removeItem(getKeyName(accountId));
};
