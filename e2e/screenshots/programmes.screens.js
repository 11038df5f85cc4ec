import { expect, test } from '../support/fixtures.js';
import { addProgrammeExercise, openConnectedApps } from '../support/programmes.js';
import { captureScreen } from '../support/screenshots.js';
import { signInTrainer } from '../support/trainers.js';

const SAMPLE_MODULE = 'dev/sampleData/trainerProgrammes.js';

test('Building a programme', async ({ app }) => {
    await signInTrainer(app, 'Maya Okafor');
    await app.openTab('Programmes');
    await captureScreen(app, 'programmes/list-empty');
    await app.pressControl('New programme');
    await captureScreen(app, 'programmes/builder-new');
    await app.pressControl(/^Start from blank/);
    await captureScreen(app, 'programmes/builder-blank');
    await app.enterText('Programme title', 'Spring strength block');
    await app.pressControl('Week 1, day 1, Rest day');
    await captureScreen(app, 'programmes/workout-empty');

    await app.enterText('Workout name', 'Lower body');
    for (const name of ['Back squat', 'Romanian deadlift', 'Plank']) {
        await addProgrammeExercise(app, name);
    }
    await app.pressControl(/^Back squat/);
    await captureScreen(app, 'programmes/workout');
    await app.pressControl('Swap Back squat');
    await captureScreen(app, 'programmes/workout-swap');
    await app.pressControl(/^Goblet squat/);
    await expect(app.getControl('Swap Goblet squat')).toBeVisible();
    await app.enterText('Sets', '55');
    await captureScreen(app, 'programmes/workout-invalid');
    await app.pressControl('Done');
    await app.pressControl('Send to a client');
    await captureScreen(app, 'programmes/builder-invalid');
    await app.pressControl('Fix');
    await app.pressControl(/^Goblet squat/);
    await app.enterText('Sets', '4');
    await app.pressControl('Workout options');
    await captureScreen(app, 'programmes/workout-options');
    await app.pressControl('Copy to another day');
    await expect(app.getControl(/^Day 4/)).toBeVisible();
    await captureScreen(app, 'programmes/workout-copy');
    await app.pressControl(/^Day 4/);

    await app.pressControl('Dismiss');
    await app.pressControl('Options for week 1');
    await captureScreen(app, 'programmes/builder-week-options');
    await app.pressControl(/^Copy to weeks 2–4/);
    await app.getControl('Week 4, day 1, Lower body').scrollIntoViewIfNeeded();
    await captureScreen(app, 'programmes/builder-copied');
    await app.pressControl('Dismiss');
    await app.pressControl('Preview');
    await captureScreen(app, 'programmes/builder-preview');
    await app.pressControl('Back');
    await app.pressControl('Send to a client');
    await captureScreen(app, 'programmes/send-no-clients');

    await app.pressControl('Back');
    await app.page.evaluate(() =>
        window.devTools.getAccountContext().database.execute('PRAGMA query_only = ON'),
    );
    await app.pressControl('Add a week');
    await expect(app.getControl('Retry')).toBeVisible();
    await captureScreen(app, 'programmes/builder-save-failed');
    await app.page.evaluate(() => window.devTools.adapters.crashReporter.errors.pop());
});

test('Sending and starting a programme', async ({ openApp }) => {
    const { trainer, member } = await openConnectedApps(openApp);
    await trainer.callService(SAMPLE_MODULE, 'seedDailyProgramme', 10);
    await trainer.callService(SAMPLE_MODULE, 'seedTrainerProgrammes');
    await trainer.openTab('Programmes');
    await trainer.pressControl(/^Every day/);
    await trainer.enterText(
        'Programme title',
        'Every day conditioning for Maximiliana Featherstonehaugh',
    );
    await trainer.pressControl('Remove a week');
    await captureScreen(trainer, 'programmes/builder-too-large');
    await trainer.pressControl('Back');
    await captureScreen(trainer, 'programmes/list');
    await trainer.pressControl('Options for Back to training');
    await captureScreen(trainer, 'programmes/list-options');
    await trainer.pressControl('Delete');
    await expect(trainer.getControl('Undo')).toBeVisible();
    await captureScreen(trainer, 'programmes/list-deleted');
    await trainer.pressControl('Undo');

    await trainer.pressControl(/^Spring strength block/);
    await captureScreen(trainer, 'programmes/builder');
    await trainer.getControl('Options for week 4').scrollIntoViewIfNeeded();
    await captureScreen(trainer, 'programmes/builder-lighter-week');
    await trainer.pressControl('Send to a client');
    await captureScreen(trainer, 'programmes/send-clients');
    await trainer.setDeviceState({ isOnline: false });
    await trainer.pressControl('Choose Sam Rivera');
    await trainer.enterText('Note (optional)', 'Start on Monday, and keep the first week easy.');
    await captureScreen(trainer, 'programmes/send-offline');
    await trainer.pressControl('Send programme');
    await expect(trainer.getText('Queued')).toBeVisible();
    await captureScreen(trainer, 'programmes/chat-trainer');
    await trainer.setDeviceState({ isOnline: true });
    await trainer.pressControl('Send a programme');
    await captureScreen(trainer, 'programmes/send-programmes');
    await trainer.pressControl(/^Every day/);
    await captureScreen(trainer, 'programmes/send-too-large');

    await member.pressControl('Messages, 1 unread');
    await member.pressControl(/^Maya Okafor/);
    await captureScreen(member, 'programmes/chat-member');
    await member.pressControl(/^View programme/);
    await captureScreen(member, 'programmes/chat-member-preview');
    await member.pressControl('Start programme');
    await member.pressControl('Messages');
    await member.pressControl(/^Maya Okafor/);
    await captureScreen(member, 'programmes/chat-member-started');
});
