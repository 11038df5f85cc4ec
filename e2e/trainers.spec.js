import { expect, test } from './support/fixtures.js';
import {
    chooseFile,
    connectAccounts,
    createTrainer,
    createUniqueName,
    fillTrainerProfile,
    reviewTrainer,
    signInTrainer,
} from './support/trainers.js';

test('a new trainer submits a profile, and is listed after approval', async ({ app }) => {
    const displayName = createUniqueName('Carys');
    const { account } = await app.signIn({ displayName, role: 'trainer', hasProfile: false });
    const photo = { name: 'photo.png', mimeType: 'image/png' };
    await fillTrainerProfile(app);
    await chooseFile(app, 'Add photo', { ...photo, buffer: Buffer.from('Not an image') });
    await app.pressControl('Submit for review');
    await expect(app.getText(/We couldn't read that photo/)).toBeVisible();

    await chooseFile(app, 'Change photo', { ...photo, buffer: await app.page.screenshot() });
    await app.pressControl('Submit for review');
    await expect(app.getText("We're checking your certificate")).toBeVisible();
    await reviewTrainer(app, 'approval', { email: account.email });
    await expect(app.getText('Verified')).toBeVisible();

    await app.signIn();
    await app.openTab('Trainers');
    await app.enterText('Search by name', displayName);
    const card = app.getControl(`${displayName}, New, Welsh, Endurance, £40 a session`);
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 512);
    await card.click();
    await expect(app.getText('Certified by CIMSPA')).toBeVisible();
});

test('a member searches and filters the directory', async ({ app }) => {
    await app.signIn();
    await app.openTab('Trainers');
    await expect(app.getControl(/^Maya Okafor, Rated/)).toBeVisible();

    await app.getControl('Search by name', 'textbox').pressSequentially(' KRUGER', { delay: 150 });
    await expect(app.getControl(/^Maya Okafor/)).toBeHidden();
    await expect(app.getControl(/^Daniel Krüger/)).toBeVisible();
    await expect(app.getControl('Search by name', 'textbox')).toBeFocused();

    await app.pressControl('Any specialty');
    await app.pressControl('Yoga', 'radio');
    await app.pressControl('Clear filters');
    await app.pressControl('Any specialty');
    await app.pressControl('Yoga', 'radio');
    await expect(app.getControl(/^Priya Nair/)).toBeVisible();
    await app.pressControl('Any language');
    await app.pressControl('Italian', 'radio');
    await expect(app.getControl(/^Priya Nair/)).toBeHidden();
    await expect(app.getControl(/^Giulia Romano/)).toBeVisible();
});

test('a client rates a trainer, and the last rating is stored', async ({ app }) => {
    const openTrainer = async () => {
        await app.openTab('Trainers');
        await app.pressControl(/^Your trainer Noor/);
    };
    await connectAccounts(
        app,
        await app.signIn(),
        await createTrainer(app, createUniqueName('Noor')),
    );
    await openTrainer();

    for (const name of ['3 stars', '5 stars']) {
        await app.pressControl(name, 'radio');
        await app.pressControl('Dismiss');
    }

    await app.launch();
    await openTrainer();
    await expect(app.getControl('5 stars', 'radio')).toBeChecked();
});

test("the trainer's phone follows what the member shares", async ({ openApp }) => {
    const member = await openApp();
    const trainer = await openApp();
    await connectAccounts(
        member,
        await member.signIn({ hasHistory: true }),
        await signInTrainer(trainer, createUniqueName('Noor')),
    );
    await trainer.pressControl('Sam Rivera Nothing shared');
    await expect(trainer.getText('Sleep is not shared')).toBeVisible();

    await member.openTab('Trainers');
    await member.pressControl(/^Your trainer Noor/);
    await member.pressControl(/^Share settings/);
    await member.pressControl('Sleep', 'switch');
    const fourWeekTrend = /^Sleep over 8 weeks: (No data, ){4}(\d+h \d\dm(, )?){4}$/;
    await expect(trainer.getControl(fourWeekTrend, 'img')).toBeVisible();
    await expect(trainer.getText(/^Last week/)).toBeVisible();
    await expect(trainer.getText('Recovery is not shared')).toBeVisible();

    await member.pressControl('Share this week so far');
    await expect(trainer.getText(/^This week/)).toBeVisible();

    await member.setDeviceState({ isOnline: false });
    await member.pressControl('Sleep', 'switch');
    await expect(member.getText("Deleted once you're back online")).toBeVisible();
    await member.setDeviceState({ isOnline: true });
    await expect(trainer.getText('Sleep is not shared')).toBeVisible();
    await expect(trainer.getControl(/^Sleep over 8 weeks/, 'img')).toBeHidden();
});
