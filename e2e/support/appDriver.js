import { join } from 'node:path';

import { API_URL } from './addresses.js';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../../mobile');
const LAUNCH_TIMEOUT_MS = 120000;
const DEFAULT_LOGIN = { displayName: 'Sam Rivera', role: 'member', hasProfile: true };

/** Operates the app in `page`. A string name matches exactly, and covered screens are ignored. */
export const createAppDriver = (page) => {
    const getControl = (name, role = 'button') =>
        page.getByRole(role, { name, exact: true }).last();

    return {
        page,
        getControl,
        getText: (text) =>
            page
                .getByText(text, { exact: true })
                .and(page.locator(':not([aria-hidden="true"] *)'))
                .last(),
        pressControl: (name, role) => getControl(name, role).click(),
        openTab: (name) => getControl(name, 'tab').click(),
        enterText: (label, text) => getControl(label, 'textbox').fill(text),

        /** Starts the app, or restarts it with its storage intact. */
        launch: async () => {
            await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
            await page.waitForFunction(() => 'devTools' in window);
        },

        /** Takes the fields of a login in mobile/dev/testLogins.js, and returns the session. */
        signIn: (login) =>
            page.evaluate((fields) => window.devTools.signIn(fields), {
                ...DEFAULT_LOGIN,
                ...login,
            }),

        setDeviceState: (changes) =>
            page.evaluate((fields) => window.devTools.deviceStore.setState(fields), changes),

        setRingState: (changes) =>
            page.evaluate((fields) => {
                Object.assign(window.devTools.simulatedRing, fields);
            }, changes),

        /** Arranges state: calls `exportName(accountContext, ...values)` of a module in mobile/. */
        callService: (modulePath, exportName, ...values) =>
            page.evaluate(
                async (call) => {
                    const context = window.devTools.getAccountContext();
                    const result = await (
                        await import(call.url)
                    )[call.exportName](context, ...call.values);
                    await context.queryClient.invalidateQueries();
                    return result;
                },
                { url: join('/@fs', MOBILE_DIRECTORY, modulePath), exportName, values },
            ),

        readMailedCode: async (email) => {
            const response = await page.request.get(`${API_URL}/dev/latest-code`, {
                params: { email },
            });
            return (await response.json()).code;
        },
    };
};
