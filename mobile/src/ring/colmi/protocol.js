export const COMMAND_SERVICE = {
    uuid: '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e',
    requestUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    replyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

export const BIG_DATA_SERVICE = {
    uuid: 'de5bf728-d711-4e47-af26-65e3012a5dc7',
    requestUuid: 'de5bf72a-d711-4e47-af26-65e3012a5dc7',
    replyUuid: 'de5bf729-d711-4e47-af26-65e3012a5dc7',
};

export const DEVICE_INFORMATION_SERVICE = {
    uuid: '0000180a-0000-1000-8000-00805f9b34fb',
    firmwareUuid: '00002a26-0000-1000-8000-00805f9b34fb',
};

// Both lists are allow-lists: other values reset the ring or start a firmware update.
export const Opcode = {
    SET_TIME: 0x01,
    BATTERY: 0x03,
    HEART_RATE_LOG: 0x15,
    HEART_RATE_SETTING: 0x16,
    HRV_SETTING: 0x38,
    HRV_LOG: 0x39,
    STEPS_LOG: 0x43,
    START_MEASUREMENT: 0x69,
    STOP_MEASUREMENT: 0x6a,
};
export const FrameType = { SLEEP: 0x27, NAPS: 0x3e };

export const SLEEP_STAGES = { 2: 'light', 3: 'deep', 4: 'rem', 5: 'awake' };
export const NO_DATA = 0xff;
export const HISTORY_DAYS = 7;

const MODEL_NAME_PATTERN = /^(COLMI |R0\d|R1[0-2]|H59_|M7083_|SE(\b|_))/i;
const REBRAND_PREFIXES = [
    'VK-5098',
    'MERLIN',
    'Hello Ring',
    'RING1',
    'boAtring',
    'TR-R02',
    'EVOLVEO',
    'GL-SR2',
    'Blaupunkt',
    'KSIX RING',
    'Kogan Aura',
];

export const isColmiName = (name) =>
    MODEL_NAME_PATTERN.test(name) || REBRAND_PREFIXES.some((prefix) => name.startsWith(prefix));
