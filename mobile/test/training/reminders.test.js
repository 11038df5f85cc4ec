import { setNoticeEnabled } from '../../src/services/notices/notices';
import { saveSettings } from '../../src/services/settings';
import { pauseProgramme, startProgramme } from '../../src/services/training/enrollments';
import { startTrainingTasks } from '../../src/services/training/trainingTasks';
import { registerCleanup } from '../support/cleanup';
import { TODAY, createMemberContext } from '../support/context';
import { createProgramme, listScheduledNotices, logPlannedWorkout } from './fixtures';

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
