import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import App from './App';
import { APP_NAME } from './src/config';
import { getAppContext } from './src/services/appContext';
import { registerBackgroundSync } from './src/services/backgroundSync';
import { startCrashReports } from './src/services/crashReports';

/** Registers everything that the native projects start. Both phone entry points call it. */
export const registerApp = (adapters) => {
    const context = getAppContext(adapters);
    startCrashReports(context);
    registerBackgroundSync(context);
    adapters.notifications.listenForPresses();

    const Root = () => {
        useEffect(() => {
            adapters.backgroundTasks.scheduleTask();
        }, []);

        return <App adapters={adapters} />;
    };
    AppRegistry.registerComponent(APP_NAME, () => Root);
};
