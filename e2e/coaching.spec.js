import { createConversation, postMessages, sendText } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { createUniqueName, signInTrainer } from './support/trainers.js';

test('a member and a trainer connect, chat and share', async ({ openApp }) => {
    const [member, trainer] = await Promise.all([openApp(), openApp()]);
    const trainerName = createUniqueName('Maya');
    await signInTrainer(trainer, trainerName);
    await member.signIn({ isPremium: true });

    await test.step('the trainer accepts a request', async () => {
        await member.openTab('Trainers');
        await member.enterText('Search by name', trainerName);
        await member.pressControl(new RegExp(`^${trainerName}`));
        await member.pressControl('Request coaching');
        await member.enterText('Note (optional)', 'Back after a year off.');
        await member.pressControl('Send request');
        await expect(trainer.getText(/Back after a year off/)).toBeVisible();
        await trainer.pressControl('Accept Sam Rivera');
        await member.pressControl('Message Maya');
    });

    await test.step('messages and read receipts arrive live', async () => {
        await sendText(member, 'Where do I start?');
        await expect(member.getText(/· Sent$/)).toBeVisible();
        await trainer.openTab('Messages');
        await trainer.pressControl(/^Sam Rivera, 1 unread, Where do I start/);
        await expect(member.getText(/· Read$/)).toBeVisible();
        await sendText(trainer, 'With three light sets.');
        await expect(member.getText('With three light sets.')).toBeVisible();
    });

    await test.step('airplane mode queues a message, and reconnecting catches up', async () => {
        await member.setDeviceState({ isOnline: false });
        await sendText(member, 'All three done!');
        await expect(member.getText('Queued')).toBeVisible();
        await sendText(trainer, 'How did it go?');
        await expect(trainer.getText(/· Sent$/)).toBeVisible();
        await member.setDeviceState({ isOnline: true });
        await expect(member.getText('Queued')).toBeHidden();
        await expect(member.getText('How did it go?')).toBeVisible();
        await expect(trainer.getText('All three done!')).toBeVisible();
    });

    await test.step("a sharing toggle changes the trainer's view", async () => {
        await trainer.pressControl(/Your client$/);
        await member.pressControl('Share settings');
        await member.pressControl('Activity', 'switch');
        await expect(trainer.getText('Sleep is not shared')).toBeVisible();
        await member.pressControl('Sleep', 'switch');
        await expect(trainer.getText('Sleep is not shared')).toBeHidden();
        await member.pressControl('Sleep', 'switch');
        await expect(trainer.getText('Sleep is not shared')).toBeVisible();
        await member.pressControl('Done');
    });

    await test.step('ending coaching closes the chat for both', async () => {
        await trainer.pressControl('Back');
        await member.pressControl('More options');
        await member.pressControl('End coaching');
        await expect(member.getText('End coaching with Maya?')).toBeVisible();
        await member.pressControl('End coaching');
        await expect(member.getText('Coaching ended')).toBeVisible();
        await expect(trainer.getText('Coaching ended')).toBeVisible();
    });
});

test('a long thread opens at its end and pages back to its first message', async ({ app }) => {
    const { connection, trainerSession } = await createConversation(app);
    await app.setDeviceState({ isAppActive: false });
    const bodies = Array.from({ length: 110 }, (_, index) => `Tip ${index + 1}`);
    await postMessages(app, connection, trainerSession, bodies);
    await app.setDeviceState({ isAppActive: true });
    await app.pressControl('Messages, 110 unread');
    await app.pressControl(/^Maya Okafor/);
    await expect(app.getText('Tip 110')).toBeInViewport();

    await app.getText('Tip 110').hover();
    await expect(async () => {
        await app.page.mouse.wheel(0, -800);
        await expect(app.getText('Tip 1')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

    await sendText(app, 'Thank you');
    await expect(app.getText(/· Sent$/)).toBeInViewport();
});
