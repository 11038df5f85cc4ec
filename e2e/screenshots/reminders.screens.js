import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const openReminders = async (app) => {
    await app.page.evaluate(() =>
        window.devTools.adapters.notifications.pressNotification({ route: { name: 'Reminders' } }),
    );
    await expect(app.getControl('Messages and requests', 'switch')).toBeVisible();
};

test('Reminders', async ({ app }) => {
    await app.setDeviceState({ notificationPermission: 'undetermined' });
    await app.signIn();
    await openReminders(app);
    await captureScreen(app, 'reminders/not-requested');
    await app.pressControl('Allow notifications');
    await app.pressControl('Workout reminder', 'switch');
    await captureScreen(app, 'reminders/member');
    await app.setDeviceState({ isAppActive: false, canScheduleExactly: false });
    await app.setDeviceState({ isAppActive: true });
    await app.getControl('Allow').scrollIntoViewIfNeeded();
    await captureScreen(app, 'reminders/exact-alarm');

    await app.setDeviceState({ notificationPermission: 'denied' });
    await app.signIn({ role: 'trainer', hasProfile: false });
    await openReminders(app);
    await captureScreen(app, 'reminders/trainer-denied');
});
