import { listRevocations } from '../../src/database/sharing';
import { addWeeks, getWeekEnd } from '../../src/domain/weeklySummary';
import { getAppContext } from '../../src/services/appContext';
import { refreshConnections } from '../../src/services/chat/connections';
import { restoreSession } from '../../src/services/session';
import {
    disableSharing,
    enableSharing,
    shareCurrentWeek,
} from '../../src/services/sharing/shareSettings';
import {
    REVOCATION_RETRY_MS,
    startSharingTasks,
    syncSharing,
} from '../../src/services/sharing/sharingTasks';
import { DAY_MS, SECOND_MS } from '../../src/utils/dates';
import { Refusal } from '../fakes/api/refusal';
import { registerCleanup } from '../support/cleanup';
import {
    CURRENT_WEEK,
    LAST_WEEK,
    createSleepFields,
    listRequests,
    storeDailySummaries,
} from '../support/coaching';
import { TODAY, createMemberContext, restartApp } from '../support/context';
import { flushPromises } from '../support/timers';

const PATCH_ROUTE = 'PATCH /connections/{connection_id}';
const UPLOAD_ROUTE = 'PUT /summaries/{connection_id}/{week_start}';

const createSharingMember = async ({ sharing = { sleep: true }, hasHistory = true } = {}) => {
    const context = await createMemberContext();
    const { server } = context.adapters;
    const connection = server.addConnection(context.accountId, { sharing });
    await refreshConnections(context);
    if (hasHistory) {
        await storeDailySummaries(context, addWeeks(CURRENT_WEEK, -8), TODAY);
    }
    return {
        context,
        server,
        connection,
        sleepToggle: { connectionId: connection.id, category: 'sleep' },
    };
};

const listUploadedWeeks = (server) =>
    listRequests(server, UPLOAD_ROUTE).map(({ params }) => params.week_start);

const listWeeks = (...offsets) => offsets.map((offset) => addWeeks(CURRENT_WEEK, offset));

const disableSharingOffline = async (context, toggle) => {
    context.adapters.deviceStore.setState({ isOnline: false });
    await disableSharing(context, toggle);
    context.adapters.deviceStore.setState({ isOnline: true });
};

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
    test('sends nothing while every category is off', async () => {
        const { context, server } = await createSharingMember({ sharing: {} });

        await syncSharing(context);

        expect(listUploadedWeeks(server)).toEqual([]);
    });

    test('sends the last 4 finished weeks of only the category that was turned on', async () => {
        const { context, server, sleepToggle } = await createSharingMember({ sharing: {} });

        await enableSharing(context, sleepToggle);
        await flushPromises();

        expect(
            listRequests(server, UPLOAD_ROUTE).map(({ params, body }) => [params.week_start, body]),
        ).toEqual(
            listWeeks(-4, -3, -2, -1).map((weekStart) => [weekStart, createSleepFields(420)]),
        );
    });

    test.each([
        [0, []],
        [1, [0]],
        [6, [0, 1, 2, 3, 4, 5]],
    ])('sends each newly finished week once after %i weeks', async (weekCount, expectedOffsets) => {
        const { context, server } = await createSharingMember();
        await syncSharing(context);

        context.adapters.clock.advanceTime(weekCount * 7 * DAY_MS);
        await syncSharing(context);

        expect(listUploadedWeeks(server).slice(4)).toEqual(listWeeks(...expectedOffsets));
    });

    test('corrects a week that changed on this phone after its upload', async () => {
        const { context, server, connection } = await createSharingMember();
        await syncSharing(context);

        await storeDailySummaries(context, LAST_WEEK, LAST_WEEK, { sleepMinutes: null });
        await syncSharing(context);

        expect(server.listSummaries(connection)[0]).toMatchObject(createSleepFields(420, 6));
    });

    test('repeats failed uploads in the next sync', async () => {
        const { context, server, connection } = await createSharingMember();
        server.refusals[UPLOAD_ROUTE] = new Refusal(503, 'database_unavailable');
        await syncSharing(context);

        server.refusals = {};
        await syncSharing(context);

        expect(server.listSummaries(connection)).toHaveLength(4);
    });

    test('completes while timers are suspended', async () => {
        const { context, server } = await createSharingMember();
        jest.useFakeTimers();

        await syncSharing(context);

        expect(listUploadedWeeks(server)).toHaveLength(4);
    });
});

