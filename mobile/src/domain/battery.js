const LOW_BATTERY_PCT = 20;

export const isBatteryLow = ({ batteryPct, isCharging }) =>
    batteryPct <= LOW_BATTERY_PCT && !isCharging;
