import { expect } from './fixtures.js';
import { connectAccounts, signInTrainer } from './trainers.js';

/** The phones of the trainer Maya Okafor and of her client, the free member Sam Rivera. */
export const openConnectedApps = async (openApp) => {
    const [trainer, member] = await Promise.all([openApp(), openApp()]);
    await connectAccounts(
        member,
        await member.signIn(),
        await signInTrainer(trainer, 'Maya Okafor'),
    );
    return { trainer, member };
};

/** Starts on the trainer's tabs. `source` is the name of a control on the New programme screen. */
export const createProgramme = async (trainerApp, source, title) => {
    await trainerApp.openTab('Programmes');
    await trainerApp.pressControl('New programme');
    await trainerApp.pressControl(source);
    await trainerApp.enterText('Programme title', title);
};

/** Starts in the workout editor, and leaves the new exercise's fields open. */
export const addProgrammeExercise = async (trainerApp, name) => {
    await trainerApp.pressControl('Add exercise');
    await trainerApp.enterText('Search exercises', name);
    await trainerApp.pressControl(new RegExp(`^${name}`));
    await expect(trainerApp.getControl(`Remove ${name}`)).toBeVisible();
};

/** Starts in the builder, sends to the trainer's only client and ends in their chat. */
export const sendOpenProgramme = async (trainerApp, note) => {
    await trainerApp.pressControl('Send to a client');
    await trainerApp.pressControl(/^Choose /);
    await trainerApp.enterText('Note (optional)', note);
    await trainerApp.pressControl('Send programme');
    await expect(trainerApp.getControl(/^View programme/)).toBeVisible();
};

const returnToTabs = (app) =>
    expect(async () => {
        if (await app.getControl('Back').isVisible()) {
            await app.getControl('Back').click({ timeout: 2000 });
        }
        await expect(app.page.getByRole('tablist')).toBeVisible({ timeout: 1000 });
    }).toPass();

/**
 * Adapts Fresh Start as "Your first month", sends it and starts it. Both apps are signed in and
 * connected only with each other, on any screen. The member ends on the Train tab.
 */
export const sendAndStartProgramme = async (trainerApp, memberApp) => {
    await Promise.all([trainerApp, memberApp].map(returnToTabs));
    await createProgramme(trainerApp, /^Fresh Start/, 'Your first month');
    await sendOpenProgramme(trainerApp, 'Start whenever you are ready.');

    await memberApp.pressControl(/^Messages/);
    await memberApp.pressControl(/Programme · Start whenever you are ready/);
    await memberApp.pressControl(/^View programme Your first month/);
    await memberApp.pressControl('Start programme');
    await expect(memberApp.getControl('Train', 'tab')).toHaveAttribute('aria-selected', 'true');
    await expect(memberApp.getText('Your first month')).toBeVisible();
};
