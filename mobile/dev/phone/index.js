// The entry point of debug builds.

import { Alert, DevSettings, NativeModules } from 'react-native';

import { registerApp } from '../../registerApp';
import { createNativeAdapters } from '../../src/adapters';
import { getAppContext } from '../../src/services/appContext';
import { createSimulatedTransport } from '../ring/simulatedTransport';
import { createBillingStandIn } from '../standIns/billing';
import { createCrashReporterStandIn } from '../standIns/crashReporter';
import { createDeviceStore } from '../standIns/deviceStore';
import { TEST_LOGINS, signInWithTestLogin } from '../testLogins';
import { createSwitchableTransport } from './switchableTransport';

const API_PORT = 8000;

// The dev server runs on the computer from which Metro served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const nativeAdapters = createNativeAdapters(`http://${hostname}:${API_PORT}`);
const deviceStore = createDeviceStore({ isRingSimulated: false });
const simulation = createSimulatedTransport({ clock: nativeAdapters.clock, deviceStore });

const adapters = {
    ...nativeAdapters,
    billing: createBillingStandIn(deviceStore),
    // Keeps React Native's error handlers, so that LogBox shows each error with its message.
    crashReporter: { ...createCrashReporterStandIn(), recordError: console.error },
    ringTransport: createSwitchableTransport({
        nativeTransport: nativeAdapters.ringTransport,
        simulation,
        deviceStore,
    }),
};

TEST_LOGINS.forEach((login) =>
    DevSettings.addMenuItem(`Sign in: ${login.label}`, () =>
        signInWithTestLogin(getAppContext(adapters), login, simulation.ring),
    ),
);

DevSettings.addMenuItem('Toggle simulated ring', () => {
    const isRingSimulated = !deviceStore.getState().isRingSimulated;
    deviceStore.setState({ isRingSimulated });
    Alert.alert(`The next scan lists ${isRingSimulated ? 'simulated' : 'real'} rings`);
});

registerApp(adapters);
