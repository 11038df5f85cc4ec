import { expect, test } from './support/fixtures.js';

test('a background sync reports a low battery, and the notice opens the ring', async ({ app }) => {
    await app.signIn({ hasHistory: true });
    await expect(app.getText(/Synced/)).toBeVisible();
    await app.setDeviceState({ isAppActive: false });
    await app.setRingState({ batteryPct: 12 });

    await app.pressControl('Dev panel');
    await app.pressControl('Run background sync');
    await app.pressControl("Your ring's battery is low");

    await expect(app.getControl('Sync now')).toBeVisible();
    await expect(app.getText('Low · 12%')).toBeVisible();
});
