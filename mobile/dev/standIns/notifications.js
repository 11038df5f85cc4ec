import { createStore } from 'zustand/vanilla';

/**
 * Stands in for src/adapters/notifications.js. It reads two optional device switches:
 * `notificationPermission` ('granted', 'denied' or 'undetermined') and `canScheduleExactly`.
 */
export const createNotificationsStandIn = (deviceStore) => {
    const store = createStore(() => ({ shown: [], scheduled: [] }));
    const pressedRouteStore = createStore(() => ({ route: null }));
    const getPermission = () => deviceStore.getState().notificationPermission ?? 'granted';

    const removeNotifications = (listName, predicate) =>
        store.setState((state) => ({
            [listName]: state[listName].filter((notification) => !predicate(notification)),
        }));

    const putNotification = (listName, notification) => {
        removeNotifications(listName, ({ id }) => id === notification.id);
        store.setState((state) => ({ [listName]: [...state[listName], notification] }));
    };

    return {
        pressedRouteStore,
        hasPermission: async () => getPermission() === 'granted',
        requestPermission: async () => {
            if (getPermission() === 'undetermined') {
                deviceStore.setState({ notificationPermission: 'granted' });
            }
            return getPermission() === 'granted';
        },
        canScheduleExactly: async () => deviceStore.getState().canScheduleExactly ?? true,
        openPermissionSettings: async () =>
            deviceStore.setState({ notificationPermission: 'granted' }),
        openExactAlarmSettings: async () => deviceStore.setState({ canScheduleExactly: true }),
        showNotification: async (notification) => putNotification('shown', notification),
        scheduleNotification: async (notification) => putNotification('scheduled', notification),
        cancelNotification: async (cancelledId) => {
            removeNotifications('shown', ({ id }) => id === cancelledId);
            removeNotifications('scheduled', ({ id }) => id === cancelledId);
        },
        cancelScheduledKind: async (cancelledKind) =>
            removeNotifications('scheduled', ({ kind }) => kind === cancelledKind),
        cancelAllNotifications: async () => store.setState({ shown: [], scheduled: [] }),

        // For tests and the dev panel.
        store,
        listShown: () => store.getState().shown,
        listScheduled: () => store.getState().scheduled,
        pressNotification: (notification) => {
            removeNotifications('shown', ({ id }) => id === notification.id);
            pressedRouteStore.setState({ route: notification.route });
        },
    };
};
