// The contract between the app and a ring driver. docs/ring.md explains how to add a driver.

/**
 * @typedef {'on' | 'off' | 'unauthorized' | 'unsupported'} BluetoothState
 *
 * @typedef {object} RingTransport
 * @property {() => Promise<BluetoothState>} getState
 * @property {() => Promise<BluetoothState>} requestAccess Prompts for permission if necessary.
 * @property {(listener: (state: BluetoothState) => void) => () => void} subscribeToState
 * @property {(listeners: {onRing: (ring: NearbyRing) => void, onError: (error: Error) => void}) => () => void} startScan
 *     Returns the function that stops the scan.
 * @property {(deviceId: string, previousDriverState?: object) => Promise<RingStatus & {driverState: object}>} pairRing
 * @property {(ring: {deviceId: string, driverState: object}, signal: AbortSignal) => Promise<RingConnection>} openConnection
 *     Aborting `signal` closes the connection, also while it is being opened.
 *
 * @typedef {{deviceId: string, name: string, rssi: number | null}} NearbyRing
 * @typedef {{firmware: string | null, batteryPct: number, isCharging: boolean}} RingStatus
 *
 * @typedef {object} RingConnection
 * @property {RingStatus} status
 * @property {(lastSeq: number | null) => AsyncIterable<RingBatch>} readBatches In `seq` order.
 * @property {() => Promise<object>} updateClock Returns the driver state to store.
 * @property {() => Promise<number>} measureHeartRate Takes about 30 s.
 * @property {() => object} getSyncLog This connection's packets, as one sync of a replay file.
 * @property {() => Promise<void>} close Rejects the pending request. Never rejects itself.
 *
 * @typedef {object} RingBatch
 * @property {number} seq
 * @property {string} date
 * @property {boolean} isOpen An open batch still grows, so it does not advance `lastSeq`.
 * @property {number} remainingCount Batches that follow in this read.
 * @property {{ts: number, bpm: number, utcOffset: number, date: string}[]} heartSamples
 * @property {{start: number, end: number, hrvMs: number}[]} hrvSlots
 * @property {{date: string, hour: number, hourStart: number, utcOffset: number, steps: number, activeKcal: number}[]} stepBuckets
 * @property {{start: number, utcOffset: number, endUtcOffset: number, date: string, segments: SleepSegment[]}[]} sleepRecords
 *
 * @typedef {{stage: 'awake' | 'light' | 'deep' | 'rem', start: number, end: number}} SleepSegment
 */

/** The codes of the AppErrors with which a transport rejects. */
export const RingErrorCode = {
    BLUETOOTH_OFF: 'bluetooth_off',
    BLUETOOTH_UNAUTHORIZED: 'bluetooth_unauthorized',
    BLUETOOTH_UNSUPPORTED: 'bluetooth_unsupported',
    LOCATION_OFF: 'location_off',
    UNREACHABLE: 'ring_unreachable',
    TIMEOUT: 'ring_timeout',
    UNSUPPORTED: 'ring_unsupported',
    REQUEST_REJECTED: 'ring_request_rejected',
    MALFORMED_PACKET: 'ring_malformed_packet',
    NOT_WORN: 'ring_not_worn',
};

export const BLUETOOTH_STATE_ERROR_CODES = {
    off: RingErrorCode.BLUETOOTH_OFF,
    unauthorized: RingErrorCode.BLUETOOTH_UNAUTHORIZED,
    unsupported: RingErrorCode.BLUETOOTH_UNSUPPORTED,
};
