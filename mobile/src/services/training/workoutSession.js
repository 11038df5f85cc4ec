import { getActiveEnrollment, getEnrollment, upsertEnrollments } from '../../database/enrollments';
import { runTransaction } from '../../database/sql';
import {
    deleteWorkoutDraft,
    getWorkoutDraft,
    insertWorkoutDraft,
    updateWorkoutDraft,
} from '../../database/workoutDraft';
import { upsertWorkoutLog } from '../../database/workoutLogs';
import { convertDraftToLog, createDraft } from '../../domain/training/draft';
import {
    canFinishDay,
    finishCurrentDay,
    getCurrentWorkout,
} from '../../domain/training/enrollment';
import { getWeekNumber, isLighterWeek } from '../../domain/training/programme';
import { reduceTarget } from '../../domain/training/progression';
import { advanceTimer } from '../../domain/training/timer';
import { i18n } from '../../i18n';
import { getWorkoutStore } from '../../stores/workoutStore';
import { toLocalDate } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { reportError } from '../crashReports';
import { loadPlannedEntry } from './entryPlanning';
import { updateTimerNotices } from './timerNotices';
import { runTrainingTransaction } from './trainingTransaction';

/** A workout that is already in progress is never replaced. */
const insertDraftIfAbsent = (context, fields, plannedEntries) =>
    runTrainingTransaction(context, async (transaction) => {
        if (!(await getWorkoutDraft(transaction))) {
            const now = context.adapters.clock.getTime();
            await insertWorkoutDraft(transaction, createDraft(fields, plannedEntries, now));
        }
    });

const getLoadMode = ({ programme, currentDay }, isLighter) => {
    if (isLighter) {
        return 'reduce';
    }
    return isLighterWeek(programme, getWeekNumber(currentDay)) ? 'hold' : 'increase';
};

/** Starts the active programme's next workout. */
export const startPlannedWorkout = async (context, { isLighter = false } = {}) => {
    const enrollment = await getActiveEnrollment(context.database);
    if (!enrollment) {
        throw new AppError('invalid_enrollment_state', 'No enrollment has state active');
    }
    const { dayIndex, title, exercises } = getCurrentWorkout(enrollment);
    const loadMode = getLoadMode(enrollment, isLighter);
    const targets = isLighter ? exercises.map(reduceTarget) : exercises;
    const plannedEntries = await Promise.all(
        targets.map((target) => loadPlannedEntry(context, { target, loadMode })),
    );
    await insertDraftIfAbsent(
        context,
        { title, enrollmentId: enrollment.id, dayIndex, loadMode },
        plannedEntries,
    );
};

export const startEmptyWorkout = (context) =>
    insertDraftIfAbsent(context, { title: i18n.t('training.ownWorkout') }, []);

/** Loads the workout in progress into the workout store. Resolves whether there is one. */
export const openWorkout = async (context) => {
    const store = getWorkoutStore(context);
    const draft = await getWorkoutDraft(context.database);
    if (draft && draft.id !== store.getState().draft?.id) {
        store.setState({ draft, hasSaveFailed: false });
    }
    return draft !== null;
};

/** Never rejects. After a failure the store keeps the changes, and the next save writes them. */
export const saveWorkout = async (context) => {
    const store = getWorkoutStore(context);
    try {
        await runTransaction(context.database, (transaction) =>
            updateWorkoutDraft(transaction, store.getState().draft),
        );
        store.setState({ hasSaveFailed: false });
    } catch (error) {
        if (!store.getState().hasSaveFailed) {
            reportError(context, error);
        }
        store.setState({ hasSaveFailed: true });
    }
};

/** Applies `editDraft(draft, now)` to the open workout at once, and then saves it. */
export const updateWorkout = async (context, editDraft) => {
    const store = getWorkoutStore(context);
    const now = context.adapters.clock.getTime();
    const previousDraft = advanceTimer(store.getState().draft, now);
    const draft = editDraft(previousDraft, now);
    store.setState({ draft });
    await Promise.all([saveWorkout(context), updateTimerNotices(context, previousDraft, draft)]);
};

/** Resolves the id of the enrollment if this workout completed it, and otherwise null. */
const advanceEnrollment = async (transaction, { enrollmentId, dayIndex }, date) => {
    const enrollment = await getEnrollment(transaction, enrollmentId);
    if (!enrollment || !canFinishDay(enrollment, dayIndex)) {
        return null;
    }
    const advancedEnrollment = finishCurrentDay(enrollment, date);
    await upsertEnrollments(transaction, [advancedEnrollment]);
    return advancedEnrollment.state === 'completed' ? enrollmentId : null;
};

/** The log is dated by its last set, even if Finish is pressed the next morning. */
export const finishWorkout = async (context, { rpe, durationMin }) => {
    const { draft } = getWorkoutStore(context).getState();
    const date = toLocalDate(draft.lastSetAt, context.adapters.clock.getUtcOffset());
    const log = convertDraftToLog(draft, { date, rpe, durationMin });
    const completedEnrollmentId = await runTrainingTransaction(context, async (transaction) => {
        await deleteWorkoutDraft(transaction);
        await upsertWorkoutLog(transaction, log);
        return advanceEnrollment(transaction, draft, date);
    });
    await updateTimerNotices(context, draft, null);
    return { logId: log.id, completedEnrollmentId };
};

export const discardWorkout = async (context) => {
    await runTrainingTransaction(context, deleteWorkoutDraft);
    await updateTimerNotices(context, getWorkoutStore(context).getState().draft, null);
};
