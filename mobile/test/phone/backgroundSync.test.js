import BackgroundFetch from 'react-native-background-fetch';

import { createSimulatedBluetooth } from '../../dev/ring/simulatedBluetooth';
import { createSimulatedRing } from '../../dev/ring/simulatedRing';
import { backgroundTasks } from '../../src/adapters/backgroundTasks';
import { getPairedRing } from '../../src/database/ring';
import { countRows } from '../../src/database/tableScan';
import { createColmiTransport } from '../../src/ring/colmi/colmiTransport';
import { Opcode } from '../../src/ring/colmi/protocol';
import { getAppContext } from '../../src/services/appContext';
import { registerBackgroundSync } from '../../src/services/backgroundSync';
import { syncChatInBackground } from '../../src/services/chat/chatTasks';
import { pairRing } from '../../src/services/ringPairing';
import { syncSharing } from '../../src/services/sharing/sharingTasks';
import {
    createMemberContext,
    createTestAdapters,
    createTrainerContext,
    restartApp,
} from '../support/context';
import { flushPromises } from '../support/timers';

jest.mock('react-native-background-fetch', () => ({
    configure: jest.fn(async () => 2),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
}));
jest.mock('../../src/services/chat/chatTasks', () => ({
    syncChatInBackground: jest.fn(
        jest.requireActual('../../src/services/chat/chatTasks').syncChatInBackground,
    ),
}));
jest.mock('../../src/services/sharing/sharingTasks', () => ({
    syncSharing: jest.fn(jest.requireActual('../../src/services/sharing/sharingTasks').syncSharing),
}));

const TASK_ID = 'react-native-background-fetch';

/** Starts a process in the background: nothing renders and no session is open yet. */
const launchInBackground = (storedAdapters) => {
    storedAdapters.deviceStore.setState({ isAppActive: false });
    const appContext = getAppContext({ ...storedAdapters, backgroundTasks });
    registerBackgroundSync(appContext);
    return appContext;
};

/** After pairing, each packet from the ring passes through `interceptPacket(packet, clock)`. */
const launchWithPairedRing = async (interceptPacket = (packet) => packet) => {
    const context = await createMemberContext();
    const { clock, deviceStore } = context.adapters;
    const ring = createSimulatedRing({ clock });
    let isPaired = false;
    const bluetooth = createSimulatedBluetooth({
        deviceStore,
        rings: [ring],
        interceptPacket: (packet) => (isPaired ? interceptPacket(packet, clock) : packet),
    });
    context.adapters.ringTransport = createColmiTransport({ bluetooth, clock });
    await pairRing(context, ring);
    isPaired = true;
    return launchInBackground(restartApp(context));
};

const runHeadlessTask = () =>
    BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: TASK_ID, timeout: false });

const getDatabase = ({ sessionStore }) => sessionStore.getState().accountContext.database;

beforeEach(() => {
    jest.clearAllMocks();
    // No test advances these timers, so none fires.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => jest.useRealTimers());

test('requests a run every 30 minutes, also after termination and reboot', () => {
    backgroundTasks.scheduleTask();

    expect(BackgroundFetch.configure.mock.lastCall[0]).toEqual({
        minimumFetchInterval: 30,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
    });
});

test('a headless launch does not reschedule the job that started it', () => {
    launchInBackground(createTestAdapters());

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('the headless task syncs the ring with no component tree and no timer firing', async () => {
    const appContext = await launchWithPairedRing();

    await runHeadlessTask();

    const database = getDatabase(appContext);
    expect((await getPairedRing(database)).lastSyncAt).toBe(appContext.adapters.clock.getTime());
    expect(await countRows(database, 'heart_samples')).toBeGreaterThan(1000);
    expect(appContext.adapters.notifications.listShown()).toMatchObject([
        { kind: 'recoveryReady' },
    ]);
    expect(BackgroundFetch.finish.mock.calls).toEqual([[TASK_ID]]);
});

test('a slow sync stops at the deadline, and the next run resumes it', async () => {
    const appContext = await launchWithPairedRing((packet, clock) => {
        clock.advanceTime(200);
        return packet;
    });

    await runHeadlessTask();
    const interruptedRing = await getPairedRing(getDatabase(appContext));
    await runHeadlessTask();

    expect(interruptedRing).toMatchObject({ lastSeq: expect.any(Number), lastSyncAt: null });
    const { lastSeq } = await getPairedRing(getDatabase(appContext));
    expect(lastSeq).toBeGreaterThan(interruptedRing.lastSeq);
});

test.each([
    ['while connecting', Opcode.BATTERY],
    ['within a log', Opcode.HEART_RATE_LOG],
])('the timeout callback ends a sync with a ring that goes silent %s', async (_name, opcode) => {
    await launchWithPairedRing((packet) => (packet[0] === opcode ? null : packet));
    backgroundTasks.scheduleTask();
    const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;

    const run = onEvent(TASK_ID);
    await flushPromises();
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    await onTimeout(TASK_ID);

    await expect(run).resolves.toBeUndefined();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
});

test('chat and sharing sync while the ring is out of range', async () => {
    const { adapters } = await launchWithPairedRing();
    adapters.deviceStore.setState({ isRingInRange: false });

    await runHeadlessTask();

    expect(syncChatInBackground).toHaveBeenCalledTimes(1);
    expect(syncSharing).toHaveBeenCalledTimes(1);
});

test('a failing chat sync is reported and stops neither the ring nor sharing', async () => {
    const appContext = await launchWithPairedRing();
    const error = new Error('Chat sync failed');
    syncChatInBackground.mockRejectedValueOnce(error);

    await runHeadlessTask();

    expect(appContext.adapters.crashReporter.errors.splice(0)).toEqual([error]);
    expect((await getPairedRing(getDatabase(appContext))).lastSyncAt).not.toBeNull();
    expect(syncSharing).toHaveBeenCalledTimes(1);
});

test('a trainer syncs only chat', async () => {
    launchInBackground(restartApp(await createTrainerContext()));

    await runHeadlessTask();

    expect(syncChatInBackground).toHaveBeenCalledTimes(1);
    expect(syncSharing).not.toHaveBeenCalled();
});

test('the task finishes without syncing when nobody is signed in', async () => {
    launchInBackground(createTestAdapters());

    await runHeadlessTask();

    expect(syncChatInBackground).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
});
