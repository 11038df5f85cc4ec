import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { runTransaction } from '../../src/database/sql';
import { countRows } from '../../src/database/tableScan';
import { saveDraft } from '../../src/services/chat/connections';
import { syncChat } from '../../src/services/chat/syncChat';
import { Refusal } from '../fakes/api/refusal';
import {
    SEND_ROUTE,
    createBodies,
    createConversation,
    getCachedConnection,
    listBodies,
    renderMemberChat,
    sendText,
} from '../support/chat';
import { restartApp } from '../support/context';
import { enterText, pressControl, renderApp, runInAct, setDeviceState } from '../support/renderApp';

const openConversation = async (bodies = [], options = {}) => {
    const conversation = await createConversation(options);
    conversation.addIncomingMessages(...bodies);
    await renderMemberChat(conversation.adapters);
    return conversation;
};

const openUnsentMessageOptions = async () => {
    const conversation = await openConversation();
    conversation.server.refusals[SEND_ROUTE] = new Refusal(422, 'invalid_request');
    await sendText('Hello');
    delete conversation.server.refusals[SEND_ROUTE];
    await pressControl('Not sent, show options');
    return conversation;
};

const endCoachingWithDraft = async (draft) => {
    const conversation = await openConversation();
    const { server, connection } = conversation;
    await enterText('Message', draft);
    await runInAct(() => server.updateConnection(connection, { state: 'ended' }));
    return conversation;
};

const rejectOutboxInserts = ({ database }) =>
    database.execute(
        "CREATE TRIGGER fail_insert BEFORE INSERT ON outbox_messages BEGIN SELECT raise(ABORT, 'disk full'); END",
    );

test('the header counts live messages until the conversation is opened', async () => {
    const { adapters, addIncomingMessages } = await createConversation();
    await renderApp(adapters);
    await runInAct(() => addIncomingMessages('One', 'Two'));

    await pressControl('Messages, 2 unread');
    await pressControl('Maya Okafor, 2 unread, Two, 09:30');
    await pressControl('Back');

    expect(
        await screen.findByRole('button', { name: 'Maya Okafor, Two, 09:30' }),
    ).toBeOnTheScreen();
});

test('a message changes from Sent to Read', async () => {
    const { server, connection, otherId } = await openConversation();
    await sendText('Hello');
    expect(await screen.findByText('09:30 · Sent')).toBeOnTheScreen();

    await runInAct(() => server.readMessages(connection, otherId));

    expect(await screen.findByText('09:30 · Read')).toBeOnTheScreen();
});

test('a message is not marked as read while the app is in the background', async () => {
    const { context, adapters, connection, addIncomingMessages } = await openConversation();
    await setDeviceState(adapters, { isAppActive: false });
    addIncomingMessages('Hello');
    await runInAct(() => syncChat(context));
    expect(connection.readSeqs[context.accountId]).toBe(0);

    await setDeviceState(adapters, { isAppActive: true });

    expect(connection.readSeqs[context.accountId]).toBe(1);
});

test('cached messages are readable after an offline restart', async () => {
    const { context, adapters, addIncomingMessages } = await createConversation();
    addIncomingMessages('Rest today');
    await syncChat(context);
    adapters.deviceStore.setState({ isOnline: false });

    await renderMemberChat(restartApp(context));

    expect(await screen.findByLabelText('From Maya Okafor at 09:30')).toBeOnTheScreen();
    expect(screen.getByText('Rest today')).toBeOnTheScreen();
});

test('reaching the top loads the previous page', async () => {
    const { context } = await openConversation(createBodies(120));

    await runInAct(() => screen.UNSAFE_getAllByType(FlashList.type).at(-1).props.onStartReached());

    expect(await countRows(context.database, 'messages')).toBe(100);
});

test('an emptied cache refills while the chat is open', async () => {
    const { context } = await openConversation(['Rest today']);

    await runInAct(async () => {
        await runTransaction(context.database, (transaction) =>
            transaction.execute('DELETE FROM connections'),
        );
        await context.queryClient.invalidateQueries();
    });

    expect(await screen.findByText('Rest today')).toBeOnTheScreen();
    expect(await countRows(context.database, 'messages')).toBe(1);
});

