import { completeOnboarding, createAccount } from './support/firstRun.js';
import { expect, test } from './support/fixtures.js';

const ADVICE = /^(Ready to train hard|Train as planned|Take it easy)$/;

test('a new member signs in by mailed code, pairs a ring and reads Today', async ({ app }) => {
    await createAccount(app, /I'm a member/);
    await completeOnboarding(app);

    await app.pressControl(/R02_4F1A/);

    await expect(app.getText(ADVICE)).toBeVisible();
    await expect(app.getControl('Ring battery 82%')).toBeVisible();
    await expect(app.getControl(/^Sleep, \d+ h/)).toBeVisible();
    await expect(app.getControl(/^Resting HR, \d+ bpm/)).toBeVisible();
    await expect(app.getControl(/^Steps, [\d,]+/)).toBeVisible();
});

test('a restart opens Today without signing in again', async ({ app }) => {
    await app.signIn({ hasHistory: true });

    await app.launch();

    await expect(app.getText(ADVICE)).toBeVisible();
});

test('a ring without the command service is not supported', async ({ app }) => {
    await app.signIn();
    await app.pressControl('Pair ring');

    await app.pressControl(/R06_B27C/);

    await expect(app.getText("This ring isn't supported")).toBeVisible();
});

test('a ring out of range shows when it last synced', async ({ app }) => {
    await app.signIn({ hasHistory: true });
    await expect(app.getText(/Synced just now/)).toBeVisible();

    await app.setDeviceState({ isAppActive: false, isRingInRange: false });
    await app.setDeviceState({ isAppActive: true });

    await expect(app.getText(/Last synced/)).toBeVisible();
});

test('the launch after a kill completes the first sync', async ({ app }) => {
    await app.signIn();
    await app.pressControl('Pair ring');
    await app.setDeviceState({ packetDelayMs: 60 });
    await app.pressControl(/R02_4F1A/);
    await expect(app.getText(/^\d\d\s%$/)).toBeVisible();

    await app.launch();

    await expect(app.getText(/Synced just now/)).toBeVisible();
    await expect(app.getText(ADVICE)).toBeVisible();
});
