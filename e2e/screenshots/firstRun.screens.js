import { completeOnboarding, createAccount } from '../support/firstRun.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

test('first run', async ({ app }) => {
    const captureStep = (name) => captureScreen(app, `first-run/${name}`);
    await captureStep('welcome');
    await createAccount(app, /I'm a member/, captureStep);
    await completeOnboarding(app, captureStep);
    await captureStep('pair-scanning');
    await app.setDeviceState({ packetDelayMs: 400 });
    await app.pressControl(/R02_4F1A/);
    await captureStep('pair-pairing');
    await app.setDeviceState({ packetDelayMs: 40 });
    await expect(app.getText(/^[2-8]\d\s%$/)).toBeVisible();
    await captureScreen(app, 'today/first-sync');
});

test('input errors', async ({ app }) => {
    await app.pressControl('I already have an account');
    await app.enterText('E-mail', 'sam@example');
    await app.pressControl('Send code');
    await captureScreen(app, 'first-run/email-invalid');
    await app.enterText('E-mail', `sam.${Date.now()}@example.com`);
    await app.pressControl('Send code');
    await app.enterText('6-digit code', '000 000');
    await captureScreen(app, 'first-run/code-wrong');

    await app.signIn({ hasProfile: false });
    await app.pressControl(/Lose fat/, 'radio');
    await app.pressControl('Continue');
    await app.enterText('Weight', '50');
    await app.enterText('Birth year', '1997');
    await app.enterText('Height', '90');
    await app.pressControl('Male', 'radio');
    await captureScreen(app, 'first-run/onboarding-error');
    await app.pressControl('Imperial', 'radio');
    await captureScreen(app, 'first-run/onboarding-error-imperial');
    await app.enterText('Height, feet', '5');
    await app.pressControl('Continue');
    await captureScreen(app, 'first-run/onboarding-caution');
});

test('pairing problems', async ({ app }) => {
    await app.signIn();
    await app.setDeviceState({ hasBluetoothPermission: false, isBluetoothOn: false });
    await app.pressControl('Pair ring');
    await captureScreen(app, 'first-run/pair-permission-denied');
    await app.pressControl('Open Settings');
    await captureScreen(app, 'first-run/pair-bluetooth-off');
    await app.pressControl('Open Settings');
    await app.pressControl(/R06_B27C/);
    await captureScreen(app, 'first-run/pair-unsupported');
    await app.pressControl('Retry');
    await expect(app.getControl(/R02_4F1A/)).toBeVisible();
    await app.setDeviceState({ isRingInRange: false });
    await app.pressControl(/R02_4F1A/);
    await captureScreen(app, 'first-run/pair-failed');
    await app.pressControl('Retry');
    await expect(app.getText('No ring found')).toBeVisible();
    await captureScreen(app, 'first-run/pair-not-found');
    await app.pressControl('Which rings work?');
    await captureScreen(app, 'first-run/pair-supported-rings');
});
