import { createRoot } from 'react-dom/client';

import App from '../../App';
import { clock } from '../../src/adapters/clock';
import { getAppContext } from '../../src/services/appContext';
import { registerBackgroundSync } from '../../src/services/backgroundSync';
import { startCrashReports } from '../../src/services/crashReports';
import { createSimulatedTransport } from '../ring/simulatedTransport';
import { createDeviceStore } from '../standIns/deviceStore';
import { signInWithTestLogin } from '../testLogins';
import { createBrowserAdapters } from './browserAdapters';
import DevPanel from './DevPanel';

const deviceStore = createDeviceStore();
const { ring: simulatedRing, ringTransport } = createSimulatedTransport({ clock, deviceStore });
const adapters = createBrowserAdapters({ deviceStore, ringTransport });
const appContext = getAppContext(adapters);

startCrashReports(appContext);
registerBackgroundSync(appContext);

/** The dev panel and the end-to-end tests control the preview through this object. */
window.devTools = {
    adapters,
    appContext,
    deviceStore,
    simulatedRing,
    getAccountContext: () => appContext.sessionStore.getState().accountContext,
    signIn: (login) => signInWithTestLogin(appContext, login, simulatedRing),
};

createRoot(document.getElementById('app')).render(<App adapters={adapters} />);
createRoot(document.getElementById('dev-tools')).render(<DevPanel devTools={window.devTools} />);
