import { isInRange } from '../utils/math';

export const BPM_RANGE = { min: 25, max: 230 };

/** Drops impossible samples, then attaches each HRV value to the first sample of its slot. */
export const prepareHeartSamples = ({ heartSamples, hrvSlots }, now) => {
    const samples = heartSamples
        .filter(({ ts, bpm }) => ts <= now && isInRange(bpm, BPM_RANGE))
        .map(({ ts, bpm, utcOffset, date }) => ({ ts, bpm, hrvMs: null, utcOffset, date }));
    for (const slot of hrvSlots) {
        const sample = samples.find(({ ts }) => ts >= slot.start && ts < slot.end);
        if (sample) {
            sample.hrvMs = slot.hrvMs;
        }
    }
    return samples;
};
