import {
    DocumentDirectoryPath,
    LibraryDirectoryPath,
    exists,
    mkdir,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

const DIRECTORY = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/databases`;

export const databaseFiles = {
    hasDatabase: (name) => exists(`${DIRECTORY}/${name}`),

    openDatabase: async (name, encryptionKey) => {
        await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
        const database = open({ name, location: DIRECTORY, encryptionKey });
        // A build that is linked against plain SQLite ignores the key and writes plaintext.
        const { rows } = await database.execute('PRAGMA cipher_version');
        if (!isSQLCipher() || rows.length === 0) {
            database.close();
            throw new Error('op-sqlite was built without SQLCipher');
        }
        return database;
    },

    /** Also deletes the journal files, whose names begin with `name`. */
    deleteDatabase: async (name) => {
        const files = (await exists(DIRECTORY)) ? await readDir(DIRECTORY) : [];
        await Promise.all(
            files.filter((file) => file.name.startsWith(name)).map((file) => unlink(file.path)),
        );
    },
};
