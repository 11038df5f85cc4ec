import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import {
    callApi,
    connectAccounts,
    fillTrainerProfile,
    reviewTrainer,
} from '../support/trainers.js';

const TRAINER_LOGIN = { role: 'trainer', hasProfile: false };

const connectSampleTrainer = async (app, memberSession, email, displayName) => {
    const data = { email, displayName, role: 'trainer' };
    await connectAccounts(
        app,
        memberSession,
        await callApi(app, 'POST', '/dev/sessions', { data }),
    );
};

test('Directory, requests and sharing', async ({ app }) => {
    const session = await app.signIn({ hasHistory: true });
    await connectSampleTrainer(app, session, 'priya@example.com', 'Priya Nair');
    await app.openTab('Trainers');
    await expect(app.getControl(/^Maya Okafor/)).toBeVisible();
    await captureScreen(app, 'trainers/directory');
    await app.pressControl('Any language');
    await captureScreen(app, 'trainers/language-filter');
    await app.pressControl('Zulu', 'radio');
    await expect(app.getText('No trainers match')).toBeVisible();
    await captureScreen(app, 'trainers/no-match');
    await app.setDeviceState({ isOnline: false });
    await app.enterText('Search by name', 'Dan');
    await expect(app.getControl('Retry')).toBeVisible();
    await captureScreen(app, 'trainers/offline');
    await app.setDeviceState({ isOnline: true });
    await app.pressControl('Clear filters');

    await app.pressControl(/^Daniel Krüger/);
    await expect(app.getControl('Request coaching')).toBeVisible();
    await captureScreen(app, 'trainers/detail');
    await app.pressControl('Request coaching');
    await app.enterText('Note (optional)', 'Getting back to lifting after a year off.');
    await captureScreen(app, 'trainers/request');
    await app.pressControl('Send request');
    await app.pressControl('Dismiss');
    await captureScreen(app, 'trainers/requested');
    await app.pressControl('Cancel request');
    await app.pressControl('Dismiss');
    await connectSampleTrainer(app, session, 'soren@example.com', 'Søren Lindqvist');
    await connectSampleTrainer(app, session, 'amara@example.com', 'Amara Diallo');
    await app.callService('src/services/chat/connections.js', 'refreshConnections');
    await app.pressControl('Request coaching');
    await captureScreen(app, 'trainers/limit');
    await app.pressControl('See your trainers');

    await app.pressControl(/^Your trainer Priya/);
    await captureScreen(app, 'trainers/detail-active');
    await app.getText(/^Only the average is shown/).scrollIntoViewIfNeeded();
    await captureScreen(app, 'trainers/rating');
    await app.pressControl(/^Share settings/);
    await captureScreen(app, 'trainers/share-settings-off');
    await app.pressControl('Recovery', 'switch');
    await app.pressControl('Sleep', 'switch');
    await app.pressControl('Workouts', 'switch');
    await expect(app.getText(/^Workouts ·/)).toBeVisible();
    await captureScreen(app, 'trainers/share-settings');
    await app.setDeviceState({ isOnline: false });
    await app.pressControl('Sleep', 'switch');
    await captureScreen(app, 'trainers/share-settings-offline');
});

test('Trainer Home and profile', async ({ app }) => {
    await app.signIn({ ...TRAINER_LOGIN, email: 'maya@example.com', displayName: 'Maya Okafor' });
    await expect(app.getControl(/^Alex Brandt/)).toBeVisible();
    await captureScreen(app, 'trainer/home');
    await app.pressControl('Decline Jo Whitfield');
    await captureScreen(app, 'trainer/decline-request');
    await app.pressControl('Cancel');
    await app.pressControl(/^Alex Brandt/);
    await expect(app.getText('Activity is not shared')).toBeVisible();
    await captureScreen(app, 'trainer/client');
    await app.pressControl('Back');
    await app.openTab('Profile');
    await captureScreen(app, 'trainer/profile');
    await app.pressControl('Edit profile');
    await captureScreen(app, 'trainer/profile-edit');

    const { account } = await app.signIn({
        ...TRAINER_LOGIN,
        displayName: 'Maximiliana-Konstantina Featherstonehaugh',
    });
    await expect(app.getControl('Submit for review')).toBeVisible();
    await captureScreen(app, 'trainer/new-profile');
    await app.pressControl('Submit for review');
    await app.getText('Add a copy of your certificate').scrollIntoViewIfNeeded();
    await captureScreen(app, 'trainer/new-profile-errors');
    await fillTrainerProfile(app);
    await captureScreen(app, 'trainer/new-profile-filled');
    await app.pressControl('Submit for review');
    await app.pressControl('Dismiss');
    await captureScreen(app, 'trainer/home-pending');
    await reviewTrainer(app, 'rejection', {
        email: account.email,
        reason: 'The name on the certificate is cut off. Please upload the whole page.',
    });
    await app.openTab('Profile');
    await captureScreen(app, 'trainer/profile-rejected');
});
