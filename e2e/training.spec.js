import { expect, test } from './support/fixtures.js';
import {
    SQUAT_PROGRAMME,
    completeSets,
    finishWorkout,
    startProgramme,
} from './support/training.js';

test('a member starts a programme and logs a workout offline, across a reload', async ({ app }) => {
    await app.signIn();
    await app.setDeviceState({ isOnline: false });
    await app.pressControl(/Choose a programme/);
    await app.pressControl(/^Fresh Start/);
    await app.pressControl('Start programme');
    await app.pressControl('Start workout');
    await app.enterText('Set 1 reps', '12');
    await completeSets(app, [1]);
    await app.enterText('Set 2 reps', '5000');
    await expect(app.getText('Enter whole reps between 1 and 1,000')).toBeVisible();
    await expect(app.page.getByRole('timer')).toContainText(/0:\d\d/);

    await app.launch();
    await app.setDeviceState({ isOnline: false });
    await expect(app.getText('1 of 8 sets done')).toBeVisible();
    await app.pressControl('Resume workout');
    await expect(app.getControl('Set 1 done', 'checkbox')).toBeChecked();
    await expect(app.getControl('Set 2 reps', 'textbox')).toHaveValue('5000');
    await app.enterText('Set 2 reps', '9');
    await completeSets(app, [2]);
    await finishWorkout(app, 7);

    await app.pressControl('Done');
    await app.pressControl(/Full body basics.*Done.*RPE 7/);
    await expect(app.getText('12 reps')).toBeVisible();
    await expect(app.getText('9 reps')).toBeVisible();
});

test('after a poor night, a member takes a lighter day and completes the programme', async ({
    app,
}) => {
    await app.signIn();
    await startProgramme(app, SQUAT_PROGRAMME);
    await app.openTab('Train');
    await app.pressControl('Start workout');
    await app.enterText('Set 1 weight', '100');
    await completeSets(app, [1, 2, 3, 4]);
    await finishWorkout(app, 8);
    await app.pressControl('Done');

    await app.page.clock.setSystemTime(Date.now() + 2 * 24 * 3600 * 1000);
    await app.launch();
    await expect(app.getText('More squats')).toBeVisible();
    await app.callService('dev/sampleData/recoveryNights.js', 'seedLowRecovery');
    await expect(app.getText(/You slept 5h 36m.*go lighter/)).toBeVisible();
    await app.pressControl('Go lighter');

    await expect(app.getText('2 × 8 · rest 2:00')).toBeVisible();
    await expect(app.getControl('Set 1 weight', 'textbox')).toHaveValue('90');
    await completeSets(app, [1, 2]);
    await finishWorkout(app, 5);
    await app.pressControl('Continue');
    await expect(app.getText('Programme complete')).toBeVisible();
});
