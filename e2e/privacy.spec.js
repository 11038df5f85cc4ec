import { API_URL } from './support/addresses.js';
import { downloadExport, pickFile } from './support/dataTransfer.js';
import { expect, test } from './support/fixtures.js';

const TAB_NAMES = ['Sleep', 'Train', 'Eat', 'Today'];

/** Returns each tab's accessibility tree, once its queries have settled. */
const readTabs = async (app) => {
    const snapshots = {};
    for (const name of TAB_NAMES) {
        await app.openTab(name);
        await expect(app.getControl(name, 'heading')).toBeVisible();
        await app.page.waitForFunction(
            () => window.devTools.appContext.queryClient.isFetching() === 0,
        );
        snapshots[name] = await app.page.locator('#app').ariaSnapshot();
    }
    return snapshots;
};

test('export, wipe and restore lead to the same screens', async ({ app }) => {
    await app.signIn({ hasHistory: true, isPremium: true });
    await app.callService('src/services/ringPairing.js', 'unpairRing');
    await readTabs(app);
    const expectedTabs = await readTabs(app);
    await app.pressControl('Settings');
    await app.pressControl('Export data');
    const exportPath = await downloadExport(app);
    await app.pressControl('Back');
    await app.pressControl(/^Delete local data/);
    await app.pressControl('Delete everything on this phone');
    await expect(app.getControl('Sleep, Pair your ring')).toBeVisible();

    await app.pressControl('Settings');
    await app.pressControl('Restore from an export');
    await pickFile(app, 'Choose file', exportPath);
    await app.pressControl('Done');

    await expect.poll(() => readTabs(app)).toEqual(expectedTabs);
});

test('a kill during a restore leaves the phone as it was', async ({ app, openApp }) => {
    await app.signIn({ hasHistory: true });
    await app.pressControl('Settings');
    await app.pressControl('Export data');
    const exportPath = await downloadExport(app);
    const newApp = await openApp();
    await newApp.signIn({ profile: { weightKg: 91 } });
    // Reading stops after the first chunks, whose rows are then in the open transaction.
    await newApp.page.evaluate(() => {
        const { files } = window.devTools.adapters;
        const { readBytes } = files;
        files.readBytes = (path, offset, length) =>
            offset < 1e6 ? readBytes(path, offset, length) : new Promise(() => {});
    });
    await newApp.pressControl('Settings');
    await newApp.pressControl('Restore from an export');
    await pickFile(newApp, 'Choose file', exportPath);
    await expect(newApp.getControl('Restoring', 'progressbar')).toBeVisible();

    await newApp.launch();

    await expect(newApp.getControl('Pair ring')).toBeVisible();
    const { rows } = await newApp.page.evaluate(() =>
        window.devTools.getAccountContext().database.execute('SELECT weightKg FROM weight_entries'),
    );
    expect(rows).toEqual([{ weightKg: 91 }]);
});

test('deleting the account signs out and revokes its token', async ({ app, request }) => {
    const { token } = await app.signIn();
    await app.pressControl('Settings');
    await app.pressControl('Request account deletion');
    await app.pressControl('Delete account');

    await app.pressControl('Delete for good');

    await expect(app.getControl('Get started')).toBeVisible();
    const response = await request.get(`${API_URL}/account`, {
        headers: { Authorization: `Bearer ${token}` },
    });
    expect(response.status()).toBe(401);
});
