import { expect, test } from './support/fixtures.js';
import { openConnectedApps, sendAndStartProgramme } from './support/programmes.js';
import { connectAccounts, signInTrainer } from './support/trainers.js';

test('a member reviews two weeks and reads a finding', async ({ app }) => {
    await app.signIn({ isPremium: true, hasHistory: true });
    // A sync that ended later would overwrite the synthetic days.
    await expect(app.getText(/Synced/)).toBeVisible();
    await app.callService('dev/sampleData/syntheticHistory.js', 'seedSyntheticHistory', 1, {
        effectPoints: 20,
    });

    await app.pressControl(/^Weekly review/);
    await expect(app.getText('One suggestion')).toBeVisible();
    await app.pressControl('Previous week');
    await expect(app.getText('7 nights')).toBeVisible();
    await expect(app.getText(/of \d planned$/)).toBeVisible();
    await expect(app.getText(/^\d+ of \d+ planned meals eaten$/)).toBeVisible();

    await app.pressControl(/^Personal findings/);
    await expect(
        app.getText(/^Recovery averaged \d+ points lower after late nights$/),
    ).toBeVisible();
});

test('a logged weight changes the calorie target and survives a restart', async ({ app }) => {
    await app.signIn();

    await app.pressControl('Log weight');
    await app.enterText('Weight', '78,5');
    await app.pressControl('Save');
    await expect(app.getText('78.5 kg · Today')).toBeVisible();

    await app.launch();
    await app.openTab('Eat');
    await expect(app.getText('Daily target 2,236 kcal')).toBeVisible();
});

test('a trainer sees the check-in that a member sends', async ({ openApp }) => {
    const [member, trainer] = await Promise.all([openApp(), openApp()]);
    const memberSession = await member.signIn({ isPremium: true });
    await connectAccounts(member, memberSession, await signInTrainer(trainer, 'Maya Okafor'));

    await member.pressControl(/^Weekly review/);
    await member.pressControl('Check in with Maya');
    await member.pressControl('Energy 4, Good', 'radio');
    await member.pressControl('Soreness 2, Mild', 'radio');
    await member.enterText('Note (optional)', 'Squats felt strong.');
    await member.pressControl('Send check-in');
    await trainer.openTab('Messages');
    await trainer.pressControl(/^Sam Rivera, 1 unread, Weekly check-in/);

    for (const app of [member, trainer]) {
        await expect(app.getText('Good · 4 of 5')).toBeVisible();
        await expect(app.getText('Mild · 2 of 5')).toBeVisible();
        await expect(app.getText('Squats felt strong.')).toBeVisible();
    }
});

test('a member starts the programme that a trainer sends', async ({ openApp }) => {
    const { member, trainer } = await openConnectedApps(openApp);

    await sendAndStartProgramme(trainer, member);

    await expect(member.getText('Your first month')).toBeVisible();
});
