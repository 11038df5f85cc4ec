import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const SIMULATED_RING = { deviceId: 'C4:7C:8D:6A:4F:1A', name: 'R02_4F1A' };

test('Today with history', async ({ app }) => {
    await app.signIn({ email: 'sam@example.com', isPremium: true, hasHistory: true });
    await expect(app.getText(/Synced/)).toBeVisible();
    await captureScreen(app, 'today/filled');
    await app.setDeviceState({ isAppActive: false, isRingInRange: false });
    await app.setDeviceState({ isAppActive: true });
    await captureScreen(app, 'today/unreachable');
    await app.setDeviceState({ isBluetoothOn: false });
    await app.pressControl('Retry');
    await captureScreen(app, 'today/bluetooth-off');
});

test('Today without history', async ({ app }) => {
    await app.signIn({ displayName: 'Maximiliana-Konstantina Featherstonehaugh' });
    await app.setDeviceState({ isOnline: false });
    await captureScreen(app, 'today/no-ring-offline');
    await app.setDeviceState({ isOnline: true });
    await app.callService('src/services/ringPairing.js', 'pairRing', SIMULATED_RING);
    await captureScreen(app, 'today/new-ring');
    await app.callService('dev/sampleData/ringHistory.js', 'seedRingHistory', 2);
    await captureScreen(app, 'today/calibrating');

    await app.callService('dev/sampleData/recoveryNights.js', 'seedLowRecovery');
    await captureScreen(app, 'today/take-it-easy');
    await app.callService('dev/sampleData/recoveryNights.js', 'seedMissingNight');
    await captureScreen(app, 'today/no-night');
});

test('the error boundary', async ({ app }) => {
    await app.signIn();
    await app.page.evaluate(() =>
        window.devTools.appContext.sessionStore.setState({ account: {} }),
    );
    await captureScreen(app, 'today/crashed');
    await app.launch();
});
