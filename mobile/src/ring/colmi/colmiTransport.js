import { AppError } from '../../utils/errors';
import { RingErrorCode } from '../ringTransport';
import { openChannel } from './channel';
import {
    HEART_RATE_LOGGING,
    HRV_LOGGING,
    createBatteryCommand,
    createCheckLoggingCommand,
    createEnableLoggingCommand,
    createSetTimeCommand,
    createStartMeasurementCommand,
    createStopMeasurementCommand,
} from './deviceCommands';
import { createHistoryReader } from './historyReader';
import { createHrvLogCommand } from './logCommands';
import {
    BIG_DATA_SERVICE,
    COMMAND_SERVICE,
    DEVICE_INFORMATION_SERVICE,
    isColmiName,
} from './protocol';
import { createClockPeriods, getWallTime } from './ringClock';
import { createSleepCommand } from './sleepCommand';

const readFirmware = async (link) => {
    const { uuid, firmwareUuid } = DEVICE_INFORMATION_SERVICE;
    return link.serviceUuids.includes(uuid)
        ? String.fromCharCode(...(await link.readValue(uuid, firmwareUuid)))
        : null;
};

/** Firmware that lacks a command either rejects it or stays silent. */
const isCommandAnswered = async (channel, command) => {
    try {
        await channel.sendCommand(command);
        return true;
    } catch (error) {
        if ([RingErrorCode.TIMEOUT, RingErrorCode.REQUEST_REJECTED].includes(error.code)) {
            return false;
        }
        throw error;
    }
};

const probeHrv = async (channel) =>
    (await isCommandAnswered(channel, createCheckLoggingCommand(HRV_LOGGING))) &&
    isCommandAnswered(channel, createHrvLogCommand({ daysAgo: 0 }));

const probeSleepRequestForm = async (channel) => {
    if (
        await isCommandAnswered(channel, createSleepCommand({ form: 'twoByte', isTodayOnly: true }))
    ) {
        return 'twoByte';
    }
    await channel.sendCommand(createSleepCommand({ form: 'oneByte' }));
    return 'oneByte';
};

/** New rings have logging off, and the heart rate interval can revert at midnight. */
const enableLogging = async (channel, { hasHrv }) => {
    for (const setting of hasHrv ? [HEART_RATE_LOGGING, HRV_LOGGING] : [HEART_RATE_LOGGING]) {
        if (!(await channel.sendCommand(createCheckLoggingCommand(setting)))) {
            await channel.sendCommand(createEnableLoggingCommand(setting));
        }
    }
};

const measureHeartRate = async (channel) => {
    try {
        return await channel.sendCommand(createStartMeasurementCommand());
    } finally {
        // The ring stops by itself after 30 s, so a failed stop request is harmless.
        await channel.writeRequest(createStopMeasurementCommand()).catch(() => {});
    }
};

/** @returns {import('../ringTransport').RingTransport} */
export const createColmiTransport = ({ bluetooth, clock }) => {
    /** Connects and runs `initialize`. The link is closed if any step fails. */
    const connectToRing = async ({ deviceId, signal }, initialize) => {
        const link = await bluetooth.connectToDevice(deviceId);
        const channel = openChannel(link, signal);
        try {
            if (!link.serviceUuids.includes(COMMAND_SERVICE.uuid)) {
                throw new AppError(
                    RingErrorCode.UNSUPPORTED,
                    `Device lacks service ${COMMAND_SERVICE.uuid}`,
                );
            }
            // GATT operations run in order, so this read also waits for the subscriptions.
            const firmware = await readFirmware(link);
            const battery = await channel.sendCommand(createBatteryCommand());
            return await initialize({ link, channel, status: { firmware, ...battery } });
        } catch (error) {
            await channel.close();
            throw error;
        }
    };

    const pairRing = (deviceId, previousDriverState) =>
        connectToRing({ deviceId }, async ({ link, channel, status }) => {
            const clockPeriods =
                previousDriverState?.clockPeriods ?? createClockPeriods(clock.getUtcOffset());
            const wallTime = getWallTime(clockPeriods, clock.getTime());
            const capabilities = await channel.sendCommand(createSetTimeCommand(wallTime));
            const hasSleep =
                capabilities.hasSleep && link.serviceUuids.includes(BIG_DATA_SERVICE.uuid);
            const driverState = {
                clockPeriods,
                hasHrv: capabilities.hasHrv && (await probeHrv(channel)),
                sleepRequestForm: hasSleep ? await probeSleepRequestForm(channel) : null,
            };
            await enableLogging(channel, driverState);
            await channel.close();
            return { ...status, driverState };
        });

    const openConnection = ({ deviceId, driverState }, signal) =>
        connectToRing({ deviceId, signal }, async ({ channel, status }) => {
            await enableLogging(channel, driverState);
            return {
                ...createHistoryReader({ channel, clock, driverState }),
                status,
                measureHeartRate: () => measureHeartRate(channel),
                close: channel.close,
            };
        });

    const startScan = ({ onRing, onError }) =>
        bluetooth.startScan({
            connectedServiceUuid: COMMAND_SERVICE.uuid,
            onDevice: (device) => {
                if (device.name && isColmiName(device.name)) {
                    onRing(device);
                }
            },
            onError,
        });

    return {
        getState: bluetooth.getState,
        requestAccess: bluetooth.requestAccess,
        subscribeToState: bluetooth.subscribeToState,
        startScan,
        pairRing,
        openConnection,
    };
};
