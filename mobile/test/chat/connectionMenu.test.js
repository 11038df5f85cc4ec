import { screen } from '@testing-library/react-native';

import { blockAccount } from '../../src/services/chat/connections';
import { createConversation, getCachedConnection, renderMemberChat } from '../support/chat';
import { listRequests } from '../support/coaching';
import {
    enterText,
    openTab,
    pressControl,
    renderApp,
    runInAct,
    setDeviceState,
} from '../support/renderApp';

const selectMenuOption = async (label) => {
    const conversation = await createConversation();
    await renderMemberChat(conversation.adapters);
    await pressControl('More options');
    await pressControl(label);
    return conversation;
};

test('ending coaching asks first, then replaces the composer', async () => {
    const { connection } = await selectMenuOption('End coaching');
    await screen.findByText('End coaching with Maya?');
    expect(connection.state).toBe('active');

    await pressControl('End coaching');

    expect(await screen.findByText(/You can still read your messages/)).toBeOnTheScreen();
    expect(connection.state).toBe('ended');
});

test('a report needs a reason', async () => {
    await selectMenuOption('Report Maya');

    await pressControl('Send report');

    expect(await screen.findByText('Choose what the problem is.')).toBeOnTheScreen();
});

test('a report that fails offline keeps its fields for the next attempt', async () => {
    const { adapters, server, otherId } = await selectMenuOption('Report Maya');
    await pressControl('Unsafe advice', 'radio');
    await enterText('Details (optional)', ' Told me to train injured ');
    await setDeviceState(adapters, { isOnline: false });
    await pressControl('Send report');
    await screen.findByText(/Check your connection and try again/);
    await setDeviceState(adapters, { isOnline: true });

    await pressControl('Send report');

    expect(listRequests(server, 'POST /reports')).toMatchObject([
        {
            body: {
                accountId: otherId,
                reason: 'unsafe_advice',
                details: 'Told me to train injured',
            },
        },
    ]);
});

test('blocking leaves the chat and removes it from the inbox', async () => {
    await selectMenuOption('Block Maya');

    await pressControl('Block');
    await openTab('Messages');

    expect(await screen.findByRole('button', { name: 'Find a trainer' })).toBeOnTheScreen();
});

test('an open chat becomes unavailable when the other party blocks', async () => {
    const { context, adapters, server, connection, otherId } = await createConversation();
    await renderMemberChat(adapters);

    server.blocks.push({ blockerId: otherId, blockedId: context.accountId });
    await runInAct(() => server.updateConnection(connection, { state: 'ended' }));

    expect(await screen.findByText("This conversation isn't available")).toBeOnTheScreen();
});

test('unblocking restores the ended conversation', async () => {
    const { context, adapters, otherId } = await createConversation();
    await blockAccount(context, otherId);
    await renderApp(adapters);
    await runInAct(() =>
        adapters.notifications.pressNotification({ route: { name: 'BlockedPeople' } }),
    );

    await pressControl('Unblock Maya Okafor');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
    expect((await getCachedConnection(context)).state).toBe('ended');
});
