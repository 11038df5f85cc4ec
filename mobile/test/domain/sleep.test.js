import { deriveSleepSessions, summarizeSleep } from '../../src/domain/sleep';
import { createSleepRecord } from '../support/ringData';

const deriveFromStages = (isoStart, ...stages) =>
    deriveSleepSessions([createSleepRecord(isoStart, stages)]);

const deriveBrokenSleep = (awakeMinutes) =>
    deriveFromStages('2027-01-08T00:00Z', ['light', 100], ['awake', awakeMinutes], ['deep', 100]);

describe('sessions and naps', () => {
    test('an awake gap of 29 minutes is joined into one session', () => {
        expect(deriveBrokenSleep(29)).toMatchObject([{ isNap: false, asleepMinutes: 200 }]);
    });

    test('an awake gap of 30 minutes leaves two naps that count with the night', () => {
        const expectedNap = { isNap: true, isInNight: true };

        expect(deriveBrokenSleep(30)).toMatchObject([expectedNap, expectedNap]);
    });

    test('naps that are 2 hours apart make no night', () => {
        expect(summarizeSleep(deriveBrokenSleep(120))).toEqual({ napMinutes: 200 });
    });

    test('the 3 hours of a session are minutes asleep', () => {
        const sessions = deriveFromStages(
            '2027-01-08T00:00Z',
            ['light', 90],
            ['awake', 20],
            ['rem', 89],
        );

        expect(sessions).toMatchObject([{ isNap: true, isInNight: false }]);
    });

    test('awake time before and after is outside the session', () => {
        const sessions = deriveFromStages(
            '2027-01-08T00:00Z',
            ['awake', 20],
            ['light', 200],
            ['awake', 10],
        );

        expect(summarizeSleep(sessions)).toMatchObject({ bedtimeMinute: 20, wakeMinute: 220 });
    });

    test('efficiency is minutes asleep over the span', () => {
        expect(summarizeSleep(deriveBrokenSleep(50)).efficiencyPct).toBe(80);
    });

    test('overlapping records count each minute once', () => {
        const sessions = deriveSleepSessions([
            createSleepRecord('2027-01-08T00:00Z', [['light', 240]]),
            createSleepRecord('2027-01-08T03:00Z', [['deep', 120]]),
        ]);

        expect(summarizeSleep(sessions).sleepMinutes).toBe(300);
    });
});

describe('dates', () => {
    test.each([
        ['a night belongs to the date on which it ends', '2027-01-07T23:00Z', 240, '2027-01-08'],
        ['day sleep that ends at 17:59 keeps its date', '2027-01-08T13:59Z', 240, '2027-01-08'],
        [
            'a night that ends at 18:00 moves to the next date',
            '2027-01-08T14:00Z',
            240,
            '2027-01-09',
        ],
        ['an evening nap keeps its date', '2027-01-08T19:00Z', 40, '2027-01-08'],
    ])('%s', (_name, isoStart, minutes, expectedDate) => {
        expect(deriveFromStages(isoStart, ['light', minutes])).toMatchObject([
            { date: expectedDate },
        ]);
    });

    test('two nights on one date are summed without the gap between them', () => {
        const sessions = deriveFromStages(
            '2027-01-08T00:00Z',
            ['light', 200],
            ['awake', 240],
            ['light', 190],
        );

        expect(summarizeSleep(sessions)).toMatchObject({ sleepMinutes: 390, efficiencyPct: 100 });
    });
});
