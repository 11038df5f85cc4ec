import {
    deletePhoto,
    getTrainerProfile,
    putCertificate,
    putPhoto,
    putTrainerProfile,
} from '../../api/trainers';
import {
    MAX_UPLOAD_MEGABYTES,
    exceedsUploadLimit,
    fromTrainerFields,
} from '../../domain/trainerProfile';
import { AppError } from '../../utils/errors';
import { invalidateQueries } from '../queryInvalidation';
import { updateSession } from '../session';
import { saveSettings } from '../settings';

/** Keeps a copy in the settings, with which the app opens offline. */
export const loadTrainerProfile = async (context) => {
    const trainerProfile = await getTrainerProfile(context.api);
    await saveSettings(context, { trainerProfile });
    return trainerProfile;
};

/** `fieldName` is 'photo' or 'certificate'. Resolves with null when the trainer cancels. */
export const pickUpload = async ({ adapters: { mediaPicker } }, fieldName) => {
    const pickedFile = await (fieldName === 'photo'
        ? mediaPicker.pickPhoto()
        : mediaPicker.pickCertificate());
    if (pickedFile && exceedsUploadLimit(pickedFile.byteCount)) {
        throw new AppError(
            'file_too_large',
            `${fieldName} must be at most ${MAX_UPLOAD_MEGABYTES} MB, got ${pickedFile.byteCount} bytes`,
            { max: MAX_UPLOAD_MEGABYTES },
        );
    }
    return pickedFile;
};

/** The server has one code for both files, and the trainer needs to know which to replace. */
const rethrowWithField = (fieldName) => (error) => {
    throw error.code === 'unsupported_file'
        ? new AppError(`unsupported_${fieldName}`, `Server refused the file type of ${fieldName}`)
        : error;
};

const uploadFiles = async (api, profile, { photo, certificate }) => {
    if (photo?.file) {
        await putPhoto(api, photo.file).catch(rethrowWithField('photo'));
    } else if (!photo && profile.photoUrl) {
        await deletePhoto(api);
    }
    if (certificate) {
        await putCertificate(api, certificate.file).catch(rethrowWithField('certificate'));
    }
};

export const saveTrainerProfile = async (context, fields) => {
    const profile = await putTrainerProfile(context.api, fromTrainerFields(fields));
    const { account } = context.sessionStore.getState();
    await updateSession(context, { account: { ...account, displayName: profile.displayName } });
    try {
        await uploadFiles(context.api, profile, fields);
    } finally {
        await invalidateQueries(context, 'trainerProfile');
    }
};
