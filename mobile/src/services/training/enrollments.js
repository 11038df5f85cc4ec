import { v4 as createUuid } from 'uuid';

import {
    getEnrollment,
    listActiveEnrollments,
    upsertEnrollments,
} from '../../database/enrollments';
import { getEnrollmentTotals } from '../../database/workoutLogs';
import {
    abandonEnrollment,
    createEnrollment,
    pauseEnrollment,
    rescheduleCurrentDay,
    resumeEnrollment,
    skipCurrentDay,
} from '../../domain/training/enrollment';
import { addDays, getToday } from '../../utils/dates';
import { runTrainingTransaction } from './trainingTransaction';

const pauseEnrollments = (transaction, enrollments, today) =>
    upsertEnrollments(
        transaction,
        enrollments.map((enrollment) => pauseEnrollment(enrollment, today)),
    );

/** Leaves only the most recently changed enrollment active. A restore calls it after merging. */
export const pauseExtraEnrollments = async (transaction, today) =>
    pauseEnrollments(transaction, (await listActiveEnrollments(transaction)).slice(1), today);

/** Saves the result of `buildEnrollment`. If it is active, any other active one is paused. */
const saveEnrollment = (context, buildEnrollment) =>
    runTrainingTransaction(context, async (transaction) => {
        const today = getToday(context.adapters.clock);
        const enrollment = await buildEnrollment(transaction, today);
        if (enrollment.state === 'active') {
            const activeEnrollments = await listActiveEnrollments(transaction);
            const others = activeEnrollments.filter(({ id }) => id !== enrollment.id);
            await pauseEnrollments(transaction, others, today);
        }
        await upsertEnrollments(transaction, [enrollment]);
        return enrollment;
    });

const applyTransition = (context, enrollmentId, transition) =>
    saveEnrollment(context, async (transaction, today) =>
        transition(await getEnrollment(transaction, enrollmentId), today),
    );

/**
 * Starting the programme that is already active, as by a double tap, changes nothing.
 *
 * @param {import('../../domain/training/programme').Programme} programme
 */
export const startProgramme = (context, programme) =>
    saveEnrollment(context, async (transaction, today) => {
        const activeEnrollments = await listActiveEnrollments(transaction);
        return (
            activeEnrollments.find(({ programmeId }) => programmeId === programme.id) ??
            createEnrollment(createUuid(), programme, today)
        );
    });

export const pauseProgramme = (context, enrollmentId) =>
    applyTransition(context, enrollmentId, pauseEnrollment);

export const resumeProgramme = (context, enrollmentId) =>
    applyTransition(context, enrollmentId, resumeEnrollment);

export const abandonProgramme = (context, enrollmentId) =>
    applyTransition(context, enrollmentId, abandonEnrollment);

export const skipWorkout = (context, enrollmentId) =>
    applyTransition(context, enrollmentId, skipCurrentDay);

/** Makes the next workout due in `dayCount` days. */
export const rescheduleWorkout = (context, { enrollmentId, dayCount }) =>
    applyTransition(context, enrollmentId, (enrollment, today) =>
        rescheduleCurrentDay(enrollment, today, addDays(today, dayCount)),
    );

export const loadEnrollmentSummary = async ({ database }, enrollmentId) => ({
    programme: (await getEnrollment(database, enrollmentId)).programme,
    ...(await getEnrollmentTotals(database, enrollmentId)),
});
