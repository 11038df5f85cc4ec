import { screen } from '@testing-library/react-native';

import { setNoticeEnabled } from '../../src/services/notices/notices';
import { saveSettings } from '../../src/services/settings';
import { pauseProgramme, startProgramme } from '../../src/services/training/enrollments';
import { listWorkoutReminders } from '../../src/services/training/reminders';
import { startTrainingTasks } from '../../src/services/training/trainingTasks';
import { registerCleanup } from '../support/cleanup';
import { TODAY, createMemberContext } from '../support/context';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import {
    createEnrolledContext,
    createProgramme,
    listScheduledNotices,
    logPlannedWorkout,
} from './fixtures';

const startWithTasks = async () => {
    const context = await createMemberContext({ isoTime: `${TODAY}T09:30:00+01:00` });
    registerCleanup(startTrainingTasks(context));
    const { id } = await startProgramme(context, createProgramme({ dayIndexes: [0, 2] }));
    return { context, id };
};

const listReminderTimes = async (context) =>
    (await listScheduledNotices(context, 'workoutReminder')).map(({ timestamp }) => timestamp);

test('reminders are off by default', async () => {
    const { context } = await startWithTasks();

    expect(await listReminderTimes(context)).toEqual([]);
});

test.each([
    ['come at 17:00 on training days', () => {}, ['08T17:00', '10T17:00']],
    [
        'follow the chosen time',
        (context) => saveSettings(context, { workoutReminderMinute: 435 }),
        ['10T07:15'],
    ],
    ['omit a workout that is done', (context) => logPlannedWorkout(context), ['10T17:00']],
    ['stop when the programme is paused', pauseProgramme, []],
])('reminders %s', async (_name, runAction, expectedTimes) => {
    const { context, id } = await startWithTasks();
    await setNoticeEnabled(context, { kind: 'workoutReminder', isEnabled: true });

    await runAction(context, id);

    expect(await listReminderTimes(context)).toEqual(
        expectedTimes.map((time) => Date.parse(`2027-01-${time}+01:00`)),
    );
});

test('choosing an hour and a minute in the time sheet reschedules the reminders', async () => {
    const context = await createEnrolledContext(
        { dayIndexes: [2] },
        { isoTime: `${TODAY}T09:30:00+01:00` },
    );
    await renderApp(context.adapters);
    await runInAct(() =>
        context.adapters.notifications.pressNotification({ route: { name: 'Reminders' } }),
    );
    await pressControl('Workout reminder', 'switch');
    await pressControl(/^Reminder time/);

    await pressControl('07', 'radio');
    await pressControl('45', 'radio');

    expect(screen.getByText("We'll remind you at 07:45 on training days.")).toBeOnTheScreen();
    expect(await listReminderTimes(context)).toEqual([Date.parse('2027-01-10T07:45+01:00')]);
});

test('a reminder after a clock change keeps its local time', async () => {
    const context = await createEnrolledContext();
    context.adapters.clock.getUtcOffsetAt = () => 60;

    const [{ timestamp }] = await listWorkoutReminders(context);

    expect(timestamp).toBe(Date.parse('2027-01-08T17:00:00+01:00'));
});
