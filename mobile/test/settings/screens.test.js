import { screen } from '@testing-library/react-native';

import { getProfile } from '../../src/database/profile';
import { TODAY, createMemberContext, createPairedContext, signInAccount } from '../support/context';
import { enterText, pressControl, renderApp, runInAct } from '../support/renderApp';
import { createNightBatch } from '../support/ringData';

const openSettings = async (context) => {
    await renderApp(context.adapters);
    await pressControl('Settings');
    return context;
};

const editWeight = async (text, options) => {
    const context = await openSettings(await createMemberContext(options));
    await pressControl(/Sam Rivera/);
    await enterText('Weight', text);
    return context;
};

test('an edited profile shows in Settings', async () => {
    await editWeight('78,5');

    await pressControl('Save');

    expect(await screen.findByText('Lose fat · 78.5 kg')).toBeOnTheScreen();
});

test('leaving an edited profile asks first', async () => {
    await editWeight('78');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding an edited profile returns to the stored one', async () => {
    await editWeight('78');
    await pressControl('Back');

    await pressControl('Discard');

    expect(await screen.findByText('Lose fat · 80 kg')).toBeOnTheScreen();
});

test('offline, the profile is saved although the name cannot be', async () => {
    const { database } = await editWeight('78', { device: { isOnline: false } });
    await enterText('Your name', 'Sam Hale');

    await pressControl('Save');

    await screen.findByText(/Changing your name needs a connection/);
    expect((await getProfile(database)).weightKg).toBe(78);
});

test('imperial units apply at once', async () => {
    await openSettings(await createMemberContext());
    await pressControl(/Units/);

    await pressControl(/Imperial/, 'radio');

    expect(await screen.findByText('Lose fat · 176.4 lb')).toBeOnTheScreen();
});

test('unpairing returns to Settings without a ring', async () => {
    await openSettings(await createPairedContext());
    await pressControl(/R02_4F1A/);
    await pressControl(/Unpair ring/);

    await pressControl('Unpair');

    expect(await screen.findByText('No ring paired')).toBeOnTheScreen();
});

test('the last sync is shared after a warning that it holds health data', async () => {
    const { adapters } = await openSettings(await createPairedContext());
    await pressControl(/R02_4F1A/);

    await pressControl(/Share the last sync/);

    expect(await screen.findByText('This file holds health data')).toBeOnTheScreen();
    expect(adapters.files.sharedFiles).toEqual({});
});

test('a foreign file is explained', async () => {
    const { adapters } = await openSettings(await createMemberContext());
    adapters.files.pickedContent = 'date,steps';
    await pressControl(/Restore from an export/);

    await pressControl('Choose file');

    expect(await screen.findByText(/That file isn't a Ringside export/)).toBeOnTheScreen();
});

test("a second account's Today shows nothing of the first", async () => {
    const { adapters } = await openSettings(
        await createPairedContext({ batches: [createNightBatch(TODAY)] }),
    );
    await pressControl(/Sign out/);
    await pressControl('Sign out');
    await screen.findByText('Get started');

    await runInAct(async () => {
        const { accountId, preferencesStore } = await signInAccount(adapters, {
            displayName: 'Alex Brandt',
        });
        preferencesStore.setState({ onboardedAccountIds: [accountId] });
    });

    expect(await screen.findByLabelText('Sleep, Pair your ring')).toBeOnTheScreen();
});
