import { screen, waitFor } from '@testing-library/react-native';

import { createConversation } from '../support/chat';
import { createMemberContext } from '../support/context';
import { enterText, pressControl, renderApp, setDeviceState } from '../support/renderApp';
import { PREVIOUS_WEEK_START, WEEK_START, openReview, storeWorkouts } from './support';

const PAYLOAD = { weekStart: WEEK_START, energy: 4, soreness: 2 };

const openCheckIn = async (options) => {
    const conversation = await createConversation(options);
    await openReview(conversation);
    await pressControl('Check in with Maya');
    return conversation;
};

const sendRatings = async () => {
    await pressControl('Energy 4, Good', 'radio');
    await pressControl('Soreness 2, Mild', 'radio');
    await pressControl('Send check-in');
};

test('sends only the ratings, the note and the week', async () => {
    const { connection } = await openCheckIn();
    await enterText('Note (optional)', ' Tired legs ');

    await sendRatings();

    await screen.findByText(/· Sent$/);
    expect(connection.messages).toEqual([
        expect.objectContaining({ kind: 'check_in', body: 'Tired legs', payload: PAYLOAD }),
    ]);
});

test('refers to the week that is open', async () => {
    const { context, connection } = await createConversation();
    await storeWorkouts(context, [PREVIOUS_WEEK_START]);
    await openReview(context);
    await pressControl('Previous week');
    await pressControl('Check in with Maya');

    await sendRatings();

    await screen.findByText(/· Sent$/);
    expect(connection.messages[0].payload.weekStart).toBe(PREVIOUS_WEEK_START);
});

test('requires both ratings', async () => {
    const { connection } = await openCheckIn();
    await pressControl('Energy 4, Good', 'radio');

    await pressControl('Send check-in');

    expect(await screen.findByText('Rate your soreness')).toBeOnTheScreen();
    expect(connection.messages).toEqual([]);
});

test('is queued offline, and sent after reconnecting', async () => {
    const { adapters, connection } = await openCheckIn();
    await setDeviceState(adapters, { isOnline: false });
    await sendRatings();
    await screen.findByText('Queued');

    await setDeviceState(adapters, { isOnline: true });

    await waitFor(() => expect(connection.messages).toHaveLength(1));
});

test('with several trainers, goes only to the selected one', async () => {
    const { context, server, connection } = await createConversation();
    const secondConnection = server.addConnection(context.accountId, { name: 'Tom Reyes' });
    await openReview(context);
    await pressControl('Check in with a trainer');
    await sendRatings();
    await screen.findByText('Choose a trainer');

    await pressControl('Tom Reyes', 'radio');
    await pressControl('Send check-in');

    await screen.findByText(/· Sent$/);
    expect(secondConnection.messages).toHaveLength(1);
    expect(connection.messages).toEqual([]);
});

test('opens the premium offer for a free member', async () => {
    await openCheckIn({ isPremium: false });

    expect(await screen.findByText('Message your trainer with Premium')).toBeOnTheScreen();
});

test('leads to the directory without a trainer', async () => {
    await openReview(await createMemberContext());

    await pressControl('Check in with a trainer');
    await pressControl('Find a trainer');

    expect(await screen.findByLabelText('Search by name')).toBeOnTheScreen();
});

test('names the trainer of a pending request', async () => {
    await openReview(await createConversation({ state: 'requested' }));

    await pressControl('Check in with a trainer');

    expect(await screen.findByText(/as soon as Maya Okafor accepts/)).toBeOnTheScreen();
});

test('asks before an unsent note is discarded', async () => {
    await openCheckIn();
    await enterText('Note (optional)', 'Tired legs');
    await pressControl('Close');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("shows as a card in the trainer's chat", async () => {
    const { adapters, server, connection, otherId } = await createConversation({ role: 'trainer' });
    server.addMessage(connection, {
        senderId: otherId,
        kind: 'check_in',
        body: '',
        payload: PAYLOAD,
    });
    await renderApp(adapters);

    await pressControl(/^Alex Brandt/);
    await pressControl('Message Alex');

    expect(await screen.findByText('Good · 4 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Mild · 2 of 5')).toBeOnTheScreen();
    expect(screen.getByText('4–10 Jan')).toBeOnTheScreen();
});
