import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import { BLUETOOTH_STATE_ERROR_CODES, RingErrorCode } from '../ring/ringTransport';
import { AppError } from '../utils/errors';

// A native timeout, because Android suspends JavaScript timers during a background sync.
const CONNECT_TIMEOUT_MS = 10000;

// Android's default mode listens for a tenth of the time, and can miss a ring in a short scan.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency };

// Unknown and Resetting are transient and have no entry.
const STATES = {
    [State.PoweredOn]: 'on',
    [State.PoweredOff]: 'off',
    [State.Unauthorized]: 'unauthorized',
    [State.Unsupported]: 'unsupported',
};

const ERROR_CODES = {
    [BleErrorCode.BluetoothUnsupported]: RingErrorCode.BLUETOOTH_UNSUPPORTED,
    [BleErrorCode.BluetoothUnauthorized]: RingErrorCode.BLUETOOTH_UNAUTHORIZED,
    [BleErrorCode.BluetoothPoweredOff]: RingErrorCode.BLUETOOTH_OFF,
    [BleErrorCode.LocationServicesDisabled]: RingErrorCode.LOCATION_OFF,
};

let manager = null;

/** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
const getManager = () => {
    manager ??= new BleManager();
    return manager;
};

/** Drops the library's message, which contains the device id. */
const toAppError = ({ errorCode }) =>
    new AppError(
        ERROR_CODES[errorCode] ?? RingErrorCode.UNREACHABLE,
        `Bluetooth operation failed with errorCode ${errorCode}`,
    );

const throwAppError = (error) => {
    throw toAppError(error);
};

// ── Permission and state ──

const listAndroidPermissions = () => {
    const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
        PermissionsAndroid.PERMISSIONS;
    return Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
};

const hasAndroidPermissions = async () => {
    const results = await Promise.all(
        listAndroidPermissions().map((name) => PermissionsAndroid.check(name)),
    );
    return results.every(Boolean);
};

const subscribeToState = (listener, emitsCurrentState = false) => {
    const subscription = getManager().onStateChange(
        (state) => STATES[state] && listener(STATES[state]),
        emitsCurrentState,
    );
    return () => subscription.remove();
};

const getState = async () => {
    if (Platform.OS === 'android' && !(await hasAndroidPermissions())) {
        return 'unauthorized';
    }
    return new Promise((resolve) => {
        const unsubscribe = subscribeToState((state) => {
            unsubscribe();
            resolve(state);
        }, true);
    });
};

const requestAccess = async () => {
    if (Platform.OS === 'android') {
        await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    }
    return getState();
};

// ── Scanning and connecting ──

const startScan = ({ connectedServiceUuid, onDevice, onError }) => {
    const reportDevice = ({ id, localName, name, rssi }) =>
        onDevice({ deviceId: id, name: localName ?? name, rssi });
    const reportError = (error) => onError(toAppError(error));

    // A connected ring does not advertise, and an advertisement can omit the service.
    getManager()
        .connectedDevices([connectedServiceUuid])
        .then((devices) => devices.forEach(reportDevice), reportError);
    getManager()
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) =>
            error ? reportError(error) : reportDevice(device),
        )
        .catch(reportError);

    // Stopping rejects when Bluetooth is off, in which case the scan has already ended.
    return () =>
        getManager()
            .stopDeviceScan()
            .catch(() => {});
};

// Cancelling rejects when the device is already disconnected.
const disconnectDevice = (deviceId) =>
    getManager()
        .cancelDeviceConnection(deviceId)
        .catch(() => {});

const createLink = (device, services) => {
    const subscriptions = [];
    return {
        serviceUuids: services.map(({ uuid }) => uuid.toLowerCase()),
        readValue: (serviceUuid, uuid) =>
            device
                .readCharacteristicForService(serviceUuid, uuid)
                .then(({ value }) => toByteArray(value ?? ''), throwAppError),
        writeValue: (serviceUuid, uuid, bytes) =>
            device
                .writeCharacteristicWithResponseForService(serviceUuid, uuid, fromByteArray(bytes))
                .catch(throwAppError),
        subscribeToValues: (serviceUuid, uuid, { onValue, onError }) => {
            const listener = (error, characteristic) => {
                if (!error) {
                    onValue(toByteArray(characteristic.value ?? ''));
                } else if (error.errorCode !== BleErrorCode.OperationCancelled) {
                    onError(toAppError(error));
                }
            };
            subscriptions.push(device.monitorCharacteristicForService(serviceUuid, uuid, listener));
        },
        disconnect: async () => {
            await disconnectDevice(device.id);
            subscriptions.splice(0).forEach((subscription) => subscription.remove());
        },
    };
};

const connectToDevice = async (deviceId) => {
    const state = await getState();
    if (state !== 'on') {
        throw new AppError(BLUETOOTH_STATE_ERROR_CODES[state], `Bluetooth state is ${state}`);
    }
    try {
        const device = await getManager().connectToDevice(deviceId, {
            timeout: CONNECT_TIMEOUT_MS,
        });
        await device.discoverAllServicesAndCharacteristics();
        return createLink(device, await device.services());
    } catch (error) {
        await disconnectDevice(deviceId);
        throw toAppError(error);
    }
};

export const bluetooth = { getState, requestAccess, subscribeToState, startScan, connectToDevice };
