import { screen } from '@testing-library/react-native';

import { closeSession } from '../../src/services/session';
import { LAST_WEEK, createSleepFields, listRequests } from '../support/coaching';
import { createMemberContext, signInAccount } from '../support/context';
import { openTab, pressControl, renderApp, runInAct } from '../support/renderApp';

const switchAccount = async (context, accountId) => {
    const account = context.adapters.server.accounts.find(({ id }) => id === accountId);
    await runInAct(() => closeSession(context));
    await runInAct(() => signInAccount(context.adapters, account));
};

test('9: with 3 active connections, a fourth request is blocked with the limit message', async () => {
    const { adapters, accountId } = await createMemberContext();
    for (const name of ['Maya Okafor', 'Tom Abara', 'Priya Nair']) {
        adapters.server.addConnection(accountId, { name });
    }
    adapters.server.addTrainer('Daniel Krüger');
    await renderApp(adapters);
    await openTab('Trainers');
    await pressControl(/^Daniel Krüger/);

    await pressControl('Request coaching');

    expect(await screen.findByText('You already have 3 trainers')).toBeOnTheScreen();
    expect(listRequests(adapters.server, 'POST /connections')).toEqual([]);
});

test("10: turning sleep sharing off removes sleep from the trainer's view", async () => {
    const context = await createMemberContext();
    const { server } = context.adapters;
    const connection = server.addConnection(context.accountId, { sharing: { sleep: true } });
    server.saveSummary(connection, LAST_WEEK, createSleepFields(411));
    await renderApp(context.adapters);
    await switchAccount(context, connection.trainerId);
    await pressControl(/Sam Rivera/);
    expect(await screen.findByText('90% efficiency · 7 nights')).toBeOnTheScreen();

    await switchAccount(context, connection.memberId);
    await openTab('Trainers');
    await pressControl(/^Your trainer Maya/);
    await pressControl(/Share settings/);
    await pressControl('Sleep', 'switch');

    await switchAccount(context, connection.trainerId);
    await pressControl(/Sam Rivera/);
    expect(await screen.findByText('Sleep is not shared')).toBeOnTheScreen();
    expect(screen.queryByText(/efficiency/)).not.toBeOnTheScreen();
    expect(server.listSummaries(connection)).toEqual([]);
});
