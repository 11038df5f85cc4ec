import { screen, waitFor } from '@testing-library/react-native';

import ListScreen from '../../components/coaching/ListScreen';
import { Refusal } from '../fakes/api/refusal';
import { listRequests } from '../support/coaching';
import { createMemberContext } from '../support/context';
import {
    enterText,
    openTab,
    pressControl,
    renderApp,
    runInAct,
    setDeviceState,
} from '../support/renderApp';

const openDirectory = async (arrangeServer = () => {}, options) => {
    const { adapters, accountId } = await createMemberContext(options);
    const { server } = adapters;
    const { id: trainerId } = server.addTrainer('Daniel Krüger', { rating: 4.87, ratingCount: 31 });
    server.addTrainer('Priya Nair', {
        specialties: ['yoga'],
        languages: ['hi'],
        isAcceptingClients: false,
    });
    arrangeServer({ server, accountId, trainerId });
    await renderApp(adapters);
    await openTab('Trainers');
    return { adapters, server, trainerId };
};

const sendRequest = async (note) => {
    await pressControl(/^Daniel Krüger/);
    await pressControl('Request coaching');
    await enterText('Note (optional)', note);
    await pressControl('Send request');
};

describe('the directory', () => {
    test('shows a rating, or "New" without one', async () => {
        await openDirectory();

        expect(
            await screen.findByLabelText(/^Daniel Krüger, Rated 4.9 out of 5 by 31/),
        ).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Priya Nair, New, Hindi, Yoga/)).toBeOnTheScreen();
    });

    test.each([
        ['Any specialty', 'Yoga'],
        ['Any language', 'Hindi'],
    ])('changing "%s" to %s filters the list', async (filterName, optionName) => {
        await openDirectory();

        await pressControl(filterName);
        await pressControl(optionName, 'radio');

        await waitFor(() => expect(screen.queryAllByText('Daniel Krüger').length).toBe(0));
        expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
    });

    test('offers to clear a search without matches', async () => {
        await openDirectory();
        await enterText('Search by name', 'Zed');

        await pressControl('Clear filters');

        expect(await screen.findByText('Daniel Krüger')).toBeOnTheScreen();
    });

    test('appends the next page at the end of the list', async () => {
        await openDirectory(({ server }) => {
            server.directoryPageSize = 1;
        });

        await runInAct(screen.UNSAFE_getByType(ListScreen).props.onEndReached);

        expect(await screen.findByText('Priya Nair')).toBeOnTheScreen();
        expect(screen.getByText('Daniel Krüger')).toBeOnTheScreen();
    });

    test('shows "You\'re offline", and loads on reconnect', async () => {
        const { adapters } = await openDirectory(undefined, { device: { isOnline: false } });
        expect(await screen.findByText("You're offline")).toBeOnTheScreen();

        await setDeviceState(adapters, { isOnline: true });

        expect(await screen.findByText('Daniel Krüger')).toBeOnTheScreen();
    });
});

describe('Trainer Detail', () => {
    test('sends a request with its note', async () => {
        const { server, trainerId } = await openDirectory();

        await sendRequest(' Back after a year off. ');

        expect(await screen.findByText(/You can chat once Daniel accepts/)).toBeOnTheScreen();
        expect(server.connections).toMatchObject([{ trainerId, note: 'Back after a year off.' }]);
    });

    test('refuses a note of 501 characters', async () => {
        const { server } = await openDirectory();

        await sendRequest('💪'.repeat(501));

        expect(
            await screen.findByText('Use at most 500 characters. This has 501.'),
        ).toBeOnTheScreen();
        expect(server.connections).toEqual([]);
    });

    test("shows the server's limit refusal and keeps the note", async () => {
        const { server } = await openDirectory();
        server.refusals['POST /connections'] = new Refusal(403, 'connection_limit');

        await sendRequest('Hello');

        expect(await screen.findByText(/You already have 3 trainers/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Hello');
    });

    test("keeps a note while a notice leads to another trainer's profile", async () => {
        const { adapters, server } = await openDirectory((arrangement) =>
            arrangement.server.addConnection(arrangement.accountId),
        );
        const route = { name: 'Chat', params: { connectionId: server.connections[0].id } };
        await pressControl(/^Daniel Krüger/);
        await pressControl('Request coaching');
        await enterText('Note (optional)', 'Hello');
        await pressControl('Close');

        await runInAct(() => adapters.notifications.pressNotification({ route }));
        await pressControl(/Your trainer$/);
        await pressControl('Back');
        await pressControl('Back');

        await pressControl('Request coaching');
        expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
    });

    test('cancels a request', async () => {
        const { server } = await openDirectory();
        await sendRequest('');

        await pressControl('Cancel request');

        expect(await screen.findByRole('button', { name: 'Request coaching' })).toBeOnTheScreen();
        expect(server.connections).toMatchObject([{ state: 'ended' }]);
    });

    test('offers no request to a trainer who takes no clients', async () => {
        await openDirectory();

        await pressControl(/^Priya Nair/);

        expect(await screen.findByText(/isn't taking new clients/)).toBeOnTheScreen();
        expect(screen.queryByText('Request coaching')).not.toBeOnTheScreen();
    });

    test('lets a former client change their rating', async () => {
        const { adapters } = await openDirectory(({ server, accountId, trainerId }) =>
            server.addConnection(accountId, { otherId: trainerId, state: 'ended', rating: 2 }),
        );
        await pressControl(/^Daniel Krüger/);

        await pressControl('4 stars', 'radio');

        expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
        expect(adapters.server.connections).toMatchObject([{ rating: 4 }]);
    });

    test('reports a profile without a connection', async () => {
        const { server, trainerId } = await openDirectory();
        await pressControl(/^Daniel Krüger/);
        await pressControl('More options');
        await pressControl(/Report Daniel/);
        await pressControl(/Spam/, 'radio');

        await pressControl('Send report');

        expect(listRequests(server, 'POST /reports')).toMatchObject([
            { body: { accountId: trainerId } },
        ]);
    });
});
