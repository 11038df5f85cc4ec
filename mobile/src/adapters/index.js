import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createColmiTransport } from '../ring/colmi/colmiTransport';
import { appState } from './appState';
import { backgroundTasks } from './backgroundTasks';
import { billing } from './billing';
import { bluetooth } from './bluetooth';
import { clock } from './clock';
import { crashReporter } from './crashReporter';
import { databaseFiles } from './databaseFiles';
import { files } from './files';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { system } from './system';

export const createNativeAdapters = (apiUrl) => ({
    appState,
    backgroundTasks,
    billing,
    clock,
    crashReporter,
    databaseFiles,
    files,
    keyValueStorage: createAsyncStorage('ringside'),
    mediaPicker,
    network: createNetwork(apiUrl),
    notifications,
    ringTransport: createColmiTransport({ bluetooth, clock }),
    secureStorage,
    server: {
        baseUrl: apiUrl,
        // fetch resolves through a timer, and Android suspends timers during a background sync.
        httpAdapter: 'xhr',
        openSocket: (url) => new WebSocket(url),
    },
    share,
    system,
});
