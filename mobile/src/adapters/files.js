import {
    CachesDirectoryPath,
    appendFile,
    copyFile,
    exists,
    mkdir,
    pickFile,
    read,
    stat,
    unlink,
    writeFile,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

// The share library's FileProvider covers the cache directory, but not the document directory.
const DIRECTORY = `${CachesDirectoryPath}/transfers`;

/** Temporary files on their way into or out of the app. */
export const files = {
    /** Creates an empty file and returns its path. */
    createFile: async (name) => {
        await mkdir(DIRECTORY);
        await writeFile(`${DIRECTORY}/${name}`, '');
        return `${DIRECTORY}/${name}`;
    },

    appendText: (path, text) => appendFile(path, text, 'utf8'),

    readBytes: async (path, offset, length) =>
        toByteArray(await read(path, length, offset, 'base64')),

    /** Resolves with whether the user chose a destination. */
    shareFiles: async (paths, mimeType) => {
        const urls = paths.map((path) => `file://${path}`);
        return (await Share.open({ urls, type: mimeType, failOnCancel: false })).success;
    },

    /** Resolves with the `path` and `byteCount` of a copy, or with null when the user cancels. */
    pickFile: async (mimeTypes) => {
        const [source] = await pickFile({ mimeTypes });
        if (!source) {
            return null;
        }
        // On iOS, `source` is a bookmark that only react-native-fs can read.
        const path = `${DIRECTORY}/${createUuid()}`;
        await mkdir(DIRECTORY);
        await copyFile(source, path);
        return { path, byteCount: (await stat(path)).size };
    },

    deleteFiles: async () => {
        if (await exists(DIRECTORY)) {
            await unlink(DIRECTORY);
        }
    },
};
