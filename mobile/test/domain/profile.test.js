import { getFatLossCaution } from '../../src/domain/profile';
import {
    fromProfileFields,
    parseOtherAllergies,
    toProfileFields,
} from '../../src/domain/profileForm';
import { getDefaultUnits } from '../../src/domain/units';
import { validateProfileFields } from '../../src/hooks/useProfileForm';

const TODAY = '2027-01-08';
const PROFILE = {
    goal: 'lose_fat',
    heightCm: 181,
    weightKg: 80,
    birthYear: 1997,
    sex: 'male',
    activityLevel: 3,
    dietPref: 'vegan',
    allergies: ['soy', 'kiwi'],
};

const validateChanges = (changes, units = 'metric') =>
    validateProfileFields({ ...toProfileFields(PROFILE, units), ...changes }, TODAY);

test.each(['metric', 'imperial'])('an unedited %s form gives the same profile back', (units) => {
    expect(fromProfileFields(toProfileFields(PROFILE, units))).toEqual(PROFILE);
});

test.each([
    ['heightCm', '100'],
    ['heightCm', '250'],
    ['weight', '30'],
    ['weight', '300'],
    ['birthYear', '2014'],
    ['birthYear', '1927'],
])('%s accepts its limit %s', (name, text) => {
    expect(validateChanges({ [name]: text })).toEqual({});
});

test.each([
    ['heightCm', '99'],
    ['heightCm', '251'],
    ['weight', '29,9'],
    ['weight', '300.1'],
    ['birthYear', '2015'],
    ['birthYear', '1926'],
    ['otherAllergies', 'a'.repeat(41)],
])('%s rejects %s', (name, text) => {
    expect(Object.keys(validateChanges({ [name]: text }))).toEqual([name]);
});

test('imperial errors use imperial units', () => {
    expect(validateChanges({ heightFeet: '2', weight: '50' }, 'imperial')).toEqual({
        heightCm: { message: 'Enter a height between 3 ft 4 in and 8 ft 2 in' },
        weight: { message: 'Enter a weight between 67 and 661 lb' },
    });
});

test('free-text allergies are split as people type them', () => {
    expect(parseOtherAllergies(' Kiwi,  pine  nuts; Coriander and peas, ')).toEqual([
        'kiwi',
        'pine nuts',
        'coriander',
        'peas',
    ]);
});

test.each([
    [{ birthYear: 2010 }, 'underAge'],
    [{ weightKg: 60 }, 'underweight'],
    [{ weightKg: 60, goal: 'endurance' }, null],
    [{ birthYear: 2009 }, null],
])('the fat loss caution for %j is %s', (changes, expectedCaution) => {
    expect(getFatLossCaution({ ...PROFILE, ...changes }, TODAY)).toBe(expectedCaution);
});

test.each([
    ['en-US', 'imperial'],
    ['en-GB', 'metric'],
    ['de', 'metric'],
])('locale %s defaults to %s units', (locale, expectedUnits) => {
    expect(getDefaultUnits(locale)).toBe(expectedUnits);
});
