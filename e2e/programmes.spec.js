import { expect, test } from './support/fixtures.js';
import {
    addProgrammeExercise,
    createProgramme,
    openConnectedApps,
    sendAndStartProgramme,
    sendOpenProgramme,
} from './support/programmes.js';

const openMemberChat = async (member) => {
    await member.pressControl(/^Messages/);
    await member.pressControl(/^Maya Okafor/);
};

test('a trainer builds a programme from blank, restarts the app and reuses it', async ({
    openApp,
}) => {
    const { trainer, member } = await openConnectedApps(openApp);
    await createProgramme(trainer, /^Start from blank/, 'Spring block');
    await trainer.pressControl('Week 1, day 1, Rest day');
    await trainer.enterText('Workout name', 'Legs and core');
    await addProgrammeExercise(trainer, 'Plank');
    await addProgrammeExercise(trainer, 'Back squat');
    await trainer.enterText('Sets', '5');
    await trainer.enterText('Reps per set', '6');
    await trainer.pressControl('Move Back squat up');
    await trainer.pressControl('Done');
    await trainer.pressControl('Options for week 1');
    await trainer.pressControl(/^Copy to weeks 2–4/);
    await expect(trainer.getControl('Week 4, day 1, Legs and core')).toBeVisible();
    await trainer.pressControl('Options for week 2');
    await trainer.pressControl(/^Mark as a lighter week/);
    await expect(trainer.getText('Week 2 is a lighter week')).toBeVisible();
    await sendOpenProgramme(trainer, 'Start on Monday.');

    await trainer.launch();
    await trainer.openTab('Programmes');
    await trainer.pressControl('Options for Spring block');
    await trainer.pressControl('Duplicate');
    await trainer.pressControl(/^Spring block \(copy\)/);
    await trainer.enterText('Programme title', 'Summer block');
    await trainer.pressControl('Back');
    await trainer.openTab('Messages');
    await trainer.pressControl(/^Sam Rivera/);
    await trainer.setDeviceState({ isOnline: false });
    await trainer.pressControl('Send a programme');
    await trainer.pressControl(/^Summer block/);
    await trainer.pressControl('Send programme');
    await expect(trainer.getText('Queued')).toBeVisible();
    await trainer.setDeviceState({ isOnline: true });

    await openMemberChat(member);
    await expect(member.getText('Start on Monday.')).toBeVisible();
    await member.pressControl('View programme Summer block, 4 weeks · 4 workouts');
    await member.pressControl('Next week');
    await expect(member.getText('5 × 6 · rest 1:30')).toBeVisible();
    await expect(member.getText('Lighter week.')).toBeVisible();
});

test('a free member starts an adapted programme and goes lighter offline', async ({ openApp }) => {
    const { trainer, member } = await openConnectedApps(openApp);
    await sendAndStartProgramme(trainer, member);

    await member.setDeviceState({ isOnline: false });
    await member.callService('dev/sampleData/recoveryNights.js', 'seedLowRecovery');
    await member.pressControl('Go lighter');

    await expect(member.getText('Lighter day.')).toBeVisible();
});

test('a programme shortened to fit the size limit reaches an open chat', async ({ openApp }) => {
    const { trainer, member } = await openConnectedApps(openApp);
    await openMemberChat(member);
    await trainer.callService('dev/sampleData/trainerProgrammes.js', 'seedDailyProgramme', 9);
    await trainer.openTab('Programmes');
    await trainer.pressControl(/^Every day/);
    await expect(trainer.getText(/the limit is 64 KB/)).toBeVisible();

    await trainer.pressControl('Remove a week');
    await sendOpenProgramme(trainer, '💪'.repeat(2000));

    await expect(
        member.getControl('View programme Every day, 11 weeks · 77 workouts'),
    ).toBeVisible();
});

test('the Trainer test login has saved programmes', async ({ app }) => {
    await app.pressControl('Dev panel');
    await app.pressControl('Trainer');
    await app.pressControl('Dev panel');

    await app.openTab('Programmes');

    await expect(app.getControl(/^Spring strength block/)).toBeVisible();
});
