import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { clock } from '../../src/adapters/clock';
import { createStandIns } from '../standIns';
import { createSqlJsDatabaseFiles } from '../standIns/sqlJsDatabase';
import { createBrowserBilling } from './browserBilling';
import { createBrowserFiles } from './browserFiles';
import { browserMediaPicker } from './browserMediaPicker';
import { createBrowserServer } from './browserServer';

const API_URL = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

const browserStorage = {
    getItem: async (name) => localStorage.getItem(name),
    setItem: async (name, value) => localStorage.setItem(name, value),
    removeItem: async (name) => localStorage.removeItem(name),
};

export const createBrowserAdapters = ({ deviceStore, ringTransport }) => ({
    ...createStandIns(deviceStore),
    billing: createBrowserBilling(deviceStore),
    clock,
    databaseFiles: createSqlJsDatabaseFiles({
        loadSqlJs: () => initSqlJs({ locateFile: () => wasmUrl }),
        files: { get, set, delete: del },
        savesEachCommit: true,
    }),
    files: createBrowserFiles(),
    keyValueStorage: browserStorage,
    mediaPicker: browserMediaPicker,
    ringTransport,
    secureStorage: browserStorage,
    server: createBrowserServer(API_URL, deviceStore),
});
