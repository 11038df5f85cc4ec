import { createBackgroundTasksStandIn } from './backgroundTasks';
import { createBillingStandIn } from './billing';
import { createCrashReporterStandIn } from './crashReporter';
import { subscribeToValue } from './deviceStore';
import { createFilesStandIn } from './files';
import { createMediaPickerStandIn } from './mediaPicker';
import { createNotificationsStandIn } from './notifications';
import { createShareStandIn } from './share';

const createMemoryStorage = () => {
    const items = new Map();
    return {
        getItem: async (name) => items.get(name) ?? null,
        setItem: async (name, value) => items.set(name, value),
        removeItem: async (name) => items.delete(name),
    };
};

/**
 * The in-memory stand-ins that the browser preview, Jest, the benchmarks and the replay command
 * share. Each entry point adds `clock`, `databaseFiles`, `ringTransport` and `server`.
 */
export const createStandIns = (deviceStore) => ({
    appState: {
        isActive: () => deviceStore.getState().isAppActive,
        subscribe: (listener) =>
            subscribeToValue(deviceStore, (state) => state.isAppActive, listener),
    },
    backgroundTasks: createBackgroundTasksStandIn(),
    billing: createBillingStandIn(deviceStore),
    crashReporter: createCrashReporterStandIn(),
    files: createFilesStandIn(),
    keyValueStorage: createMemoryStorage(),
    mediaPicker: createMediaPickerStandIn(),
    network: {
        isOnline: () => deviceStore.getState().isOnline,
        subscribe: (listener) => subscribeToValue(deviceStore, (state) => state.isOnline, listener),
    },
    notifications: createNotificationsStandIn(deviceStore),
    secureStorage: createMemoryStorage(),
    share: createShareStandIn(),
    // Opening a settings page acts as a user who grants what the app asked for and returns.
    system: {
        locale: 'en-GB',
        openUrl: async (openedUrl) => deviceStore.setState({ openedUrl }),
        openAppSettings: async () => deviceStore.setState({ hasBluetoothPermission: true }),
        openBluetoothSettings: async () => deviceStore.setState({ isBluetoothOn: true }),
        openLocationSettings: async () => {},
    },
});
