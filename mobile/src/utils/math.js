export const computeSum = (values) => values.reduce((total, value) => total + value, 0);

/** Ignores null and undefined, and returns null when no value is left. */
export const computeMean = (values) => {
    const numbers = values.filter(Number.isFinite);
    return numbers.length > 0 ? computeSum(numbers) / numbers.length : null;
};

export const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

export const roundToDecimals = (value, decimalCount) =>
    Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;

export const isInRange = (value, { min, max }) => value >= min && value <= max;

/** Rounds by largest remainder, so that the rounded values add up to the rounded total. */
export const roundPreservingSum = (valuesByKey) => {
    const entries = Object.entries(valuesByKey)
        .map(([key, value]) => ({
            key,
            floor: Math.floor(value),
            remainder: value - Math.floor(value),
        }))
        .sort((first, second) => second.remainder - first.remainder);
    const roundUpCount = Math.round(computeSum(entries.map(({ remainder }) => remainder)));
    return Object.fromEntries(
        entries.map(({ key, floor }, index) => [key, floor + (index < roundUpCount ? 1 : 0)]),
    );
};
