import { CachesDirectoryPath, copyFile, pickFile, stat } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { v4 as createUuid } from 'uuid';

import { AppError } from '../utils/errors';

/**
 * @typedef {object} PickedFile
 * @property {object} file A value that `FormData.append` accepts.
 * @property {string} uri
 * @property {number} byteCount
 */

const PHOTO_OPTIONS = {
    mediaType: 'photo',
    maxWidth: 1536,
    maxHeight: 1536,
    quality: 0.9,
    // Converts HEIC, which the server refuses, to JPEG.
    assetRepresentationMode: 'compatible',
};
const CERTIFICATE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Each function resolves with a `PickedFile`, or with null when the user cancels. */
export const mediaPicker = {
    pickPhoto: async () => {
        const { assets, didCancel, errorCode } = await launchImageLibrary(PHOTO_OPTIONS);
        if (didCancel) {
            return null;
        }
        if (errorCode) {
            throw new AppError('photo_unavailable', `Image picker failed with code ${errorCode}`);
        }
        const [{ uri, type, fileSize }] = assets;
        return { file: { uri, type, name: 'photo' }, uri, byteCount: fileSize };
    },

    pickCertificate: async () => {
        const [source] = await pickFile({ mimeTypes: CERTIFICATE_MIME_TYPES });
        if (!source) {
            return null;
        }
        // On iOS, `source` is a bookmark that only react-native-fs can read.
        const path = `${CachesDirectoryPath}/certificate-${createUuid()}`;
        await copyFile(source, path);
        const uri = `file://${path}`;
        // The picker reports no type, and the server detects it from the content.
        const file = { uri, type: 'application/octet-stream', name: 'certificate' };
        return { file, uri, byteCount: (await stat(path)).size };
    },
};
