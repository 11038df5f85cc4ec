import { screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../fakes/api/refusal';
import {
    CURRENT_WEEK,
    LAST_WEEK,
    createRecoveryFields,
    createSleepFields,
} from '../support/coaching';
import { createTrainerContext } from '../support/context';
import { pressControl, renderApp, runInAct } from '../support/renderApp';

const openTrainerHome = async (refusals = {}) => {
    const { adapters, accountId } = await createTrainerContext();
    const { server } = adapters;
    const addClient = (name, fields) => server.addConnection(accountId, { name, ...fields });
    const request = addClient('Jo Whitfield', { state: 'requested', note: 'Hello' });
    addClient('Nina Costa');
    server.saveSummary(
        addClient('Alex Brandt', { sharing: { sleep: true } }),
        LAST_WEEK,
        createSleepFields(null, 0),
    );
    const flaggedConnection = addClient('Sam Rivera', { sharing: { recovery: true } });
    server.saveSummary(flaggedConnection, LAST_WEEK, createRecoveryFields(71));
    server.saveSummary(flaggedConnection, CURRENT_WEEK, createRecoveryFields(58, 5));
    server.refusals = refusals;
    await renderApp(adapters);
    return { server, request, flaggedConnection };
};

test('lists a flagged client first, and the others by name', async () => {
    await openTrainerHome();

    expect(await screen.findByText('1 client needs a look')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Alex|Nina|Sam) /).map(({ props }) => props.children)).toEqual([
        'Sam Rivera',
        'Alex Brandt',
        'Nina Costa',
    ]);
});

test('accepting a request adds the client', async () => {
    const { request } = await openTrainerHome();

    await pressControl('Accept Jo Whitfield');

    expect(await screen.findAllByText('Nothing shared')).toHaveLength(2);
    expect(request.state).toBe('active');
});

test('explains that the member has reached the limit', async () => {
    await openTrainerHome({
        'PATCH /connections/{connection_id}': new Refusal(403, 'connection_limit'),
    });

    await pressControl('Accept Jo Whitfield');

    expect(await screen.findByText(/This member already has 3 trainers/)).toBeOnTheScreen();
});

test('declines a request after confirmation', async () => {
    const { request } = await openTrainerHome();

    await pressControl('Decline Jo Whitfield');
    await pressControl('Decline request');

    await waitFor(() => expect(request.state).toBe('declined'));
});

test('blocks the sender of a request without accepting it', async () => {
    const { server, request } = await openTrainerHome();

    await pressControl('More options');
    await pressControl('Block Jo');
    await pressControl('Block');

    await waitFor(() => expect(server.blocks).toMatchObject([{ blockedId: request.memberId }]));
});

test('does not present summaries that failed to load as missing data', async () => {
    await openTrainerHome({ 'GET /summaries': new Refusal(503, 'database_unavailable') });

    expect(await screen.findByText("Your clients' summaries didn't load.")).toBeOnTheScreen();
    expect(screen.queryByText('No recent data')).not.toBeOnTheScreen();
});

describe("a client's summaries", () => {
    test('show the change and the trend', async () => {
        await openTrainerHome();

        await pressControl(/Sam Rivera/);

        expect(
            await screen.findByLabelText(/^Recovery over 8 weeks: (No data, ){6}71, 58$/),
        ).toBeOnTheScreen();
        expect(screen.getByText('Down 13')).toBeOnTheScreen();
    });

    test('go back to the oldest week', async () => {
        await openTrainerHome();
        await pressControl(/Sam Rivera/);

        await pressControl('Previous week');

        expect(screen.getByText('71')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    });

    test('distinguish "No data" from "not shared"', async () => {
        await openTrainerHome();

        await pressControl(/Alex Brandt/);

        expect(await screen.findByText('No data')).toBeOnTheScreen();
        expect(screen.getByText('Workouts are not shared')).toBeOnTheScreen();
        expect(screen.queryByText('Sleep is not shared')).not.toBeOnTheScreen();
    });

    test('disappear when the client ends the connection', async () => {
        const { server, flaggedConnection } = await openTrainerHome();
        await pressControl(/Sam Rivera/);

        await runInAct(() => server.updateConnection(flaggedConnection, { state: 'ended' }));

        expect(await screen.findByText('Coaching has ended')).toBeOnTheScreen();
    });
});
