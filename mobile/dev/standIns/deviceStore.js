import { createStore } from 'zustand/vanilla';

/** The simulated phone's switches, which tests and the dev panel change. */
export const createDeviceStore = (overrides) =>
    createStore(() => ({
        isOnline: true,
        isAppActive: true,
        isBluetoothOn: true,
        hasBluetoothPermission: true,
        isRingInRange: true,
        ...overrides,
    }));

/** Calls `listener` with the selected value whenever it changes. */
export const subscribeToValue = (store, selectValue, listener) =>
    store.subscribe((state, previousState) => {
        if (selectValue(state) !== selectValue(previousState)) {
            listener(selectValue(state));
        }
    });
