import { test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import {
    SQUAT_PROGRAMME,
    completeSets,
    finishWorkout,
    startProgramme,
} from '../support/training.js';

const scrollToCenter = (control) =>
    control.evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('Training with history', async ({ app }) => {
    await app.signIn({ isPremium: true, hasHistory: true });
    await app.getText(/Synced/).waitFor();
    await app.callService('dev/sampleData/recoveryNights.js', 'seedLowRecovery');
    await app.openTab('Train');
    await captureScreen(app, 'training/train-low-recovery');
    await app.pressControl('View every week');
    await captureScreen(app, 'training/programme-active');
    await app.pressControl('Back');

    await app.pressControl('As planned');
    await completeSets(app, [1, 2]);
    await captureScreen(app, 'training/session-resting');
    await app.pressControl('About Back squat');
    await captureScreen(app, 'training/exercise-guide');
    await app.pressControl('History', 'radio');
    await captureScreen(app, 'training/exercise-history');
    await app.pressControl('Close');
    await app.enterText('Set 3 weight', '6250');
    await captureScreen(app, 'training/session-error');
    await app.pressControl('Options for Back squat');
    await app.pressControl('Swap exercise');
    await app.getControl(/^Front squat/).waitFor();
    await captureScreen(app, 'training/exercise-swap');
    await app.pressControl(/^Front squat/);
    await app.getControl('About Front squat').waitFor();
    await app.pressControl(/^Plank/);
    await app.pressControl('Start timer for set 1');
    await app.getControl('Discard workout').scrollIntoViewIfNeeded();
    await captureScreen(app, 'training/session-hold');
    await app.pressControl('Finish');
    await app.pressControl('8', 'radio');
    await captureScreen(app, 'training/session-finish');
    await app.pressControl('Save workout');
    await app.getText('Workout saved').waitFor();
    await captureScreen(app, 'training/summary');
    await app.pressControl('Done');
    await captureScreen(app, 'training/train-done');

    await app.pressControl('History');
    await app.pressControl('Previous month');
    await captureScreen(app, 'training/history');
    await app.pressControl(/^Full body strength/);
    await captureScreen(app, 'training/log');
    await app.pressControl('Edit');
    await captureScreen(app, 'training/log-edit');
});

test('Training without history', async ({ app }) => {
    await app.signIn({ units: 'imperial' });
    await scrollToCenter(app.getControl(/Choose a programme/));
    await captureScreen(app, 'training/today-no-programme');
    await app.openTab('Train');
    await captureScreen(app, 'training/train-no-programme');
    await app.pressControl('History');
    await captureScreen(app, 'training/history-empty');
    await app.pressControl('Progress by exercise');
    await captureScreen(app, 'training/library');
    await app.pressControl(/^Goblet squat/);
    await captureScreen(app, 'training/exercise-history-empty');
    await app.launch();
    await app.openTab('Train');
    await app.getControl(/^Start an empty workout/).scrollIntoViewIfNeeded();
    await captureScreen(app, 'training/train-catalogue');
    await app.pressControl(/^First 5K/);
    await captureScreen(app, 'training/programme-locked');
    await app.pressControl('Back');
    await app.pressControl(/^Start an empty workout/);
    await captureScreen(app, 'training/session-empty');
});

test('Programme states', async ({ app }) => {
    await app.signIn();
    await startProgramme(app, SQUAT_PROGRAMME);
    await scrollToCenter(app.getControl('Start workout'));
    await captureScreen(app, 'training/today-planned');
    await app.openTab('Train');
    await captureScreen(app, 'training/train-planned');
    await app.pressControl('Programme options');
    await captureScreen(app, 'training/programme-menu');
    await app.pressControl('Pause programme');
    await app.pressControl('Dismiss');
    await captureScreen(app, 'training/train-paused');
    await app.pressControl('Resume Squat block');
    await app.pressControl('Programme options');
    await app.pressControl('Skip next workout');
    await app.pressControl('Skip workout');
    await app.pressControl('Dismiss');
    await captureScreen(app, 'training/train-rest');

    await app.pressControl('Train today instead');
    await app.callService('dev/sampleData/recoveryNights.js', 'seedLowRecovery');
    await app.pressControl('Go lighter');
    await app.enterText('Set 1 weight', '60');
    await completeSets(app, [1, 2]);
    await captureScreen(app, 'training/session-lighter');
    await app.pressControl('Minimise workout');
    await captureScreen(app, 'training/train-in-progress');
    await app.pressControl('Resume workout');
    await finishWorkout(app, 6);
    await app.pressControl('Continue');
    await captureScreen(app, 'training/programme-complete');

    await app.page.evaluate(() =>
        window.devTools.adapters.notifications.pressNotification({ route: { name: 'Reminders' } }),
    );
    await app.pressControl('Workout reminder', 'switch');
    await app.pressControl(/^Reminder time/);
    await app.pressControl('30', 'radio');
    await captureScreen(app, 'training/reminder-time');
});
