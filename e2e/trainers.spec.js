import { pickFile } from './support/dataTransfer.js';
import { expect, test } from './support/fixtures.js';
import {
    connectAccounts,
    createTrainer,
    createUniqueName,
    fillTrainerProfile,
    reviewTrainer,
    signInTrainer,
} from './support/trainers.js';

const DIRECTORY_PAGE_SIZE = 20;

test('a new trainer submits a profile, and is listed after approval', async ({ app }) => {
    const displayName = createUniqueName('Carys');
    const { account } = await app.signIn({ displayName, role: 'trainer', hasProfile: false });
    const photo = { name: 'photo.png', mimeType: 'image/png' };
    await fillTrainerProfile(app);
    await pickFile(app, 'Add photo', { ...photo, buffer: Buffer.from('Not an image') });
    await app.pressControl('Submit for review');
    await expect(app.getText(/We couldn't read that photo/)).toBeVisible();

    await pickFile(app, 'Change photo', { ...photo, buffer: await app.page.screenshot() });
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

test('scrolling to the end of the directory loads the next page', async ({ app }) => {
    const search = createUniqueName('Coach');
    const accounts = [];
    for (let index = 0; index <= DIRECTORY_PAGE_SIZE; index += 1) {
        accounts.push((await createTrainer(app, `${search} ${index}`)).account);
    }
    // Unrated trainers are listed by descending id.
    const [lastAccount] = accounts.sort((first, second) => (first.id < second.id ? -1 : 1));
    await app.signIn();
    await app.openTab('Trainers');
    await app.enterText('Search by name', search);
    await expect(app.getText(new RegExp(search))).toBeVisible();

    await expect(async () => {
        await app.getText(new RegExp(search)).hover();
        await app.page.mouse.wheel(0, 4000);
        await expect(app.getText(lastAccount.displayName)).toBeVisible({ timeout: 1000 });
    }).toPass();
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
    await expect(member.getText('Will be deleted when online')).toBeVisible();
    await member.setDeviceState({ isOnline: true });
    await expect(trainer.getText('Sleep is not shared')).toBeVisible();
    await expect(trainer.getControl(/^Sleep over 8 weeks/, 'img')).toBeHidden();
});
