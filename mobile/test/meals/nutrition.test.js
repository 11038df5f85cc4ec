import fc from 'fast-check';

import { buildPlanRequest } from '../../src/domain/meals/plan';
import { computeEnergyBudget, computeTargets } from '../../src/domain/nutrition';
import {
    ACTIVITY_LEVELS,
    GOALS,
    HEIGHT_CM_RANGE,
    SEXES,
    WEIGHT_KG_RANGE,
} from '../../src/domain/profile';
import { computeSum } from '../../src/utils/math';
import { findRequestViolation } from '../fakes/api/contract';

const TODAY = '2027-01-08';
const PROFILE = {
    goal: 'general_health',
    heightCm: 180,
    weightKg: 80,
    birthYear: 1997,
    sex: 'male',
    activityLevel: 3,
};

const validProfiles = fc.record({
    goal: fc.constantFrom(...GOALS),
    heightCm: fc.integer(HEIGHT_CM_RANGE),
    weightKg: fc.double({ ...WEIGHT_KG_RANGE, noNaN: true }),
    birthYear: fc.integer({ min: 1927, max: 2014 }),
    sex: fc.constantFrom(...SEXES),
    activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
});

test.each([
    [{}, 2759],
    [{ goal: 'lose_fat' }, 2259],
    [{ goal: 'build_strength' }, 3009],
    [{ goal: 'endurance' }, 2759],
    [{ sex: 'female' }, 2502],
    [{ sex: 'other' }, 2630],
    [{ activityLevel: 1 }, 2136],
    [{ activityLevel: 2 }, 2448],
    [{ activityLevel: 4 }, 3071],
    [{ goal: 'lose_fat', weightKg: 40, heightCm: 140, activityLevel: 1 }, 1200],
])('the kcal target with %j is %i', (changes, expectedKcal) => {
    expect(computeTargets({ ...PROFILE, ...changes }, TODAY).kcal).toBe(expectedKcal);
});

test('protein is 1.6 g/kg, fat 25% of kcal and carbs the remainder', () => {
    expect(computeTargets({ ...PROFILE, goal: 'lose_fat' }, TODAY)).toEqual({
        kcal: 2259,
        proteinG: 128,
        carbG: 296,
        fatG: 63,
    });
});

test('the shown terms add up to the target', () => {
    fc.assert(
        fc.property(validProfiles, (profile) => {
            const { terms, kcal } = computeEnergyBudget(profile, TODAY);

            expect(computeSum(Object.values(terms))).toBe(kcal);
        }),
    );
});

test('every valid profile gives a request that the API schema accepts', () => {
    fc.assert(
        fc.property(validProfiles, (profile) => {
            const request = buildPlanRequest({
                preferences: { goal: profile.goal, diet: 'any', allergies: [] },
                targets: computeTargets(profile, TODAY),
            });

            expect(findRequestViolation('POST', '/meal-plans', request)).toBeNull();
        }),
    );
});
