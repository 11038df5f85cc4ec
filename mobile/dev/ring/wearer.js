// Generates a wearer's days in the form that the Colmi commands decode to. Minutes count from
// the day's midnight, and a day depends only on its number and the seed.

import { MINUTES_PER_DAY } from '../../src/utils/dates';
import { clampValue, computeSum } from '../../src/utils/math';
import { createRandom } from '../random';

const HEART_SLOT_MINUTES = 5;
const HRV_SLOT_MINUTES = 30;
const KCAL_PER_STEP = 0.04;
const COMMUTE_HOURS = [8, 12, 17];

const createRecord = (startMinute, segments) => ({
    startMinute,
    endMinute: startMinute + computeSum(segments.map(({ minutes }) => minutes)),
    segments,
});

const truncateRecord = ({ startMinute, segments }, lastMinute) => {
    let remainingMinutes = lastMinute - startMinute;
    const truncatedSegments = segments.map(({ stage, minutes }) => {
        const truncatedMinutes = clampValue(remainingMinutes, 0, minutes);
        remainingMinutes -= minutes;
        return { stage, minutes: truncatedMinutes };
    });
    return createRecord(
        startMinute,
        truncatedSegments.filter(({ minutes }) => minutes > 0),
    );
};

/** Deep sleep shortens and REM sleep lengthens with each cycle. */
const generateSleepCycle = ({ drawInteger }, cycleIndex) => [
    { stage: 'light', minutes: drawInteger(16, 32) },
    { stage: 'deep', minutes: Math.max(0, drawInteger(30, 44) - 12 * cycleIndex) },
    { stage: 'light', minutes: drawInteger(16, 34) },
    { stage: 'rem', minutes: drawInteger(8, 16) + 5 * cycleIndex },
    { stage: 'awake', minutes: Math.max(0, drawInteger(-3, 13)) },
];

const planDay = (dayNumber, seed) => {
    const random = createRandom(dayNumber * 1000 + seed);
    const { drawFraction, drawInteger, drawNormal } = random;
    const fatigue = drawFraction() < 0.14 ? drawNormal(2.2, 0.3) : drawNormal(-0.1, 0.6);
    const bedtime = Math.round(drawNormal(-65 + 30 * fatigue, 20));
    const wakeTime = Math.round(drawNormal(415 - 15 * fatigue, 15));
    const cycles = [0, 1, 2, 3, 4, 5, 6].flatMap((index) => generateSleepCycle(random, index));
    const night = truncateRecord(createRecord(bedtime, cycles), wakeTime);
    const nap = createRecord(drawInteger(820, 880), [
        { stage: 'light', minutes: drawInteger(20, 45) },
    ]);
    const workoutHour = drawFraction() < 0.45 ? 18 : null;

    const hourlySteps = Array.from({ length: 24 }, (_, hour) => {
        if ((hour + 1) * 60 <= wakeTime || hour > 21) {
            return 0;
        }
        if (hour === workoutHour) {
            return drawInteger(2200, 3800);
        }
        if (COMMUTE_HOURS.includes(hour)) {
            return drawInteger(800, 1900);
        }
        return drawFraction() < 0.3 ? drawInteger(10, 90) : drawInteger(150, 620);
    });

    return {
        random,
        night,
        naps: drawFraction() < 0.15 ? [nap] : [],
        hourlySteps,
        workoutHour,
        restingHr: 52 + 2.6 * fatigue,
        hrvMs: 58 - 7 * fatigue,
        chargingMinute: drawFraction() < 0.3 ? drawInteger(600, 660) : null,
    };
};

const getTargetBpm = (plan, sleepRecords, minute) => {
    const sleep = sleepRecords.find(
        ({ startMinute, endMinute }) => minute >= startMinute && minute < endMinute,
    );
    if (sleep) {
        const progress = (minute - sleep.startMinute) / (sleep.endMinute - sleep.startMinute);
        return plan.restingHr + 1 + 26 * (progress - 0.6) ** 2;
    }
    const hour = Math.floor(minute / 60);
    if (hour === plan.workoutHour) {
        return 100 + 52 * Math.sin((Math.PI * (minute % 60)) / 60);
    }
    return plan.restingHr + 18 + plan.hourlySteps[hour] / 65;
};

const generateHeartRate = (plan, sleepRecords) => {
    const slots = [];
    let bpm = getTargetBpm(plan, sleepRecords, 0);
    for (let minute = 0; minute < MINUTES_PER_DAY; minute += HEART_SLOT_MINUTES) {
        const targetBpm = getTargetBpm(plan, sleepRecords, minute);
        bpm = plan.random.drawNormal((bpm + targetBpm) / 2, targetBpm < 68 ? 1.2 : 3.5);
        const isCharging = plan.chargingMinute && Math.abs(minute - plan.chargingMinute) < 25;
        if (!isCharging) {
            slots.push({ minute, slotMinutes: HEART_SLOT_MINUTES, value: Math.round(bpm) });
        }
    }
    return slots;
};

const generateHrv = ({ random, night, hrvMs }) =>
    Array.from({ length: 24 }, (_, hour) => ({
        minute: hour * 60,
        slotMinutes: HRV_SLOT_MINUTES,
        value: Math.round(
            random.drawNormal(hour * 60 < night.endMinute || hour > 22 ? hrvMs : 0.7 * hrvMs, 4),
        ),
    }));

const generateSteps = ({ hourlySteps }, lastMinute) =>
    hourlySteps
        .map((hourSteps, hour) => {
            const steps = Math.round(hourSteps * clampValue(lastMinute / 60 - hour, 0, 1));
            return {
                minute: hour * 60,
                steps,
                kcal: Math.round(steps * KCAL_PER_STEP * 100) / 100,
            };
        })
        .filter(({ steps }) => steps > 0);

/** Returns what the ring has logged for `dayNumber` by `lastMinute`. */
export const generateDayLogs = ({ dayNumber, lastMinute = MINUTES_PER_DAY, seed = 1 }) => {
    const plan = planDay(dayNumber, seed);
    const { startMinute, segments } = planDay(dayNumber + 1, seed).night;
    const nextNight = createRecord(startMinute + MINUTES_PER_DAY, segments);
    const sleepRecords = [plan.night, ...plan.naps, nextNight];
    const isLogged = ({ minute }) => minute <= lastMinute;
    return {
        heartRate: generateHeartRate(plan, sleepRecords).filter(isLogged),
        hrv: generateHrv(plan).filter(isLogged),
        steps: generateSteps(plan, lastMinute),
        // A record belongs to the day on which it ends, so the next night moves at midnight.
        sleep: (lastMinute < MINUTES_PER_DAY ? sleepRecords : sleepRecords.slice(0, -1))
            .map((record) => ({ ...truncateRecord(record, lastMinute), dayNumber }))
            .filter((record) => record.segments.length > 0),
    };
};