describe('a phone without history', () => {
    test.each([LAST_WEEK, CURRENT_WEEK])('keeps the stored summary of %s', async (weekStart) => {
        const { context, server, connection } = await createSharingMember({ hasHistory: false });
        server.saveSummary(connection, weekStart, createSleepFields(411, 4));

        await shareCurrentWeek(context, connection.id);

        expect(listUploadedWeeks(server)).not.toContain(weekStart);
    });

    test.each([
        ['keeps', 7, createSleepFields(411, 7)],
        ['replaces', 0, createSleepFields(420, 1)],
    ])(
        'with one night %s a stored summary of %i nights',
        async (_result, dayCount, expectedFields) => {
            const { context, server, connection } = await createSharingMember({
                hasHistory: false,
            });
            server.saveSummary(connection, LAST_WEEK, createSleepFields(411, dayCount));
            await storeDailySummaries(context, getWeekEnd(LAST_WEEK), TODAY);

            await syncSharing(context);

            expect(server.listSummaries(connection)[0]).toMatchObject(expectedFields);
        },
    );
});

test('a category stays off when the response to turning it on is lost', async () => {
    const { context, server, connection, sleepToggle } = await createSharingMember({ sharing: {} });
    const handleRequest = server.routes[PATCH_ROUTE];
    jest.spyOn(server.routes, PATCH_ROUTE).mockImplementationOnce((request) => {
        handleRequest(request);
        throw new Refusal(504, 'server_unavailable');
    });
    await expect(enableSharing(context, sleepToggle)).rejects.toMatchObject({ status: 504 });

    await syncSharing(context);

    expect(listUploadedWeeks(server)).toEqual([]);
    expect(connection.sharing.sleep).toBe(false);
});

describe('turning a category off', () => {
    test('offline reaches the server after a restart', async () => {
        const { context, server, connection, sleepToggle } = await createSharingMember();
        await syncSharing(context);
        await disableSharingOffline(context, sleepToggle);

        await syncSharing(await restoreSession(getAppContext(restartApp(context))));

        expect(connection.sharing.sleep).toBe(false);
        expect(server.listSummaries(connection)).toEqual([]);
    });

    test('stops uploads before the server confirms', async () => {
        const { context, server, connection, sleepToggle } = await createSharingMember();
        await disableSharingOffline(context, sleepToggle);

        await shareCurrentWeek(context, connection.id);

        expect(listUploadedWeeks(server)).toEqual([]);
    });

    test('excludes it from a week that is shared while its request is pending', async () => {
        const { context, server, connection, sleepToggle } = await createSharingMember();
        jest.useFakeTimers();
        server.latencyMs = SECOND_MS;
        const revocation = disableSharing(context, sleepToggle);
        await jest.advanceTimersByTimeAsync(SECOND_MS / 2);

        await Promise.all([
            revocation,
            shareCurrentWeek(context, connection.id),
            jest.advanceTimersByTimeAsync(10 * SECOND_MS),
        ]);

        expect(listUploadedWeeks(server)).toEqual([]);
    });

    test('stops a series of uploads that has begun', async () => {
        const { context, server, sleepToggle } = await createSharingMember();
        let revocation;
        server.routes[UPLOAD_ROUTE] = () => {
            revocation = disableSharing(context, sleepToggle);
        };

        await syncSharing(context);
        await revocation;

        expect(listUploadedWeeks(server)).toHaveLength(1);
    });

    test('is retried while the server is unavailable', async () => {
        const { context, server, connection, sleepToggle } = await createSharingMember();
        jest.useFakeTimers();
        registerCleanup(startSharingTasks(context));
        server.refusals[PATCH_ROUTE] = new Refusal(503, 'database_unavailable');
        await disableSharing(context, sleepToggle);

        server.refusals = {};
        await jest.advanceTimersByTimeAsync(REVOCATION_RETRY_MS);

        expect(connection.sharing.sleep).toBe(false);
    });

    test('is not retried for a connection that no longer exists', async () => {
        const { context, server, sleepToggle } = await createSharingMember();
        server.connections = [];

        await disableSharing(context, sleepToggle);

        expect(await listRevocations(context.database)).toEqual([]);
    });

    test('offline does not undo a later toggle-on', async () => {
        const { context, server, connection, sleepToggle } = await createSharingMember();
        await syncSharing(context);
        await disableSharingOffline(context, sleepToggle);

        await enableSharing(context, sleepToggle);
        await syncSharing(context);

        expect(server.listSummaries(connection)).toHaveLength(4);
    });
});
