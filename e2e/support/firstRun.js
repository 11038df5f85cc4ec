import { randomUUID } from 'node:crypto';

import { expect } from './fixtures.js';

/** Goes from Welcome to the first screen of a new account. `onScreen` sees each filled screen. */
export const createAccount = async (app, roleName, onScreen = async () => {}) => {
    const email = `sam.${randomUUID().slice(0, 6)}@example.com`;
    await app.pressControl('Get started');
    await app.enterText('E-mail', email);
    await onScreen('email');
    await app.pressControl('Send code');
    await expect(app.getText('Check your e-mail')).toBeVisible();
    await onScreen('code');
    await app.enterText('6-digit code', await app.readMailedCode(email));
    await app.enterText('Your name', 'Sam Rivera');
    await app.pressControl(roleName, 'radio');
    await app.pressControl(/I accept/, 'checkbox');
    await onScreen('registration');
    await app.pressControl('Continue');
};

export const completeOnboarding = async (app, onScreen = async () => {}) => {
    const finishStep = async (name) => {
        await onScreen(`onboarding-${name}`);
        await app.pressControl('Continue');
    };
    await app.pressControl(/Lose fat/, 'radio');
    await finishStep('goal');
    await app.enterText('Height', '180');
    await app.enterText('Weight', '80,5');
    await app.enterText('Birth year', '1997');
    await app.pressControl('Male', 'radio');
    await finishStep('body');
    await app.pressControl(/Moderately active/, 'radio');
    await finishStep('activity');
    await app.pressControl('Sesame', 'checkbox');
    await finishStep('diet');
};
