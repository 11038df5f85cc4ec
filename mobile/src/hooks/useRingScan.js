import { useCallback, useEffect, useState } from 'react';

import { BLUETOOTH_STATE_ERROR_CODES } from '../ring/ringTransport';
import { combineSubscriptions, subscribeToForeground } from '../services/appEvents';
import { useAppContext } from './useAppContext';
import { useCountdown } from './useCountdown';

const SCAN_SECONDS = 20;

/** Asks for permission once, and follows later changes. Null until the answer is known. */
const useBluetoothState = () => {
    const context = useAppContext();
    const [state, setState] = useState(null);
    useEffect(() => {
        const { ringTransport } = context.adapters;
        const refreshState = () => ringTransport.getState().then(setState);
        ringTransport.requestAccess().then(setState);
        return combineSubscriptions([
            ringTransport.subscribeToState(refreshState),
            subscribeToForeground(context, refreshState),
        ]);
    }, [context]);
    return state;
};

export const useRingScan = ({ isPaused }) => {
    const context = useAppContext();
    const bluetoothState = useBluetoothState();
    const [ringsById, setRingsById] = useState({});
    const [scanError, setScanError] = useState(null);
    const [remainingSeconds, restartCountdown] = useCountdown(SCAN_SECONDS);
    const isBluetoothOn = bluetoothState === 'on';
    const isScanning = isBluetoothOn && remainingSeconds > 0 && !scanError && !isPaused;

    const restartScan = useCallback(() => {
        setRingsById({});
        setScanError(null);
        restartCountdown(SCAN_SECONDS);
    }, [restartCountdown]);

    useEffect(() => {
        restartScan();
        return subscribeToForeground(context, restartScan);
    }, [context, isBluetoothOn, restartScan]);

    useEffect(() => {
        if (!isScanning) {
            return undefined;
        }
        return context.adapters.ringTransport.startScan({
            onRing: (ring) => setRingsById((rings) => ({ ...rings, [ring.deviceId]: ring })),
            onError: setScanError,
        });
    }, [context, isScanning]);

    const rings = Object.values(ringsById);
    const hasFoundNothing =
        isBluetoothOn && !isPaused && remainingSeconds === 0 && rings.length === 0;
    return {
        rings,
        isScanning,
        remainingSeconds,
        restartScan,
        errorCode:
            BLUETOOTH_STATE_ERROR_CODES[bluetoothState] ??
            scanError?.code ??
            (hasFoundNothing ? 'ring_not_found' : null),
    };
};
