import { useCallback, useSyncExternalStore } from 'react';

import { MINUTE_MS, getToday } from '../utils/dates';
import { useAppContext } from './useAppContext';

const useClockValue = (readValue, intervalMs) => {
    const { appState, clock } = useAppContext().adapters;
    const subscribe = useCallback(
        (listener) => {
            const timer = setInterval(listener, intervalMs);
            const unsubscribe = appState.subscribe(listener);
            return () => {
                clearInterval(timer);
                unsubscribe();
            };
        },
        [appState, intervalMs],
    );
    return useSyncExternalStore(subscribe, () => readValue(clock));
};

/** The local date. It changes at midnight while the app is open. */
export const useToday = () => useClockValue(getToday, MINUTE_MS);

/** The current timestamp, rounded down to `intervalMs`. */
export const useNow = (intervalMs = MINUTE_MS) =>
    useClockValue((clock) => Math.floor(clock.getTime() / intervalMs) * intervalMs, intervalMs);
