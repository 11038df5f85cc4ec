import moment from 'moment';

import { normalizeText } from '../utils/text';

export const SPECIALTIES = [
    'strength',
    'fat_loss',
    'endurance',
    'mobility',
    'nutrition',
    'rehabilitation',
    'yoga',
    'general_health',
];

/** In code points. */
export const MAX_LENGTHS = { bio: 1000, priceNote: 60, issuer: 100, number: 60 };
export const MAX_LANGUAGE_COUNT = 10;
export const MAX_UPLOAD_MEGABYTES = 10;

export const exceedsUploadLimit = (byteCount) => byteCount > MAX_UPLOAD_MEGABYTES * 1024 * 1024;

/** Returns the date of the typed parts, or null if there is none. A year can have 2 digits. */
export const parseExpiry = ({ day, month, year }) => {
    const text = [year, month, day].map((part) => part.trim().padStart(2, '0')).join('-');
    const date = moment.utc(text, ['YYYY-MM-DD', 'YY-MM-DD'], true);
    return year.trim() && date.isValid() ? date.format('YYYY-MM-DD') : null;
};

/** `photo` and `certificate` hold a picked file. A stored photo has only its `uri`. */
export const toTrainerFields = (profile, photoUri) => {
    const [year = '', month = '', day = ''] = profile.certification?.expiresOn.split('-') ?? [];
    return {
        photo: photoUri ? { uri: photoUri } : null,
        displayName: profile.displayName,
        specialties: profile.specialties,
        languages: profile.languages,
        bio: profile.bio,
        priceNote: profile.priceNote,
        isAcceptingClients: profile.isAcceptingClients,
        issuer: profile.certification?.issuer ?? '',
        number: profile.certification?.number ?? '',
        expiry: { day, month, year },
        certificate: null,
    };
};

/** @returns {import('../api/schema').TrainerProfileRequest} */
export const fromTrainerFields = (fields) => ({
    displayName: normalizeText(fields.displayName),
    specialties: fields.specialties,
    languages: fields.languages,
    bio: normalizeText(fields.bio),
    priceNote: normalizeText(fields.priceNote),
    isAcceptingClients: fields.isAcceptingClients,
    certification: {
        issuer: normalizeText(fields.issuer),
        number: normalizeText(fields.number),
        expiresOn: parseExpiry(fields.expiry),
    },
});

/** Whether saving `fields` takes a verified profile out of the directory until its next review. */
export const willUnlistProfile = (profile, fields) => {
    const { displayName, certification } = fromTrainerFields(fields);
    return (
        profile.status === 'verified' &&
        (fields.certificate !== null ||
            displayName !== profile.displayName ||
            Object.keys(certification).some(
                (name) => certification[name] !== profile.certification[name],
            ))
    );
};
