import { RingErrorCode } from '../../src/ring/ringTransport';

/** Problems that the member fixes in the phone's settings, by error code. */
export const BLUETOOTH_PROBLEMS = {
    [RingErrorCode.BLUETOOTH_UNAUTHORIZED]: {
        icon: 'bluetooth-off',
        openSettings: (system) => system.openAppSettings(),
    },
    [RingErrorCode.BLUETOOTH_OFF]: {
        icon: 'bluetooth-off',
        openSettings: (system) => system.openBluetoothSettings(),
    },
    [RingErrorCode.LOCATION_OFF]: {
        icon: 'map-marker-off-outline',
        openSettings: (system) => system.openLocationSettings(),
    },
};
