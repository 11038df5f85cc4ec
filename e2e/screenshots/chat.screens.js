import { createConversation, postMessages, sendText } from '../support/chat.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { callApi } from '../support/trainers.js';

test('Chat of a premium member', async ({ app }) => {
    const { connection, memberSession, trainerSession } = await createConversation(app);
    await app.pressControl('Messages');
    await app.pressControl(/^Maya Okafor/);
    await captureScreen(app, 'chat/empty');
    await postMessages(app, connection, trainerSession, [
        'Three workouts done last week, and your sleep is up by 20 minutes a night. Nice work.',
    ]);
    await postMessages(app, connection, memberSession, ['Thanks! Squats felt much easier.']);
    await postMessages(app, connection, trainerSession, [
        'Go for 62.5 kg today.',
        'Stop a set early if your form slips.',
    ]);
    await sendText(app, 'Will do. Heading in now.');
    await expect(app.getText('Will do. Heading in now.')).toBeVisible();
    await expect(app.getText('Queued')).toBeHidden();
    await app.setDeviceState({ isOnline: false });
    await sendText(app, 'All four sets done at 62.5!');
    await captureScreen(app, 'chat/offline');
    await app.enterText('Message', 'My knee felt fine on the way down. '.repeat(58));
    await captureScreen(app, 'chat/too-long');
    await app.enterText('Message', 'My knee felt fine on the way down.');

    await callApi(app, 'PATCH', `/connections/${connection.id}`, {
        data: { action: 'end' },
        token: trainerSession.token,
    });
    await app.setDeviceState({ isOnline: true });
    await expect(app.getText('Not sent')).toBeVisible();
    await captureScreen(app, 'chat/ended');
    await app.pressControl('Not sent, show options');
    await captureScreen(app, 'chat/not-sent-options');
    await app.pressControl('Close');
    await app.pressControl('Back');
    await captureScreen(app, 'chat/inbox-ended');
});

test('Chat of a free member, with report and block', async ({ app }) => {
    const { connection, trainerSession } = await createConversation(app, {
        isPremium: false,
        trainerName: 'Maximiliana-Konstantina Featherstonehaugh',
    });
    await postMessages(app, connection, trainerSession, [
        `Welcome! Start here: https://example.com/${'warmup'.repeat(12)}`,
    ]);
    await expect(app.getControl('Messages, 1 unread')).toBeVisible();
    await captureScreen(app, 'chat/unread-badge');
    await app.pressControl('Messages, 1 unread');
    await app.pressControl(/^Maximiliana/);
    await captureScreen(app, 'chat/locked');
    await app.pressControl('More options');
    await captureScreen(app, 'chat/menu');
    await app.pressControl(/^Report/);
    await app.pressControl('Spam', 'radio');
    await captureScreen(app, 'chat/report');
    await app.pressControl('Close');
    await app.pressControl('More options');
    await app.pressControl(/^Block/);
    await expect(app.getControl('Block')).toBeVisible();
    await captureScreen(app, 'chat/block');
    await app.pressControl('Block');
    await app.pressControl('Dismiss');
    await app.pressControl('Messages');
    await captureScreen(app, 'chat/inbox-empty');
    await app.pressControl('Find a trainer');
    await app.pressControl('Settings');
    await app.pressControl(/^Blocked people/);
    await captureScreen(app, 'chat/blocked-people');
    await app.pressControl(/^Unblock/);
    await app.pressControl('Dismiss');
    await captureScreen(app, 'chat/blocked-people-empty');
});

test('Chat of a trainer', async ({ app }) => {
    await app.signIn({
        email: 'maya@example.com',
        displayName: 'Maya Okafor',
        role: 'trainer',
        hasProfile: false,
    });
    await app.openTab('Messages');
    await captureScreen(app, 'chat/trainer-inbox');
    await app.pressControl(/^Sam Rivera/);
    await captureScreen(app, 'chat/trainer-thread');
});
