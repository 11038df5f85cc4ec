// Runs notifee's own JavaScript, with its validators, over a mock of its Android module.

import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
Platform.OS = 'android';
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const { AlarmType, AndroidNotificationSetting, EventType } = require('@notifee/react-native');

const { notifications } = require('../../src/adapters/notifications');

const EVENT_NAME = 'app.notifee.notification-event';
const [, getBackgroundTask] = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME);

const NOTICE = {
    id: 'rest',
    kind: 'restTimer',
    title: 'Rest is over',
    body: 'Time for your next set.',
    route: { name: 'Tabs', params: { screen: 'Train' } },
    channelName: 'Rest timer',
    isTimeCritical: true,
};

const displayNotice = async (changes) => {
    await notifications.showNotification({ ...NOTICE, ...changes });
    return nativeModule.displayNotification.mock.lastCall[0];
};

const setAlarmSetting = (settingName) =>
    nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus: 1,
        android: { alarm: AndroidNotificationSetting[settingName] },
    });

const getPressedRoute = () => notifications.pressedRouteStore.getState().route;

beforeEach(() => {
    jest.clearAllMocks();
    setAlarmSetting('ENABLED');
    notifications.pressedRouteStore.setState({ route: null });
});

test('a notification is displayed in the channel of its kind', async () => {
    const { android } = await displayNotice();

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({ id: 'restTimer' });
    expect(android).toMatchObject({
        channelId: 'restTimer',
        pressAction: { launchActivity: 'default' },
    });
});

test('markup in a title stays text', async () => {
    expect((await displayNotice({ title: '<b>Sam & Co' })).title).toBe('&lt;b>Sam &amp; Co');
});

test.each([
    [true, 'ENABLED', { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE }],
    [true, 'DISABLED', undefined],
    [false, 'ENABLED', undefined],
])(
    'isTimeCritical %s with alarms %s uses alarmManager %j',
    async (isTimeCritical, settingName, expected) => {
        setAlarmSetting(settingName);
        const timestamp = Date.now() + 3600000;

        await notifications.scheduleNotification({ ...NOTICE, isTimeCritical, timestamp });

        const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
        expect(trigger.timestamp).toBe(timestamp);
        expect(trigger.alarmManager).toEqual(expected);
    },
);

test('a timestamp that has just passed is displayed at once', async () => {
    await notifications.scheduleNotification({ ...NOTICE, timestamp: Date.now() });

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

test('cancelling a kind leaves the triggers of other kinds', async () => {
    nativeModule.getTriggerNotifications.mockResolvedValue([
        { notification: await displayNotice() },
        { notification: await displayNotice({ id: 'sync', kind: 'syncOverdue' }) },
    ]);

    await notifications.cancelScheduledKind('restTimer');

    const { calls } = nativeModule.cancelAllNotificationsWithIds.mock;
    expect(calls.flatMap(([ids]) => ids)).toEqual(['rest']);
});

test('the notification that launched the app provides its route', async () => {
    const notification = await displayNotice();
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });

    await notifications.listenForPresses();

    expect(getPressedRoute()).toEqual(NOTICE.route);
});

test.each([
    ['foreground', (event) => DeviceEventEmitter.emit(EVENT_NAME, event)],
    ['background', getBackgroundTask()],
])('in the %s, a press provides the route and a dismissal does not', async (_state, emitEvent) => {
    const detail = { notification: await displayNotice() };
    await notifications.listenForPresses();

    await emitEvent({ type: EventType.DISMISSED, detail });
    expect(getPressedRoute()).toBeNull();

    await emitEvent({ type: EventType.PRESS, detail });
    expect(getPressedRoute()).toEqual(NOTICE.route);
});
