/** A seeded generator (mulberry32), so that sample data is the same on every run. */
export const createRandom = (seed) => {
    let state = Math.imul(seed, 0x9e3779b1);

    const drawFraction = () => {
        state = (state + 0x6d2b79f5) | 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    };

    return {
        drawFraction,
        drawInteger: (min, max) => min + Math.floor(drawFraction() * (max - min + 1)),
        drawNormal: (mean, standardDeviation) =>
            mean +
            standardDeviation *
                Math.sqrt(-2 * Math.log(1 - drawFraction())) *
                Math.cos(2 * Math.PI * drawFraction()),
    };
};
