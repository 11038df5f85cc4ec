// Runs react-native-ble-plx's own JavaScript over a mock of its native module.

import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { RingErrorCode } from '../../src/ring/ringTransport';
import { flushPromises } from '../support/timers';

const DEVICE = { id: 'C4:7C:8D:6A:4F:1A', name: 'R02_4F1A', localName: null, rssi: null };
const SERVICE_UUID = '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e';
const CHARACTERISTIC_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';

const nativeModule = {
    ReadEvent: 'ReadEvent',
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectedDevices: jest.fn(async () => [DEVICE]),
    connectToDevice: jest.fn(async () => DEVICE),
    cancelDeviceConnection: jest.fn(async () => DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => DEVICE),
    servicesForDevice: jest.fn(async () => [{ uuid: SERVICE_UUID.toUpperCase() }]),
    readCharacteristicForDevice: jest.fn(async () => ({ value: 'AQL/' })),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: jest.fn(async () => {}),
};
NativeModules.BlePlx = nativeModule;

const { BleErrorCode } = require('react-native-ble-plx');

const { bluetooth } = require('../../src/adapters/bluetooth');

const createNativeError = (codeName) =>
    new Error(JSON.stringify({ errorCode: BleErrorCode[codeName], deviceID: DEVICE.id }));

const subscribeToValues = async () => {
    const listeners = { onValue: jest.fn(), onError: jest.fn() };
    const link = await bluetooth.connectToDevice(DEVICE.id);
    link.subscribeToValues(SERVICE_UUID, CHARACTERISTIC_UUID, listeners);
    await flushPromises();
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
    return { link, transactionId, ...listeners };
};

afterEach(() => {
    jest.clearAllMocks();
    Platform.OS = 'ios';
});

test('getState waits until a transient state has ended', async () => {
    nativeModule.state.mockResolvedValueOnce('Unknown');

    const state = bluetooth.getState();
    await flushPromises();
    DeviceEventEmitter.emit('StateChangeEvent', 'Unauthorized');

    expect(await state).toBe('unauthorized');
});

test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API level %d requests %j and reports a refusal', async (apiLevel, names) => {
    Platform.OS = 'android';
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

    expect(await bluetooth.requestAccess()).toBe('unauthorized');
    expect(requestMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
});

test('a scan reports connected and advertising devices until it is stopped', async () => {
    const onDevice = jest.fn();
    const advertisement = { id: 'E1:09', name: null, localName: 'R06_B27C', rssi: -60 };

    const stopScan = bluetooth.startScan({ connectedServiceUuid: SERVICE_UUID, onDevice });
    await flushPromises();
    DeviceEventEmitter.emit('ScanEvent', [null, advertisement]);
    await stopScan();
    DeviceEventEmitter.emit('ScanEvent', [null, advertisement]);

    expect(onDevice.mock.calls).toEqual([
        [{ deviceId: DEVICE.id, name: 'R02_4F1A', rssi: null }],
        [{ deviceId: 'E1:09', name: 'R06_B27C', rssi: -60 }],
    ]);
});

test('a scan names disabled location services', async () => {
    const onError = jest.fn();
    nativeModule.startDeviceScan.mockRejectedValueOnce(
        createNativeError('LocationServicesDisabled'),
    );

    bluetooth.startScan({ connectedServiceUuid: SERVICE_UUID, onDevice: jest.fn(), onError });
    await flushPromises();

    expect(onError.mock.lastCall[0].code).toBe(RingErrorCode.LOCATION_OFF);
});

test('connecting uses a native timeout and lists lower-case service UUIDs', async () => {
    const link = await bluetooth.connectToDevice(DEVICE.id);

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE.id, { timeout: 10000 });
    expect(link.serviceUuids).toEqual([SERVICE_UUID]);
});

test('connecting is refused while Bluetooth is off', async () => {
    nativeModule.state.mockResolvedValueOnce('PoweredOff');

    await expect(bluetooth.connectToDevice(DEVICE.id)).rejects.toMatchObject({
        code: RingErrorCode.BLUETOOTH_OFF,
    });
});

test('a failed discovery disconnects, and its error omits the device id', async () => {
    nativeModule.servicesForDevice.mockRejectedValueOnce(createNativeError('DeviceDisconnected'));

    await expect(bluetooth.connectToDevice(DEVICE.id)).rejects.toMatchObject({
        code: RingErrorCode.UNREACHABLE,
        message: expect.not.stringContaining(DEVICE.id),
    });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});

test('values are converted between bytes and base64', async () => {
    const bytes = Uint8Array.of(1, 2, 255);
    const { link, transactionId, onValue } = await subscribeToValues();

    await link.writeValue(SERVICE_UUID, CHARACTERISTIC_UUID, bytes);
    DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AQL/' }, transactionId]);

    expect(nativeModule.writeCharacteristicForDevice.mock.lastCall[3]).toBe('AQL/');
    expect(onValue).toHaveBeenCalledWith(bytes);
    expect(await link.readValue(SERVICE_UUID, CHARACTERISTIC_UUID)).toEqual(bytes);
});

test.each([
    ['DeviceDisconnected', [RingErrorCode.UNREACHABLE]],
    ['OperationCancelled', []],
])('a monitor that ends with %s reports %j', async (codeName, expectedCodes) => {
    nativeModule.monitorCharacteristicForDevice.mockRejectedValueOnce(createNativeError(codeName));

    const { onError } = await subscribeToValues();

    expect(onError.mock.calls.map(([error]) => error.code)).toEqual(expectedCodes);
});

test('disconnecting from a lost device resolves and cancels its monitors', async () => {
    const { link, transactionId } = await subscribeToValues();
    nativeModule.cancelDeviceConnection.mockRejectedValueOnce(
        createNativeError('DeviceNotConnected'),
    );

    await link.disconnect();

    expect(nativeModule.cancelTransaction).toHaveBeenCalledWith(transactionId);
});
