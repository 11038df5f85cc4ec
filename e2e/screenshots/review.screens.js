import { expect, test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';
import { connectAccounts, createTrainer, signInTrainer } from '../support/trainers.js';

const scrollToText = (app, text) =>
    app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('the review, findings and weight with history', async ({ app }) => {
    await app.signIn({ isPremium: true, hasHistory: true });

    await app.pressControl(/^Weekly review/);
    await captureScreen(app, 'review/week');
    await app.pressControl('Previous week');
    await scrollToText(app, 'One suggestion');
    await captureScreen(app, 'review/week-suggestion');
    await app.pressControl(/^Personal findings/);
    await captureScreen(app, 'review/findings');
    await app.pressControl('Back');

    await app.pressControl(/See all entries$/);
    await captureScreen(app, 'review/weight');
    await app.pressControl('Log weight');
    await captureScreen(app, 'review/weight-log');
    await app.pressControl('Today');
    await captureScreen(app, 'review/weight-calendar');
    await app.pressControl('Close');
    await app.pressControl('Today, 80 kg');
    await app.enterText('Weight', '800');
    await app.pressControl('Save');
    await captureScreen(app, 'review/weight-edit');

    await app.pressControl('Close');
    await app.pressControl('Back');
    await expect(app.getText('One suggestion')).toBeVisible();
    await app.pressControl('Back');
    await expect(app.getText(/Synced/)).toBeVisible();
    await scrollToText(app, 'Weekly review');
    await captureScreen(app, 'review/today-card');
});

test('a new member, and a check-in for both roles', async ({ app, openApp }) => {
    const session = await app.signIn({ isPremium: true, units: 'imperial' });
    await app.pressControl(/^Weight/);
    await captureScreen(app, 'review/empty-weight');
    await app.pressControl('Back');
    await app.pressControl(/^Weekly review/);
    await captureScreen(app, 'review/empty-week');
    await app.pressControl(/^Personal findings/);
    await captureScreen(app, 'review/empty-findings');
    await app.pressControl('Back');
    await app.pressControl('Check in with a trainer');
    await captureScreen(app, 'review/check-in-no-trainer');
    await app.pressControl('Not now');

    const trainer = await openApp();
    await connectAccounts(app, session, await signInTrainer(trainer, 'Maya Okafor'));
    await expect(app.getControl('Check in with Maya')).toBeVisible();
    await connectAccounts(app, session, await createTrainer(app, 'Bartholomew Featherstonehaugh'));
    await app.pressControl('Check in with a trainer');
    await app.pressControl('Send check-in');
    await captureScreen(app, 'review/check-in-errors');
    await app.pressControl('Maya Okafor', 'radio');
    await app.pressControl('Energy 4, Good', 'radio');
    await app.pressControl('Soreness 3, Moderate', 'radio');
    await app.enterText('Note (optional)', 'Squats felt strong. My left knee is a little stiff.');
    await captureScreen(app, 'review/check-in');
    await app.pressControl('Send check-in');
    await expect(app.getText(/· Sent$/)).toBeVisible();
    await captureScreen(app, 'review/check-in-sent');

    await trainer.openTab('Messages');
    await trainer.pressControl(/^Sam Rivera, 1 unread/);
    await captureScreen(trainer, 'review/check-in-received');
});
