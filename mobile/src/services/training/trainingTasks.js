import { QueryObserver } from '@tanstack/react-query';

import { combineSubscriptions } from '../appEvents';
import { listWorkoutReminders, scheduleWorkoutReminders } from './reminders';

const observeReminders = (context, scope) =>
    new QueryObserver(context.queryClient, {
        queryKey: [scope, 'workoutReminders'],
        queryFn: () => listWorkoutReminders(context),
    }).subscribe(({ data: reminders, isSuccess, isFetching }) => {
        if (isSuccess && !isFetching) {
            scheduleWorkoutReminders(context, reminders);
        }
    });

/** Reschedules reminders when the plan or a setting changes. Returns the function that stops it. */
export const startTrainingTasks = (context) =>
    combineSubscriptions(['training', 'settings'].map((scope) => observeReminders(context, scope)));