test('a draft shows in the inbox and returns to the composer', async () => {
    await openConversation();
    await enterText('Message', 'About Friday');

    await pressControl('Back');
    await pressControl(/Draft: About Friday/);

    expect(await screen.findByDisplayValue('About Friday')).toBeOnTheScreen();
});

test('a draft is saved when the app leaves the foreground', async () => {
    const { context, adapters } = await openConversation();
    await enterText('Message', 'About Friday');

    await setDeviceState(adapters, { isAppActive: false });

    expect((await getCachedConnection(context)).draft).toBe('About Friday');
});

test('a draft moves into the thread when coaching ends', async () => {
    await endCoachingWithDraft('About Friday');
    await pressControl('Back');

    await pressControl(/Ended, Draft: About Friday/);

    expect(await screen.findByText('About Friday')).toBeOnTheScreen();
});

test('a draft can be deleted after coaching has ended', async () => {
    const { context } = await endCoachingWithDraft('About Friday');

    await pressControl('Draft, show options');
    await pressControl('Delete message');

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
    expect((await getCachedConnection(context)).draft).toBe('');
});

test('a draft shows in the thread without Premium', async () => {
    const { context, adapters, connection } = await createConversation({ isPremium: false });
    await saveDraft(context, { connectionId: connection.id, draft: 'About Friday' });

    await renderMemberChat(adapters);

    expect(await screen.findByText('About Friday')).toBeOnTheScreen();
});

test('a draft stays stored until its message is queued', async () => {
    const { context, adapters, connection } = await createConversation();
    await saveDraft(context, { connectionId: connection.id, draft: 'Hello' });
    await renderMemberChat(adapters);
    await rejectOutboxInserts(context);

    await pressControl('Send');

    expect((await getCachedConnection(context)).draft).toBe('Hello');
    expect(adapters.crashReporter.errors.splice(0)).toHaveLength(1);
});

test("Message on the trainer's profile returns to the chat that opened it", async () => {
    await openConversation();
    await pressControl(/Your trainer$/);
    await pressControl('Message Maya');

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /No messages yet/ })).toBeOnTheScreen();
});

test('the limit counts an emoji once, and keeps text that exceeds it', async () => {
    await openConversation();
    await enterText('Message', '💪'.repeat(2000));
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

    await enterText('Message', '💪'.repeat(2001));

    expect(screen.getByText(/2,000 characters. Shorten this one by 1\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the text returns to the composer when it cannot be queued', async () => {
    const { context, adapters } = await openConversation();
    await rejectOutboxInserts(context);

    await sendText('Hello');

    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
    expect(adapters.crashReporter.errors.splice(0)).toHaveLength(1);
});

test('a message that was not sent can be sent again', async () => {
    const { connection } = await openUnsentMessageOptions();

    await pressControl('Send again');

    expect(await screen.findByText('09:30 · Sent')).toBeOnTheScreen();
    expect(listBodies(connection.messages)).toEqual(['Hello']);
});

test('a message that was not sent can be deleted', async () => {
    await openUnsentMessageOptions();

    await pressControl('Delete message');

    expect(await screen.findByText('Say hello to Maya')).toBeOnTheScreen();
});

test('a free member reads the thread, with the offer in place of the composer', async () => {
    await openConversation(['Welcome'], { isPremium: false });
    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();

    await pressControl('See Premium');

    expect(await screen.findByText('Message your trainer with Premium')).toBeOnTheScreen();
});

test('a trainer opens a check-in from the Messages tab and replies without premium', async () => {
    const { adapters, server, connection, otherId } = await createConversation({ role: 'trainer' });
    const payload = { weekStart: '2027-01-04', energy: 2, soreness: 4 };
    server.addMessage(connection, { senderId: otherId, kind: 'check_in', body: 'Tired', payload });
    await renderApp(adapters);
    await pressControl('Messages', /button|tab/);
    await pressControl(/^Alex Brandt, 1 unread, Weekly check-in · Tired/);

    await sendText('Rest today');

    expect(listBodies(connection.messages)).toEqual(['Tired', 'Rest today']);
});
