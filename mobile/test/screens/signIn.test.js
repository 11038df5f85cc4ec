import { screen } from '@testing-library/react-native';

import { getProfile } from '../../src/database/profile';
import { Refusal } from '../fakes/api/refusal';
import {
    createMemberContext,
    createTestAdapters,
    restartApp,
    signInAccount,
} from '../support/context';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const submitEmail = async (adapters, email = 'sam@example.com') => {
    await renderApp(adapters);
    await pressControl('Get started');
    await enterText('E-mail', email);
    await pressControl('Send code');
};

const completeBodyStep = async ({ weight }) => {
    const context = await signInAccount(createTestAdapters());
    await renderApp(context.adapters);
    await pressControl(/Lose fat/, 'radio');
    await pressControl('Continue');
    await enterText('Height', '180');
    await enterText('Weight', weight);
    await enterText('Birth year', '1997');
    await pressControl('Female', 'radio');
    await pressControl('Continue');
    return context;
};

const completeRemainingSteps = async () => {
    await pressControl(/Lightly active/, 'radio');
    await pressControl('Continue');
    await pressControl('Sesame', 'checkbox');
    await pressControl('Continue');
    await screen.findByText('Looking for your ring');
};

const launchWithoutDatabaseKey = async () => {
    const context = await createMemberContext();
    const adapters = restartApp(context);
    await adapters.secureStorage.removeItem(`database-key.${context.accountId}`);
    const deleteDatabase = jest.spyOn(adapters.databaseFiles, 'deleteDatabase');
    await renderApp(adapters);
    return deleteDatabase;
};

describe('sign-in', () => {
    test('a pasted code with spaces signs in', async () => {
        await submitEmail(createTestAdapters(), ' Sam@Example.com ');

        await enterText('6-digit code', ' 123 456 ');

        expect(await screen.findByText('Welcome to Ringside')).toBeOnTheScreen();
    });

    test('a wrong code shows an inline error', async () => {
        await submitEmail(createTestAdapters());

        await enterText('6-digit code', '000000');

        expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
    });

    test.each([
        [new Refusal(503, 'mail_unavailable'), /We couldn't send the e-mail/],
        [new Refusal(429, 'rate_limited', { 'retry-after': '1500' }), /Try again in 25 min/],
        [new Refusal(429, 'code_already_sent', { 'retry-after': '40' }), 'Check your e-mail'],
    ])('%s shows %s', async (refusal, expectedText) => {
        const adapters = createTestAdapters();
        adapters.server.refusals['POST /auth/code'] = refusal;

        await submitEmail(adapters);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
});

describe('onboarding', () => {
    test('the answers are stored as a profile', async () => {
        const { database } = await completeBodyStep({ weight: '72,5' });

        await completeRemainingSteps();

        expect(await getProfile(database)).toEqual({
            goal: 'lose_fat',
            heightCm: 180,
            weightKg: 72.5,
            birthYear: 1997,
            sex: 'female',
            activityLevel: 2,
            dietPref: 'any',
            allergies: ['sesame'],
        });
    });

    test('an underweight member who wants to lose fat is offered general health', async () => {
        const { database } = await completeBodyStep({ weight: '55' });

        await pressControl('Switch to General health');
        await completeRemainingSteps();

        expect((await getProfile(database)).goal).toBe('general_health');
    });
});

describe('a database that cannot be opened', () => {
    test('is not replaced without asking', async () => {
        const deleteDatabase = await launchWithoutDatabaseKey();

        expect(await screen.findByText("Your data can't be opened")).toBeOnTheScreen();
        expect(deleteDatabase).not.toHaveBeenCalled();
    });

    test('is replaced after confirmation', async () => {
        await launchWithoutDatabaseKey();

        await pressControl('Start afresh');
        await pressControl('Erase and start afresh');

        expect(await screen.findByRole('button', { name: 'Pair ring' })).toBeOnTheScreen();
    });
});
