import { createFilesStandIn } from '../standIns/files';

/** Resolves with the chosen File, or with null. */
export const pickBrowserFile = (accept = '') =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept });
        input.addEventListener('cancel', () => resolve(null));
        input.addEventListener('change', () => resolve(input.files[0]));
        input.click();
    });

// sql.js is synchronous, so without this the progress bar would never be painted.
const yieldToBrowser = () => new Promise((resolve) => setTimeout(resolve));

/** Sharing downloads the files, and picking opens the browser's file dialog. */
export const createBrowserFiles = () => {
    const files = createFilesStandIn();
    return {
        ...files,
        appendText: (path, text) => files.appendText(path, text).finally(yieldToBrowser),
        readBytes: (path, offset, length) =>
            files.readBytes(path, offset, length).finally(yieldToBrowser),
        shareFiles: async (paths, type) => {
            await files.shareFiles(paths);
            for (const [download, content] of Object.entries(files.sharedFiles)) {
                const href = URL.createObjectURL(new Blob([content], { type }));
                Object.assign(document.createElement('a'), { href, download }).click();
            }
            return true;
        },
        pickFile: async () => {
            const file = await pickBrowserFile();
            files.pickedContent = file && (await file.arrayBuffer());
            return files.pickFile();
        },
    };
};
