import fc from 'fast-check';

import { BASE_SCORE, assessRecovery, summarizeNightHeart } from '../../src/domain/recovery';
import { addDays } from '../../src/utils/dates';
import { clampValue, computeSum } from '../../src/utils/math';

const DATE = '2027-01-08';

const createNight = (daysAgo, values) => ({
    date: addDays(DATE, -daysAgo),
    sleepMinutes: 480,
    restingHr: 50,
    hrvMs: 60,
    ...values,
});

const assessNight = (values) =>
    assessRecovery([createNight(3), createNight(2), createNight(1), createNight(0, values)], DATE);

const nightArbitrary = fc.record({
    sleepMinutes: fc.integer({ min: 180, max: 700 }),
    restingHr: fc.integer({ min: 30, max: 120 }),
    hrvMs: fc.integer({ min: 5, max: 200 }),
});

describe('night heart values', () => {
    test('resting heart rate is the mean of the lowest tenth, with the count rounded up', () => {
        const samples = [50, 54, ...new Array(9).fill(70)].map((bpm) => ({ bpm }));

        expect(summarizeNightHeart(samples).restingHr).toBe(52);
    });

    test('two samples give no values', () => {
        const sample = { bpm: 50, hrvMs: 60 };

        expect(summarizeNightHeart([sample, sample])).toEqual({ restingHr: null, hrvMs: null });
    });
});

describe('baseline', () => {
    test('nights without heart samples count towards calibration', () => {
        const nights = [createNight(1, { restingHr: null, hrvMs: null }), createNight(0)];

        expect(assessRecovery(nights, DATE)).toEqual({ status: 'calibrating', nightCount: 2 });
    });

    test('the third night completes its own baseline', () => {
        const nights = [createNight(2), createNight(1), createNight(0, { hrvMs: 90 })];

        expect(assessRecovery(nights, DATE).baseline.hrvMs).toBe(70);
    });

    test('a later night is outside its own baseline', () => {
        expect(assessNight({ hrvMs: 90 }).baseline.hrvMs).toBe(60);
    });

    test('a night 15 days ago is outside the baseline', () => {
        expect(
            assessRecovery([createNight(15), createNight(14), createNight(0)], DATE).nightCount,
        ).toBe(2);
    });

    test("yesterday's score is not shown on a date without a night", () => {
        expect(assessRecovery([createNight(3), createNight(2), createNight(1)], DATE)).toEqual({
            status: 'noNight',
        });
    });
});

describe('score', () => {
    test('follows the documented formula', () => {
        const property = fc.property(nightArbitrary, (night) => {
            const exactScore =
                50 +
                25 * (night.hrvMs / 60 - 1) * 2 -
                25 * (night.restingHr / 50 - 1) * 2 +
                25 * (Math.min(night.sleepMinutes / 480, 1) - 0.5) * 2;

            expect(
                Math.abs(assessNight(night).score - clampValue(exactScore, 0, 100)),
            ).toBeLessThan(0.501);
        });

        fc.assert(property, { seed: 1 });
    });

    test('the shown points add up to the shown score', () => {
        const property = fc.property(nightArbitrary, (night) => {
            const { points, score } = assessNight(night);

            expect(BASE_SCORE + computeSum(Object.values(points).map(Math.trunc))).toBe(score);
        });

        fc.assert(property, { seed: 1 });
    });

    test('a missing HRV contributes 0 points', () => {
        expect(assessNight({ hrvMs: null })).toMatchObject({ score: 75, points: { hrv: 0 } });
    });
});

describe('advice', () => {
    test.each([
        [451, 72, 'trainHard'],
        [442, 71, 'asPlanned'],
        [269, 53, 'asPlanned'],
        [259, 52, 'takeItEasy'],
    ])('%i minutes of sleep score %i, which means %s', (sleepMinutes, score, advice) => {
        expect(assessNight({ sleepMinutes })).toMatchObject({ score, advice });
    });

    test('a resting heart rate 10% above baseline overrides a high score', () => {
        expect(assessNight({ restingHr: 55, hrvMs: 90 })).toMatchObject({
            score: 95,
            advice: 'takeItEasy',
            reason: 'highRestingHr',
        });
    });

    test('the reason is the input that lost the most points', () => {
        expect(assessNight({ sleepMinutes: 420, hrvMs: 40 }).reason).toBe('lowHrv');
    });
});
