import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AndroidVisibility,
    AuthorizationStatus,
    EventType,
    TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** Holds the route of a pressed notification until a navigator exists to open it. */
const pressedRouteStore = createStore(() => ({ route: null }));

const storePressedRoute = ({ data }) =>
    pressedRouteStore.setState({ route: JSON.parse(data.route) });

const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
        storePressedRoute(detail.notification);
    }
};

const listenForPresses = async () => {
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // iOS delivers the press that launched the app as an event.
    const launch = Platform.OS === 'android' && (await notifee.getInitialNotification());
    if (launch) {
        storePressedRoute(launch.notification);
    }
};

const isAuthorized = ({ authorizationStatus }) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const hasPermission = async () => isAuthorized(await notifee.getNotificationSettings());

/** iOS can reject a notification that the user has not permitted, which is no fault of the app. */
const rethrowIfPermitted = async (error) => {
    if (await hasPermission()) {
        throw error;
    }
};

const canScheduleExactly = async () =>
    (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

/** On Android, notifee renders HTML, and a notice can hold another user's name. */
const escapeText = (text) =>
    Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Also creates the kind's Android channel, without which nothing is displayed. */
const prepareNotification = async (notice) => {
    const { id, kind, title, body, route, channelName, isTimeCritical } = notice;
    await notifee.createChannel({
        id: kind,
        name: channelName,
        importance: isTimeCritical ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
        sound: 'default',
    });
    return {
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { kind, route: JSON.stringify(route) },
        android: {
            channelId: kind,
            smallIcon: 'ic_notification',
            visibility: AndroidVisibility.PRIVATE,
            pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
    };
};

const scheduleNotification = async ({ timestamp, ...notice }) => {
    const notification = await prepareNotification(notice);
    // Without the permission, notifee drops an exact alarm silently. WorkManager needs none.
    const isExact = notice.isTimeCritical && (await canScheduleExactly());
    // notifee rejects a timestamp that passed during the calls above.
    if (timestamp <= Date.now()) {
        return notifee.displayNotification(notification);
    }
    return notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: isExact && { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
};

const cancelScheduledKind = async (kind) => {
    const triggers = await notifee.getTriggerNotifications();
    await Promise.all(
        triggers
            .filter(({ notification }) => notification.data.kind === kind)
            .map(({ notification }) => notifee.cancelTriggerNotification(notification.id)),
    );
};

export const notifications = {
    pressedRouteStore,
    listenForPresses,
    hasPermission,
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    canScheduleExactly,
    openPermissionSettings: () =>
        Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    showNotification: async (notice) =>
        notifee.displayNotification(await prepareNotification(notice)).catch(rethrowIfPermitted),
    scheduleNotification: (notice) => scheduleNotification(notice).catch(rethrowIfPermitted),
    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelScheduledKind,
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
};
