import { screen } from '@testing-library/react-native';

import { enableFakeTimers } from '../support/chat';
import { createMemberContext } from '../support/context';
import { pressControl, renderApp, runInAct, setDeviceState } from '../support/renderApp';

const SCAN_TIMEOUT_MS = 20000;

const openPairRing = async (device) => {
    const { adapters } = await createMemberContext({ device });
    await renderApp(adapters);
    await pressControl('Pair ring');
    return adapters;
};

test('the scan starts once Bluetooth is turned on', async () => {
    const adapters = await openPairRing({ isBluetoothOn: false });
    await screen.findByText('Turn on Bluetooth');

    await setDeviceState(adapters, { isBluetoothOn: true });

    expect(await screen.findByText('R02_4F1A')).toBeOnTheScreen();
});

test('a pairing that failed with Bluetooth off can be retried once it is on', async () => {
    const adapters = await openPairRing();
    const { pairRing } = adapters.ringTransport;
    jest.spyOn(adapters.ringTransport, 'pairRing').mockImplementationOnce(() => {
        adapters.deviceStore.setState({ isBluetoothOn: false });
        return pairRing();
    });
    await pressControl(/R02_4F1A/);
    await screen.findByText('Turn on Bluetooth');
    await setDeviceState(adapters, { isBluetoothOn: true });

    await pressControl('Retry');
    await pressControl(/R02_4F1A/);

    expect(await screen.findByLabelText('Ring battery 82%')).toBeOnTheScreen();
});

test('the list of supported rings stays open when the scan times out', async () => {
    enableFakeTimers();
    await openPairRing({ isRingInRange: false });
    await pressControl('Which rings work?');

    await runInAct(() => jest.advanceTimersByTime(SCAN_TIMEOUT_MS));

    expect(screen.getByText('No ring found')).toBeOnTheScreen();
    expect(screen.getByText('One app at a time')).toBeOnTheScreen();
});
