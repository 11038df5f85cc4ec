import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '../utils/errors';
import { files } from './files';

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
        const copy = await files.pickFile(CERTIFICATE_MIME_TYPES);
        if (!copy) {
            return null;
        }
        const uri = `file://${copy.path}`;
        // The picker reports no type, and the server detects it from the content.
        const file = { uri, type: 'application/octet-stream', name: 'certificate' };
        return { file, uri, byteCount: copy.byteCount };
    },
};
