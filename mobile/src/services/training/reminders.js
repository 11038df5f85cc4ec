import { getActiveEnrollment } from '../../database/enrollments';
import { getSettings } from '../../database/settings';
import { getWorkoutDraft } from '../../database/workoutDraft';
import { getCurrentWorkout, projectWorkouts } from '../../domain/training/enrollment';
import { i18n } from '../../i18n';
import { MINUTE_MS, getToday } from '../../utils/dates';
import { cancelNotice, scheduleNotice } from '../notices/notices';

/** Minutes after local midnight. */
export const DEFAULT_REMINDER_MINUTE = 17 * 60;

const REMINDER_IDS = Array.from({ length: 6 }, (_, index) => `workoutReminder-${index}`);

/** Uses the offset on `date`, which differs from today's across a clock change. */
const getLocalTimestamp = (clock, date, minute) => {
    const applyOffset = (utcOffset) => Date.parse(date) + (minute - utcOffset) * MINUTE_MS;
    return applyOffset(clock.getUtcOffsetAt(applyOffset(clock.getUtcOffset())));
};

export const listWorkoutReminders = async ({ adapters: { clock }, database }) => {
    const [enrollment, draft, { workoutReminderMinute = DEFAULT_REMINDER_MINUTE }] =
        await Promise.all([
            getActiveEnrollment(database),
            getWorkoutDraft(database),
            getSettings(database),
        ]);
    const today = getToday(clock);
    return (enrollment ? projectWorkouts(enrollment, today) : [])
        .filter(({ date }) => !(draft && date === today))
        .map(({ date }) => ({
            kind: 'workoutReminder',
            timestamp: getLocalTimestamp(clock, date, workoutReminderMinute),
            title: i18n.t('training.notices.reminder.title'),
            // A missed workout waits, and finishing one reschedules, so each names the current one.
            body: i18n.t('training.notices.reminder.body', {
                title: getCurrentWorkout(enrollment).title,
            }),
            route: { name: 'Tabs', params: { screen: 'Train' } },
        }));
};

export const scheduleWorkoutReminders = (context, reminders) =>
    Promise.all(
        REMINDER_IDS.map((id, index) =>
            reminders[index]
                ? scheduleNotice(context, { ...reminders[index], id })
                : cancelNotice(context, id),
        ),
    );
