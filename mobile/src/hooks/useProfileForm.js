import { useForm } from 'react-hook-form';

import {
    AGE_RANGE,
    HEIGHT_CM_RANGE,
    MAX_ALLERGY_LENGTH,
    MAX_OTHER_ALLERGIES,
    WEIGHT_KG_RANGE,
    getAge,
} from '../domain/profile';
import { fromProfileFields, parseOtherAllergies, toProfileFields } from '../domain/profileForm';
import { CM_PER_INCH, fromKilograms, getWeightUnit, splitInches } from '../domain/units';
import { i18n } from '../i18n';
import { isInRange } from '../utils/math';
import { countCodePoints } from '../utils/text';
import { useToday } from './useClock';
import { useAccount } from './useSession';
import { useUnits } from './useSettings';

const MAX_NAME_LENGTH = 60;
const REQUIRED_CHOICES = ['goal', 'sex', 'activityLevel'];

const formatHeightError = (units) =>
    units === 'metric'
        ? i18n.t('profile.errors.heightMetric', HEIGHT_CM_RANGE)
        : i18n.t('profile.errors.heightImperial', {
              min: splitInches(Math.ceil(HEIGHT_CM_RANGE.min / CM_PER_INCH)),
              max: splitInches(Math.floor(HEIGHT_CM_RANGE.max / CM_PER_INCH)),
          });

export const formatWeightError = (units) =>
    i18n.t('profile.errors.weight', {
        min: Math.ceil(fromKilograms(WEIGHT_KG_RANGE.min, units)),
        max: Math.floor(fromKilograms(WEIGHT_KG_RANGE.max, units)),
        unit: i18n.t(`common.units.${getWeightUnit(units)}`),
    });

export const findNameError = (name) => {
    const length = countCodePoints(name.trim());
    if (length === 0) {
        return i18n.t('auth.registration.nameRequired');
    }
    return length > MAX_NAME_LENGTH
        ? i18n.t('auth.registration.nameTooLong', { max: MAX_NAME_LENGTH })
        : undefined;
};

/** Returns react-hook-form errors by field name. */
export const validateProfileFields = (fields, today) => {
    const profile = fromProfileFields(fields);
    const otherAllergies = parseOtherAllergies(fields.otherAllergies);
    const errors = {};
    if (!isInRange(profile.heightCm, HEIGHT_CM_RANGE)) {
        errors.heightCm = { message: formatHeightError(fields.units) };
    }
    if (!isInRange(profile.weightKg, WEIGHT_KG_RANGE)) {
        errors.weight = { message: formatWeightError(fields.units) };
    }
    if (!isInRange(getAge(profile.birthYear, today), AGE_RANGE)) {
        const year = new Date(today).getUTCFullYear();
        const yearRange = { min: year - AGE_RANGE.max, max: year - AGE_RANGE.min };
        errors.birthYear = { message: i18n.t('profile.errors.birthYear', yearRange) };
    }
    if (
        otherAllergies.length > MAX_OTHER_ALLERGIES ||
        otherAllergies.some((entry) => entry.length > MAX_ALLERGY_LENGTH)
    ) {
        const limits = { maxCount: MAX_OTHER_ALLERGIES, maxLength: MAX_ALLERGY_LENGTH };
        errors.otherAllergies = { message: i18n.t('profile.errors.otherAllergies', limits) };
    }
    for (const name of REQUIRED_CHOICES.filter((choice) => !fields[choice])) {
        errors[name] = { message: i18n.t(`profile.errors.${name}`) };
    }
    return errors;
};

export const useProfileForm = (profile) => {
    const today = useToday();
    const units = useUnits();
    const { displayName } = useAccount();
    return useForm({
        mode: 'all',
        defaultValues: { ...toProfileFields(profile, units), displayName },
        resolver: (values) => {
            const errors = validateProfileFields(values, today);
            const message = findNameError(values.displayName);
            return { values, errors: message ? { displayName: { message }, ...errors } : errors };
        },
    });
};
