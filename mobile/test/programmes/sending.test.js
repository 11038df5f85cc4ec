import { screen } from '@testing-library/react-native';

import { createDailyProgramme } from '../../dev/sampleData/trainerProgrammes';
import { enterText, openTab, pressControl, runInAct, setDeviceState } from '../support/renderApp';
import { PROGRAMME, listSavedPayloads, renderTrainerProgrammes } from './support';

const openClientList = async () => {
    await pressControl('Options for Spring block');
    await pressControl('Send to a client');
};

const chooseProgrammeInChat = async (name) => {
    await openTab('Messages');
    await pressControl(/^Alex Brandt/);
    await pressControl('Send a programme');
    await pressControl(name);
};

test('a programme goes to the chosen client only, with its note', async () => {
    const { context, server, connection } = await renderTrainerProgrammes();
    await runInAct(() => server.addConnection(context.accountId, { name: 'Nina Costa' }));
    await openClientList();
    await screen.findByLabelText('Choose Nina Costa');

    await pressControl('Choose Alex Brandt');
    await enterText('Note (optional)', ' Start on Monday. ');
    await pressControl('Send programme');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(server.connections.flatMap(({ messages }) => messages)).toMatchObject([
        {
            connectionId: connection.id,
            kind: 'programme',
            body: 'Start on Monday.',
            payload: PROGRAMME,
        },
    ]);
});

test('a programme chosen in the chat is queued offline, and sent after reconnecting', async () => {
    const { adapters, connection } = await renderTrainerProgrammes();
    await setDeviceState(adapters, { isOnline: false });
    await chooseProgrammeInChat(/^Spring block/);

    await pressControl('Send programme');
    expect(await screen.findByText('Queued')).toBeOnTheScreen();
    await setDeviceState(adapters, { isOnline: true });

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
    expect(connection.messages).toMatchObject([{ body: '', payload: PROGRAMME }]);
});

test("the trainer's card opens every week, without a start button", async () => {
    await renderTrainerProgrammes();
    await chooseProgrammeInChat(/^Spring block/);
    await pressControl('Send programme');

    await pressControl('View programme Spring block, 3 weeks · 2 workouts');
    await pressControl('Next week');
    await pressControl('Next week');

    expect(screen.getByText('Final test')).toBeOnTheScreen();
    expect(screen.queryByText('Start programme')).toBeNull();
});

test('a bundled programme that is sent unedited is saved for reuse', async () => {
    const { context } = await renderTrainerProgrammes([]);
    await pressControl(/^Fresh Start/);

    await pressControl('Send to a client');
    await pressControl('Choose Alex Brandt');
    await pressControl('Send programme');
    await screen.findByText(/· Sent$/);

    expect(await listSavedPayloads(context)).toMatchObject([{ title: 'Fresh Start' }]);
});

test('an oversized programme offers the builder instead of Send', async () => {
    await renderTrainerProgrammes([createDailyProgramme(10)]);

    await chooseProgrammeInChat(/^Every day/);
    expect(await screen.findByText(/the limit is 64 KB/)).toBeOnTheScreen();
    expect(screen.queryByText('Send programme')).toBeNull();
    await pressControl('Edit programme');

    expect(await screen.findByDisplayValue('Every day')).toBeOnTheScreen();
});

test('a note over the limit is not sent', async () => {
    const { connection } = await renderTrainerProgrammes();
    await chooseProgrammeInChat(/^Spring block/);

    await enterText('Note (optional)', 'a'.repeat(2001));
    await pressControl('Send programme');

    expect(await screen.findByText(/2,000.*2,001/)).toBeOnTheScreen();
    expect(connection.messages).toEqual([]);
});

test('leaving with a typed note asks first', async () => {
    await renderTrainerProgrammes();
    await chooseProgrammeInChat(/^Spring block/);
    await enterText('Note (optional)', 'Start on Monday.');
    await pressControl('Close');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each(['requested', 'ended'])('a connection in state %s is not offered', async (state) => {
    await renderTrainerProgrammes([PROGRAMME], { state });

    await openClientList();

    expect(await screen.findByText(/you can send them this programme/)).toBeOnTheScreen();
});
