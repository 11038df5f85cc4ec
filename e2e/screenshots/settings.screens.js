import { downloadExport, pickFile } from '../support/dataTransfer.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

const CSV_FILE = { name: 'days.csv', mimeType: 'text/csv', buffer: Buffer.from('date,steps') };

/** Opens a screen or sheet, captures it and leaves it by `exitName`. */
const captureDetail = async (app, controlName, name, exitName = 'Back') => {
    await app.pressControl(controlName);
    await captureScreen(app, `settings/${name}`);
    await app.pressControl(exitName);
};

test('member settings', async ({ app }) => {
    await app.signIn({ hasHistory: true, isPremium: true });
    await app.pressControl('Settings');
    await captureScreen(app, 'settings/member');
    await app.pressControl(/^Sam Rivera/);
    await app.enterText('Weight', '79');
    await captureScreen(app, 'settings/profile');
    await captureDetail(app, 'Back', 'profile-unsaved', 'Discard');
    await captureDetail(app, /^Appearance/, 'appearance', 'Close');
    await app.pressControl(/^R02_4F1A/);
    await captureScreen(app, 'settings/ring');
    await captureDetail(app, /^Share the last sync/, 'ring-share', 'Cancel');
    await captureDetail(app, /^Unpair ring/, 'ring-unpair', 'Cancel');
    await app.pressControl('Back');
    await captureDetail(app, 'What leaves this phone', 'privacy');
    await captureDetail(app, /^Delete local data/, 'delete-local', 'Cancel');
    await captureDetail(app, /^Sign out/, 'sign-out', 'Cancel');
    await app.pressControl('Request account deletion');
    await captureScreen(app, 'settings/delete-account');
    await captureDetail(app, 'Delete account', 'delete-account-confirm', 'Cancel');
    await app.pressControl('Back');
    await captureDetail(app, 'Terms of use', 'terms');
    await captureDetail(app, 'Licences', 'licences');
    await captureScreen(app, 'settings/member-end');

    await app.pressControl('Export data');
    await captureScreen(app, 'settings/export');
    const exportPath = await downloadExport(app);
    await app.pressControl('Dismiss');
    await app.pressControl('Back');
    await app.pressControl('Restore from an export');
    await captureScreen(app, 'settings/restore');
    await pickFile(app, 'Choose file', CSV_FILE);
    await captureScreen(app, 'settings/restore-refused');
    await pickFile(app, 'Choose another file', exportPath);
    await expect(app.getText('Your history is back')).toBeVisible();
    await captureScreen(app, 'settings/restore-done');
});

test('trainer settings and an unreadable database', async ({ app }) => {
    const { account } = await app.signIn({
        email: 'maya@example.com',
        role: 'trainer',
        hasProfile: false,
    });
    await app.pressControl('Settings');
    await captureScreen(app, 'settings/trainer');
    await app.page.evaluate(
        (accountId) => localStorage.removeItem(`database-key.${accountId}`),
        account.id,
    );
    await app.launch();
    await captureScreen(app, 'settings/database-unreadable');
});
