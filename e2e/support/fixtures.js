import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './appDriver.js';

const LOCAL_HOUR = 19;

/** A zone in which it is early evening now, so that today has a night and most of its steps. */
const findEveningTimeZone = () => {
    const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
    // The sign of an Etc/GMT name is inverted.
    return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
};

export const test = baseTest.extend({
    timezoneId: findEveningTimeZone(),

    /** Opens the app on a new phone. The test fails on an uncaught or reported error there. */
    openApp: async ({ browser }, use) => {
        const pages = [];
        const errors = [];
        await use(async () => {
            const page = await (await browser.newContext()).newPage();
            pages.push(page);
            page.on('pageerror', (error) => errors.push(error.stack));
            const app = createAppDriver(page);
            await app.launch();
            return app;
        });
        for (const page of pages) {
            errors.push(
                ...(await page.evaluate(
                    () =>
                        window.devTools?.adapters.crashReporter.errors.map(
                            (error) => error.stack,
                        ) ?? [],
                )),
            );
            await page.context().close();
        }
        expect(errors).toEqual([]);
    },

    app: async ({ openApp }, use) => use(await openApp()),
});

export { expect };
