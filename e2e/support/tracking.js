import { expect } from './fixtures.js';

export const signInWithHistory = async (app) => {
    await app.signIn({ hasHistory: true });
    await expect(app.getText(/Synced/)).toBeVisible();
};

/** Pairs the simulated ring without syncing it. */
export const signInWithEmptyRing = async (app) => {
    await app.signIn();
    await expect(app.getControl('Pair ring')).toBeVisible();
    const ring = await app.page.evaluate(() => {
        const { deviceId, name } = window.devTools.simulatedRing;
        return { deviceId, name };
    });
    await app.callService('src/services/ringPairing.js', 'pairRing', ring);
};

/** `name` matches the chart's spoken summary. */
export const getChart = (app, name) => app.getControl(name, 'img');

const getChartPosition = async (chart, widthFraction) => {
    const { width, height } = await chart.boundingBox();
    return { x: width * widthFraction, y: height / 2 };
};

export const tapOnChart = async (app, name, widthFraction) => {
    const chart = getChart(app, name);
    await chart.click({ position: await getChartPosition(chart, widthFraction) });
};

/** Drags from near the left edge to `widthFraction`, and leaves the mouse button down. */
export const dragOnChart = async (app, name, widthFraction) => {
    const chart = getChart(app, name);
    await chart.hover({ position: await getChartPosition(chart, 0.1) });
    await app.page.mouse.down();
    const { x, y, width, height } = await chart.boundingBox();
    await app.page.mouse.move(x + width * widthFraction, y + height / 2, { steps: 5 });
};
