import { screen } from '@testing-library/react-native';

import { createConversation, listBodies, renderMemberChat, sendText } from '../support/chat';
import { pressControl, renderApp, setDeviceState } from '../support/renderApp';

test('8: Message on an active connection shows a free member the premium offer', async () => {
    const { adapters } = await createConversation({ isPremium: false });
    await renderApp(adapters);
    await pressControl('Trainers', /button|tab/);

    await pressControl('Message Maya Okafor');

    expect(await screen.findByText('Message your trainer with Premium')).toBeOnTheScreen();
});

test('12: a message sent in airplane mode is queued, then sent after reconnecting', async () => {
    const { adapters, connection } = await createConversation();
    await renderMemberChat(adapters);
    await setDeviceState(adapters, { isOnline: false });
    await sendText('All four sets done');
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    expect(connection.messages).toEqual([]);

    await setDeviceState(adapters, { isOnline: true });

    expect(await screen.findByText('09:30 · Sent')).toBeOnTheScreen();
    expect(screen.queryByText('Queued')).toBeNull();
    expect(listBodies(connection.messages)).toEqual(['All four sets done']);
});
