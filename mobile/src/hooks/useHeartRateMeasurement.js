import { useEffect, useState } from 'react';

import { measureHeartRate } from '../services/tracking/measureHeartRate';
import { useServiceMutation } from './useService';

/** Starts a measurement on mount, and aborts it on unmount. */
export const useHeartRateMeasurement = () => {
    const [hasStarted, setHasStarted] = useState(false);
    const { mutate, data, error } = useServiceMutation(measureHeartRate, {
        showsErrorToast: false,
    });

    useEffect(() => {
        const controller = new AbortController();
        mutate({ signal: controller.signal, onStart: () => setHasStarted(true) });
        return () => controller.abort();
    }, [mutate]);

    return { hasStarted, bpm: data, error };
};
