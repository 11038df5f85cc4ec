import { getAppContext } from '../../src/services/appContext';
import { loadThread } from '../../src/services/chat/messages';
import { queueMessage, sendQueuedMessages } from '../../src/services/chat/outbox';
import { syncChat } from '../../src/services/chat/syncChat';
import { closeSession, restoreSession } from '../../src/services/session';
import { Refusal } from '../fakes/api/refusal';
import {
    SEND_ROUTE,
    createConversation,
    getCachedConnection,
    listBodies,
    listStatuses,
} from '../support/chat';
import { restartApp } from '../support/context';
import { flushPromises } from '../support/timers';

const CHECK_IN = { weekStart: '2027-01-04', energy: 4, soreness: 2 };
const SQUAT = { exerciseId: 'squat', name: 'Squat', sets: 3, reps: 5, restSec: 90 };
const PROGRAMME = {
    title: 'Base',
    goal: 'build_strength',
    weeks: 1,
    days: [{ dayIndex: 0, title: 'Legs', exercises: [SQUAT] }],
};

/** Leaves `bodies` in the queue, with the phone online. */
const createQueue = async (bodies, options) => {
    const conversation = await createConversation(options);
    const { context, adapters, connection } = conversation;
    adapters.deviceStore.setState({ isOnline: false });
    for (const body of bodies) {
        await queueMessage(context, { connectionId: connection.id, body });
    }
    await flushPromises();
    adapters.deviceStore.setState({ isOnline: true });
    return conversation;
};

const refuseBody = (server, body, refusal) => {
    const handleRequest = server.routes[SEND_ROUTE];
    server.routes[SEND_ROUTE] = (request) => {
        if (request.body.body === body) {
            throw refusal;
        }
        return handleRequest(request);
    };
};

test('sends the queue in order after a restart', async () => {
    const { context, connection } = await createQueue(['One', 'Two', 'Three']);

    await sendQueuedMessages(await restoreSession(getAppContext(restartApp(context))));

    expect(listBodies(connection.messages)).toEqual(['One', 'Two', 'Three']);
});

test('sends concurrently queued messages once each, in call order', async () => {
    const { context, connection } = await createConversation();
    const bodies = ['One', 'Two', 'Three'];

    await Promise.all(
        bodies.map((body) => queueMessage(context, { connectionId: connection.id, body })),
    );
    await flushPromises();

    expect(await listStatuses(context)).toEqual(bodies.map((body) => [body, 'sent']));
});

test('stores a message once when its response is lost', async () => {
    const { context, server, connection } = await createQueue(['One']);
    const handleRequest = server.routes[SEND_ROUTE];
    jest.spyOn(server.routes, SEND_ROUTE).mockImplementationOnce((request) => {
        handleRequest(request);
        throw new Refusal(504, 'server_unavailable');
    });
    await expect(sendQueuedMessages(context)).rejects.toMatchObject({ status: 504 });

    await sendQueuedMessages(context);

    expect(listBodies(connection.messages)).toEqual(['One']);
    expect(await listStatuses(context)).toEqual([['One', 'sent']]);
});

test.each([
    [403, 'premium_required'],
    [404, 'not_found'],
    [409, 'connection_not_active'],
    [413, 'body_too_large'],
    [422, 'invalid_request'],
])('a %i keeps the text as not sent, and the next message is sent', async (status, code) => {
    const { context, server } = await createQueue(['Refused', 'Next']);
    refuseBody(server, 'Refused', new Refusal(status, code));

    await sendQueuedMessages(context);

    expect(await listStatuses(context)).toEqual([
        ['Next', 'sent'],
        ['Refused', 'notSent'],
    ]);
});

test.each([
    [429, 'rate_limited'],
    [500, 'server_unavailable'],
    [503, 'database_unavailable'],
])('a %i keeps the queue and its order', async (status, code) => {
    const { context, server } = await createQueue(['One', 'Two']);
    refuseBody(server, 'One', new Refusal(status, code));

    await syncChat(context);

    expect(await listStatuses(context)).toEqual([
        ['One', 'queued'],
        ['Two', 'queued'],
    ]);
});

test('a message that causes three 500 responses stops blocking the queue', async () => {
    const { context, server } = await createQueue(['One', 'Two']);
    refuseBody(server, 'One', new Refusal(500, 'server_unavailable'));

    await syncChat(context);
    await syncChat(context);
    await syncChat(context);

    expect(await listStatuses(context)).toEqual([
        ['Two', 'sent'],
        ['One', 'notSent'],
    ]);
});

test('a 409 updates the cached state of the connection', async () => {
    const { context, server, connection } = await createQueue(['One']);
    server.updateConnection(connection, { state: 'ended' });

    await sendQueuedMessages(context);

    expect((await getCachedConnection(context)).state).toBe('ended');
});

test('a response that arrives after sign-out is not reported as a crash', async () => {
    const { context, adapters } = await createQueue(['One']);
    context.api.interceptors.response.use(async (response) => {
        await flushPromises();
        return response;
    });

    await Promise.all([syncChat(context), closeSession(context)]);

    expect(adapters.crashReporter.errors).toEqual([]);
});

test.each([
    ['2,000 emoji', '💪'.repeat(2000), '💪'.repeat(2000)],
    ['surrounding whitespace', ' Two\nlines \n', 'Two\nlines'],
    ['U+0000 and a lone surrogate', 'a\0b\ud83d', 'ab\ufffd'],
])('accepts a body with %s', async (_description, body, expectedBody) => {
    const { context, connection } = await createQueue([body]);

    await sendQueuedMessages(context);

    expect(listBodies(connection.messages)).toEqual([expectedBody]);
});

test.each([
    ['a body of 2,001 code points', { body: 'a'.repeat(2001) }, 'body_too_large'],
    [
        'a payload above 64 KB',
        { kind: 'programme', payload: { title: 'é'.repeat(33000) } },
        'body_too_large',
    ],
    ['an unknown connection', { connectionId: 'unknown', body: 'One' }, 'not_found'],
])('rejects %s', async (_description, fields, code) => {
    const { context, connection } = await createConversation();

    const result = queueMessage(context, { connectionId: connection.id, ...fields });

    await expect(result).rejects.toMatchObject({ code });
});

test.each([
    ['check_in', 'member', CHECK_IN],
    ['programme', 'trainer', PROGRAMME],
])('sends and caches the payload of a %s', async (kind, role, payload) => {
    const { context, connection } = await createConversation({ role });

    await queueMessage(context, { connectionId: connection.id, kind, payload });
    await flushPromises();

    expect((await loadThread(context, connection.id)).messages).toMatchObject([
        { seq: 1, kind, payload },
    ]);
});
