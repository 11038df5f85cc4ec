import { Buffer } from 'buffer';

/** Holds files in memory. A test sets `pickedContent` to the file that the user will pick. */
export const createFilesStandIn = () => {
    const chunksByPath = new Map();

    const readFile = (path) => {
        const chunks = chunksByPath.get(path);
        chunksByPath.set(path, chunks.length === 1 ? chunks : [Buffer.concat(chunks)]);
        return chunksByPath.get(path)[0];
    };

    const files = {
        pickedContent: null,
        /** The content of each shared file, by name. */
        sharedFiles: {},
        listPaths: () => [...chunksByPath.keys()],

        createFile: async (name) => {
            chunksByPath.set(name, []);
            return name;
        },
        appendText: async (path, text) => chunksByPath.get(path).push(Buffer.from(text)),
        readBytes: async (path, offset, length) => readFile(path).subarray(offset, offset + length),
        shareFiles: async (paths) => {
            files.sharedFiles = Object.fromEntries(paths.map((path) => [path, readFile(path)]));
            return true;
        },
        pickFile: async () => {
            if (files.pickedContent === null) {
                return null;
            }
            chunksByPath.set('picked', [Buffer.from(files.pickedContent)]);
            return { path: 'picked', byteCount: readFile('picked').length };
        },
        deleteFiles: async () => chunksByPath.clear(),
    };
    return files;
};
