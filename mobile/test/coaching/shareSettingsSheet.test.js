import { screen, waitFor } from '@testing-library/react-native';

import { refreshConnections } from '../../src/services/chat/connections';
import {
    CURRENT_WEEK,
    LAST_WEEK,
    createSleepFields,
    storeDailySummaries,
} from '../support/coaching';
import { TODAY, createMemberContext } from '../support/context';
import { openTab, pressControl, renderApp, setDeviceState } from '../support/renderApp';

const openShareSettings = async ({ isOnline = true } = {}) => {
    const context = await createMemberContext();
    const { adapters } = context;
    const connection = adapters.server.addConnection(context.accountId, {
        sharing: { sleep: true },
    });
    await storeDailySummaries(context, LAST_WEEK, TODAY);
    await refreshConnections(context);
    adapters.deviceStore.setState({ isOnline });
    await renderApp(adapters);
    await openTab('Trainers');
    await pressControl('Your trainer Maya Okafor, Sharing 1 of 4');
    await pressControl(/Share settings/);
    return {
        adapters,
        connection,
        getLatestSummary: () => adapters.server.listSummaries(connection)[0],
    };
};

test('opening the app uploads the finished weeks', async () => {
    const { getLatestSummary } = await openShareSettings();

    expect(getLatestSummary()).toMatchObject({ weekStart: LAST_WEEK, ...createSleepFields(420) });
});

test('"Share this week so far" sends the previewed values', async () => {
    const { getLatestSummary } = await openShareSettings();
    expect(await screen.findByText('Sleep · 5 nights')).toBeOnTheScreen();
    expect(screen.getByText('7 h 00 m')).toBeOnTheScreen();
    expect(screen.queryByText(/^Activity ·/)).not.toBeOnTheScreen();

    await pressControl('Share this week so far');

    expect(getLatestSummary()).toMatchObject({
        weekStart: CURRENT_WEEK,
        ...createSleepFields(420, 5),
    });
});

test('a toggle turned off offline shows as off and is sent on reconnect', async () => {
    const { adapters, connection } = await openShareSettings({ isOnline: false });

    await pressControl('Sleep', 'switch');

    expect(screen.getByRole('switch', { name: 'Sleep' })).not.toBeChecked();
    expect(screen.getByText('Will be deleted when online')).toBeOnTheScreen();
    await setDeviceState(adapters, { isOnline: true });
    await waitFor(() => expect(connection.sharing.sleep).toBe(false));
});

test('a toggle cannot be turned on offline', async () => {
    await openShareSettings({ isOnline: false });

    await pressControl('Activity', 'switch');

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Activity' })).not.toBeChecked();
});
