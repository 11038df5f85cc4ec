import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses.js';
import { pickFile } from './dataTransfer.js';
import { expect } from './fixtures.js';

const CERTIFICATE_FILE = {
    name: 'certificate.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** Tests share one directory, so a search finds only a name with a random part. */
export const createUniqueName = (firstName) => `${firstName} T${randomUUID().slice(0, 7)}`;

export const callApi = async ({ page }, method, path, { data, token } = {}) => {
    const headers = token && { Authorization: `Bearer ${token}` };
    const response = await page.request.fetch(API_URL + path, { method, data, headers });
    await expect(response).toBeOK();
    return response.json();
};

/** Creates a verified trainer on the server, and returns the session. */
export const createTrainer = async (app, displayName) => {
    const email = `${randomUUID()}@example.com`;
    const session = await callApi(app, 'POST', '/dev/sessions', {
        data: { email, displayName, role: 'trainer' },
    });
    await callApi(app, 'POST', '/dev/trainers', { data: { email } });
    return session;
};

export const signInTrainer = async (app, displayName) => {
    const { account } = await createTrainer(app, displayName);
    return app.signIn({ email: account.email, displayName, role: 'trainer', hasProfile: false });
};

/** Makes an active connection between two sessions, and returns it. */
export const connectAccounts = async (app, memberSession, trainerSession) => {
    const { id } = await callApi(app, 'POST', '/connections', {
        data: { trainerId: trainerSession.account.id },
        token: memberSession.token,
    });
    return callApi(app, 'PATCH', `/connections/${id}`, {
        data: { action: 'accept' },
        token: trainerSession.token,
    });
};

/** Fills every field of the profile form except the name and the photo. */
export const fillTrainerProfile = async (app) => {
    await app.pressControl('Endurance', 'checkbox');
    await app.pressControl(/^Languages/);
    await app.enterText('Search languages', 'wel');
    await app.pressControl('Welsh', 'checkbox');
    await app.pressControl('Done');
    await expect(app.getControl('Done')).toBeHidden();
    await app.enterText('About you', 'Hill running for beginners, one steady climb at a time.');
    await app.enterText('Price note', '£40 a session');
    await app.enterText('Issued by', 'CIMSPA');
    await app.enterText('Certificate number', 'C-20481');
    await app.enterText('Expiry day', '5');
    await app.enterText('Expiry month', '3');
    await app.enterText('Expiry year', String(new Date().getFullYear() + 2));
    await pickFile(app, /^Certificate file/, CERTIFICATE_FILE);
};

/** `decision` is 'approval' or 'rejection'. The app reloads its profile on each foreground. */
export const reviewTrainer = async (app, decision, data) => {
    await callApi(app, 'POST', `/dev/trainers/${decision}`, { data });
    await app.setDeviceState({ isAppActive: false });
    await app.setDeviceState({ isAppActive: true });
};
