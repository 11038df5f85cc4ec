import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createColmiTransport } from '../ring/colmi/colmiTransport';
import { appState } from './appState';
import { bluetooth } from './bluetooth';
import { clock } from './clock';
import { crashReporter } from './crashReporter';
import { databaseFiles } from './databaseFiles';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { system } from './system';

export const createNativeAdapters = (apiUrl) => ({
    appState,
    clock,
    crashReporter,
    databaseFiles,
    keyValueStorage: createAsyncStorage('ringside'),
    network: createNetwork(apiUrl),
    ringTransport: createColmiTransport({ bluetooth, clock }),
    secureStorage,
    server: {
        baseUrl: apiUrl,
        // fetch resolves through a timer, and Android suspends timers during a background sync.
        httpAdapter: 'xhr',
        openSocket: (url) => new WebSocket(url),
    },
    system,
});
