import { screen } from '@testing-library/react-native';

import { seedLowRecovery } from '../../dev/sampleData/recoveryNights';
import { createConversation, renderMemberChat } from '../support/chat';
import { restartApp } from '../support/context';
import { pressControl, renderApp, runInAct, setDeviceState } from '../support/renderApp';
import { saveSquatLog } from '../training/fixtures';
import { PLANK, PROGRAMME, SQUAT } from './support';

// The server's responses have null in the unused one of `reps` and `seconds`.
const RECEIVED_PAYLOAD = {
    ...PROGRAMME,
    days: [
        {
            ...PROGRAMME.days[0],
            exercises: [
                { ...SQUAT, seconds: null },
                { ...PLANK, reps: null },
            ],
        },
    ],
};

let conversation;

const receiveProgramme = (changes) =>
    conversation.server.addMessage(conversation.connection, {
        senderId: conversation.otherId,
        kind: 'programme',
        body: 'Start on Monday.',
        payload: { ...RECEIVED_PAYLOAD, ...changes },
    });

const startReceivedProgramme = async () => {
    await pressControl(/^View programme Spring block/);
    await pressControl('Start programme');
    await screen.findByText('Go lighter');
};

const reopenChat = async () => {
    await pressControl(/^Messages/);
    await pressControl(/^Maya Okafor/);
};

beforeEach(async () => {
    conversation = await createConversation({ isPremium: false });
    await seedLowRecovery(conversation.context);
    receiveProgramme();
    await renderMemberChat(conversation.adapters);
    await screen.findByText('Start on Monday.');
});

test("a free member starts a trainer's programme", async () => {
    expect(screen.getByText('Write to Maya with Premium')).toBeOnTheScreen();

    await startReceivedProgramme();

    expect(screen.getByText('Spring block')).toBeOnTheScreen();
    expect(screen.getByText('Legs and core')).toBeOnTheScreen();
});

test('the programme starts offline, and offers a lighter day after an offline restart', async () => {
    await setDeviceState(conversation.adapters, { isOnline: false });
    await startReceivedProgramme();
    screen.unmount();
    await renderApp(restartApp(conversation.context));

    await pressControl('Go lighter');

    expect(await screen.findAllByLabelText(/^Set \d reps$/)).toHaveLength(SQUAT.sets - 1);
});

test('no request carries a score: a lighter workout uploads nothing but the read receipt', async () => {
    const { adapters, server } = conversation;
    await startReceivedProgramme();
    expect(screen.getByText(/^Recovery \d+$/)).toBeOnTheScreen();

    await pressControl('Go lighter');
    await pressControl('Set 1 done', 'checkbox');
    await pressControl('Finish');
    await pressControl(/5/, 'radio');
    await pressControl('Save workout');
    await screen.findByText('Muscles worked');
    await setDeviceState(adapters, { isOnline: false });
    await setDeviceState(adapters, { isOnline: true });

    const queryNames = new Set(server.requests.flatMap(({ query }) => Object.keys(query)));
    expect(server.requests.map(({ body }) => body).filter(Boolean)).toEqual([{ seq: 1 }]);
    expect(['after', 'before', 'limit']).toEqual(expect.arrayContaining([...queryNames]));
});

test('the card of a started programme shows its progress', async () => {
    await startReceivedProgramme();

    await reopenChat();

    expect(await screen.findByText('Your programme · Strength')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 1 workout done')).toBeOnTheScreen();
});

test('a revised programme with the same title is a separate one', async () => {
    await startReceivedProgramme();
    await runInAct(() => receiveProgramme({ weeks: 6 }));
    await reopenChat();

    await pressControl(/^View programme Spring block, 6 weeks/);
    await pressControl('Start programme');

    expect(screen.getByText('Pause Spring block?')).toBeOnTheScreen();
});

test("a lighter week of a trainer's programme proposes no load increase", async () => {
    await runInAct(() => saveSquatLog(conversation.context, { weightKg: 60, rpe: 7 }));
    await runInAct(() => receiveProgramme({ title: 'Deload', lighterWeeks: [1] }));
    await pressControl(/^View programme Deload/);
    await pressControl('Start programme');

    await pressControl('As planned');

    expect(await screen.findByLabelText('Set 1 weight')).toHaveDisplayValue('60');
});
