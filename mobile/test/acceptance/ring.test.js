import { screen } from '@testing-library/react-native';

import { getPairedRing } from '../../src/database/ring';
import { countRows } from '../../src/database/tableScan';
import { addDays } from '../../src/utils/dates';
import {
    TODAY,
    createMemberContext,
    createPairedContext,
    createTestAdapters,
    signInAccount,
} from '../support/context';
import { enterText, pressControl, pullToRefresh, renderApp } from '../support/renderApp';
import { createDayBatch, createHeartSamples, createNightBatch } from '../support/ringData';

test('1: a height of 90 cm shows an inline error and disables Continue', async () => {
    const { adapters } = await signInAccount(createTestAdapters());
    await renderApp(adapters);
    await pressControl(/Build strength/, 'radio');
    await pressControl('Continue');
    await enterText('Weight', '80');
    await enterText('Birth year', '1997');
    await pressControl('Male', 'radio');

    await enterText('Height', '90');

    expect(await screen.findByText('Enter a height between 100 and 250 cm')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('2: without Bluetooth permission, Pair Ring explains and does not scan', async () => {
    const { adapters } = await createMemberContext({ device: { hasBluetoothPermission: false } });
    await renderApp(adapters);

    await pressControl('Pair ring');

    expect(await screen.findByText(/Allow Bluetooth in Settings/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(adapters.ringTransport.startScan).not.toHaveBeenCalled();
});

test('3: tapping an advertised ring pairs it, and Today shows its battery level', async () => {
    const { adapters, database } = await createMemberContext();
    await renderApp(adapters);
    await pressControl('Pair ring');

    await pressControl(/R02_4F1A/);

    expect(await screen.findByText('82%')).toBeOnTheScreen();
    expect(await getPairedRing(database)).toMatchObject({ state: 'paired' });
});

test('4: syncing 100 heart records twice stores 100 samples', async () => {
    const batches = [createDayBatch(TODAY, { heartSamples: createHeartSamples(TODAY, 100) })];
    const { adapters, database } = await createPairedContext({ batches });
    await renderApp(adapters);
    await screen.findByText(/Synced just now/);

    await pullToRefresh();

    expect(adapters.ringTransport.openConnection).toHaveBeenCalledTimes(2);
    expect(await countRows(database, 'heart_samples')).toBe(100);
});

test('5: with two nights stored, Today shows "Calibrating (2/3)"', async () => {
    const batches = [createNightBatch(addDays(TODAY, -1)), createNightBatch(TODAY)];
    const { adapters } = await createPairedContext({ batches });

    await renderApp(adapters);

    expect(await screen.findByText('Calibrating (2/3)')).toBeOnTheScreen();
});
