import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses.js';
import { BACKEND_DIRECTORY, requirePython } from './scripts/serverEnvironment.js';

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
];

const LARGE_TEXT_SCALE = 1.3;

/** Undefined selects Playwright's own download. */
const findChromium = () =>
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
        .flatMap((directory) =>
            ['chromium', 'chromium-browser'].map((name) => join(directory, name)),
        )
        .find((path) => existsSync(path));

const createScreenshotProject = (viewport, colorScheme, textScale = 1) => ({
    name: `screenshots-${viewport.width}-${textScale > 1 ? 'large-text' : colorScheme}`,
    testMatch: '*.screens.js',
    timeout: 600000,
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
    metadata: { textScale },
});

const screenshotProjects = [
    ...VIEWPORTS.flatMap((viewport) =>
        ['light', 'dark'].map((colorScheme) => createScreenshotProject(viewport, colorScheme)),
    ),
    createScreenshotProject(VIEWPORTS[0], 'light', LARGE_TEXT_SCALE),
];

const serverOptions = {
    reuseExistingServer: !process.env.CI,
    timeout: 180000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10000 },
};

export default defineConfig({
    testDir: 'e2e',
    outputDir: 'build/e2e',
    timeout: 180000,
    expect: { timeout: 30000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: VIEWPORTS[0],
        actionTimeout: 30000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    projects: [{ name: 'e2e', testMatch: '*.spec.js' }, ...screenshotProjects],
    webServer: [
        {
            ...serverOptions,
            command: `"${requirePython()}" -m dev.main --temporary --port ${API_PORT}`,
            cwd: BACKEND_DIRECTORY,
            url: `${API_URL}/health`,
        },
        {
            ...serverOptions,
            command: `npm run preview --prefix mobile -- --port ${PREVIEW_PORT}`,
            env: { VITE_API_URL: API_URL },
            url: PREVIEW_URL,
        },
    ],
});
